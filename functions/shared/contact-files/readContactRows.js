import { describeRow, parseDateColumn } from '../csv/index.js';
import { scaleProgress } from '../tasks.js';
import { matchContactHeader } from './contactColumns.js';
import { buildPersonName, getFirstText, groupCellsByField } from './headers.js';
import { collectDraft, createDraft } from './record.js';
import { RELATIONSHIP_FIELDS } from './relationshipFields.js';

// Google joins the values that share a label with " ::: ".
const VALUE_SEPARATOR = /(?:^| ):::(?: |$)|\n/;
const LIST_SEPARATOR = /[,;]/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
const SPREADSHEET_ERROR = /^#(NAME\?|REF!|VALUE!|ERROR!|DIV\/0!)$/;
const PLACEHOLDER = /^(-+|#?n\/a|null|none)$/i;

const splitCells = (fieldCells = []) =>
  fieldCells.flatMap(({ text }) => text.split(VALUE_SEPARATOR));

/** Splits `text` at `separator` only if every part is a complete value. */
function splitIfAll(text, separator, isComplete) {
  const parts = text.split(separator).filter((part) => part.trim());
  return parts.length > 1 && parts.every(isComplete) ? parts : [text];
}

/** Also reads "mailto:" links and the address in `Ada <ada@example.org>`. */
export function splitEmails(text) {
  const parts = splitIfAll(text, /[,;]|\s+(?![\s<])/, (part) => part.includes('@'));
  return parts.flatMap((part) => {
    const bracketed = part.match(/<[^<>\s@]{1,64}@[^<>\s@]{1,255}>/g);
    return bracketed?.map((address) => address.slice(1, -1)) ?? part.replace(/^mailto:/i, '');
  });
}

/** A comma with no space after it is a dialling pause. */
const splitPhones = (text) =>
  splitIfAll(text, /[;/]|, /, (part) => part.replace(/\D/g, '').length >= 9);

const omitPlaceholders = (values) => values.filter((value) => !PLACEHOLDER.test(value));

/** A spreadsheet that reads a phone as a number or formula loses its digits for good. */
const isCorruptedPhone = (phone) =>
  SCIENTIFIC_NOTATION.test(phone) || SPREADSHEET_ERROR.test(phone) || /^-\d+$/.test(phone);

function buildDraft(cells, notePrefixes) {
  const draft = createDraft();
  draft.name = buildPersonName(cells) || getFirstText(cells.nickname);
  draft.company = getFirstText(cells.company).split(' ::: ')[0];
  draft.jobTitle = getFirstText(cells.jobTitle).split(' ::: ')[0];
  draft.emails = omitPlaceholders(splitCells(cells.email).flatMap(splitEmails));
  draft.phones = omitPlaceholders(splitCells(cells.phone).flatMap(splitPhones));
  draft.urls = omitPlaceholders(splitCells(cells.url));
  draft.tags = (cells.tag ?? []).map(({ text }) => text);
  draft.groups = splitCells(cells.tags).flatMap((text) => text.split(LIST_SEPARATOR));
  draft.notes = (cells.note ?? []).map(({ text, columnIndex }) => notePrefixes[columnIndex] + text);
  for (const { key } of RELATIONSHIP_FIELDS) {
    if (cells[key]) draft.relationship[key] = getFirstText(cells[key]);
  }
  return draft;
}

/** A task that returns `{ key, dates, ambiguity }` for each mapped date field. */
function* parseDateFields(table, mapping, dateOrder) {
  const dateFields = [];
  for (const { key, isDate } of RELATIONSHIP_FIELDS) {
    const columnIndex = mapping.indexOf(key);
    if (!isDate || columnIndex < 0) continue;
    const cells = table.rows.map((row) => row.cells[columnIndex] ?? '');
    dateFields.push({ key, ...(yield* parseDateColumn(cells, dateOrder)) });
  }
  return dateFields;
}

/** A task that returns `{ contacts, problems, dateAmbiguity }` for `table` under `mapping`. */
export function* readContactRows(table, { mapping, dateOrder }) {
  const dateFields = yield* scaleProgress(parseDateFields(table, mapping, dateOrder), 0, 0);
  const dateAmbiguity = dateFields.find(({ ambiguity }) => ambiguity)?.ambiguity ?? null;
  const result = { contacts: [], problems: [...table.problems], dateAmbiguity };
  // Another column that is imported as a note keeps its meaning: "City: Leeds".
  const notePrefixes = table.columns.map(({ header }) =>
    header && matchContactHeader(header) !== 'note' ? `${header}: ` : '',
  );

  for (const [rowIndex, row] of table.rows.entries()) {
    const draft = buildDraft(groupCellsByField(row, mapping), notePrefixes);
    for (const { key, dates } of dateFields) {
      if (dates[rowIndex]) draft.relationship[key] = dates[rowIndex];
    }
    const corruptedPhone = draft.phones.find(isCorruptedPhone);
    if (corruptedPhone) {
      draft.phones = draft.phones.filter((phone) => !isCorruptedPhone(phone));
      result.problems.push(
        `${describeRow(row, draft.name)}: a spreadsheet turned a phone number into ` +
          `${corruptedPhone}, so that number was left out.`,
      );
    }
    collectDraft(result, draft, `Row ${row.rowNumber}`);
    yield rowIndex / table.rows.length;
  }
  return result;
}
