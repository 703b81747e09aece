import { cleanLine, truncateText } from '../contact-files/cleanText.js';
import { buildPersonName, getFirstText, groupCellsByField } from '../contact-files/headers.js';
import { splitEmails } from '../contact-files/readContactRows.js';
import { readText } from '../contact-files/readText.js';
import { parseDateCandidates } from '../csv/dateColumn.js';
import { describeRow, parseDateColumn, readTable } from '../csv/index.js';
import { refuse } from '../refusal.js';
import { email as emailSchema, MAX_DATE, personName } from '../schemas.js';
import { scaleProgress } from '../tasks.js';
import { formatCount } from '../text.js';
import { matchMemberHeader, suggestMemberMapping } from './memberColumns.js';
import { MAX_IMPORTED_MEMBERS, MAX_MEMBER_NUMBER_LENGTH } from './schema.js';

export const NO_MEMBERS_FOUND = 'No members were found in that file.';

const PLACEHOLDER = /^(-+|#?n\/a|null)$/i;
const NO_EXPIRY = /^(never|life|lifetime|no expiry|unlimited)$/i;
const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. '’]\d{3})+$/;

function readCell(fieldCells) {
  const text = cleanLine(getFirstText(fieldCells));
  return PLACEHOLDER.test(text) ? '' : text;
}

/** Removes a spreadsheet's number formatting, as in "1,234" and "1234.00". Leading zeros stay. */
function parseMemberNumber(text) {
  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  const hasAllDigits = exponent !== undefined && decimals.length >= Number(exponent);
  if (hasAllDigits) return firstDigit + decimals.slice(0, Number(exponent));

  const integerText = text.normalize('NFKC').replace(/^([\d,]+)[.,]00?$/, '$1');
  return GROUPED_DIGITS.test(integerText) ? integerText.replace(/\D/g, '') : integerText;
}

/** Other systems store a life membership as a word or as the year 9999. */
function parseExpiryDate(text, parsedDate) {
  if (NO_EXPIRY.test(text) || parsedDate > MAX_DATE) return MAX_DATE;
  return parsedDate;
}

function buildMember(cells, parsedDate) {
  const emails = splitEmails(readCell(cells.email));
  const email = emails.join(', ').toLowerCase();
  return {
    name: cleanLine(buildPersonName(cells)) || truncateText(email, 80),
    email,
    memberNumber: parseMemberNumber(readCell(cells.memberNumber)),
    tier: readCell(cells.tier).normalize('NFKC'),
    expiryDate: parseExpiryDate(readCell(cells.expiryDate), parsedDate),
  };
}

const quoteCell = (text) => `"${truncateText(text, 80)}"`;

/** Returns why `member` can't be imported, or null if it can. */
function findMemberProblem({ name, email, memberNumber, expiryDate }, expiryText) {
  if (!email) return 'it has no email address';
  if (!emailSchema.safeParse(email).success) return `${quoteCell(email)} isn't an email address`;
  if (!personName.safeParse(name).success) return 'the name is longer than 80 characters';
  if (SCIENTIFIC_NOTATION.test(memberNumber)) {
    return `a spreadsheet turned its member number into ${memberNumber}`;
  }
  if (memberNumber.length > MAX_MEMBER_NUMBER_LENGTH) {
    return `the member number is longer than ${MAX_MEMBER_NUMBER_LENGTH} characters`;
  }
  if (expiryText && !expiryDate) return `the expiry ${quoteCell(expiryText)} isn't a full date`;
  return null;
}

/** Returns a function that names the earlier row with the same email or number, or null. */
function createRepeatCheck() {
  const rowByEmail = new Map();
  const rowByNumber = new Map();
  return function findRepeatProblem({ email, memberNumber }, rowNumber) {
    if (rowByEmail.has(email)) return `row ${rowByEmail.get(email)} has the same email address`;
    if (rowByNumber.has(memberNumber)) {
      return `row ${rowByNumber.get(memberNumber)} has the same member number`;
    }
    rowByEmail.set(email, rowNumber);
    if (memberNumber) rowByNumber.set(memberNumber, rowNumber);
    return null;
  };
}

function* readMemberRows(table, { mapping, dateOrder }) {
  const result = { members: [], problems: [...table.problems], dateAmbiguity: null };
  if (!mapping.includes('email')) {
    result.problems.push('No column holds email addresses, which people need to sign in.');
    return result;
  }

  const expiryIndex = mapping.indexOf('expiryDate');
  const expiryCells = table.rows.map(({ cells }) => cleanLine(cells[expiryIndex] ?? ''));
  const { dates, ambiguity } = yield* scaleProgress(
    parseDateColumn(expiryCells, dateOrder),
    0,
    0.3,
  );
  result.dateAmbiguity = ambiguity;

  const findRepeatProblem = createRepeatCheck();
  for (const [rowIndex, row] of table.rows.entries()) {
    yield 0.3 + (0.7 * rowIndex) / table.rows.length;
    const cells = groupCellsByField(row, mapping);
    const member = buildMember(cells, dates[rowIndex]);
    const expiryText = readCell(cells.expiryDate);
    const awaitsDateOrder = !member.expiryDate && parseDateCandidates(expiryText).dayFirst;
    if (awaitsDateOrder) continue;

    const problem =
      findMemberProblem(member, expiryText) ?? findRepeatProblem(member, row.rowNumber);
    if (problem) result.problems.push(`${describeRow(row, member.name)} was left out: ${problem}.`);
    else result.members.push({ ...member, rowNumber: row.rowNumber });
  }
  return result;
}

/**
 * A task that reads a CSV file into `members`, with the other results and the `options` of
 * `readContactFile`. Rows with an ambiguous expiry are omitted until `dateOrder` is given.
 */
export function* readMemberFile(bytes, options = {}) {
  const { text, encoding } = yield* scaleProgress(readText(bytes, options.encoding), 0, 0.2);
  const tableTask = readTable(text, {
    matchHeader: matchMemberHeader,
    maxRows: MAX_IMPORTED_MEMBERS,
    hasHeader: options.hasHeader,
  });
  const table = yield* scaleProgress(tableTask, 0.2, 0.5);
  if (table.rowCount > MAX_IMPORTED_MEMBERS) {
    const limit = formatCount(MAX_IMPORTED_MEMBERS);
    refuse('tooMany', `That file has more than ${limit} members. Split it and import each part.`);
  }

  const mapping = options.mapping ?? suggestMemberMapping(table);
  const result = yield* scaleProgress(readMemberRows(table, { ...options, mapping }), 0.5, 1);
  return { ...result, columns: table.columns, hasHeader: table.hasHeader, mapping, encoding };
}
