import { readTable } from '../csv/index.js';
import { scaleProgress } from '../tasks.js';
import { findCharset } from '../vcard/contentLines.js';
import { isVCardText, parseVCards } from '../vcard/index.js';
import { joinSplitCharacters } from '../vcard/joinSplitCharacters.js';
import { matchContactHeader, suggestContactMapping } from './contactColumns.js';
import { readContactRows } from './readContactRows.js';
import { isUnicodeEncoding, MAX_FILE_BYTES, readHead, readText } from './readText.js';
import { assertContactCount, MAX_IMPORTED_CONTACTS } from './record.js';

export const NO_CONTACTS_FOUND = 'No contacts were found in that file.';

function* readVCardText(bytes, requestedEncoding) {
  const joinedBytes = yield* scaleProgress(joinSplitCharacters(bytes), 0, 0.2);
  const decoded = yield* scaleProgress(readText(joinedBytes, requestedEncoding), 0.2, 1);
  if (requestedEncoding || isUnicodeEncoding(decoded.encoding)) return decoded;

  // A vCard 2.1 file names its legacy code page. One re-saved as Unicode keeps the stale name.
  const charset = findCharset(decoded.text);
  if (!charset || isUnicodeEncoding(charset)) return decoded;
  return yield* scaleProgress(readText(joinedBytes, charset), 1, 1);
}

function* readContactTable(text, options) {
  const tableTask = readTable(text, {
    matchHeader: matchContactHeader,
    maxRows: MAX_IMPORTED_CONTACTS,
    hasHeader: options.hasHeader,
  });
  const table = yield* scaleProgress(tableTask, 0, 0.5);
  assertContactCount(table.rowCount);

  const mapping = options.mapping ?? suggestContactMapping(table);
  const result = yield* scaleProgress(readContactRows(table, { ...options, mapping }), 0.5, 1);
  return { ...result, columns: table.columns, hasHeader: table.hasHeader, mapping };
}

/**
 * A task that reads a vCard or CSV file into `{ contacts, problems, encoding }`. A CSV file adds
 * `columns`, `hasHeader`, `mapping` and `dateAmbiguity`. `options` may override `encoding`,
 * `hasHeader` and `mapping`, and give a `dateOrder`. Throws a Refusal for an unreadable file.
 */
export function* readContactFile(bytes, options = {}) {
  const hasVCardBytes = bytes.length <= MAX_FILE_BYTES && /BEGIN:VCARD/i.test(readHead(bytes));
  const readFileText = hasVCardBytes ? readVCardText : readText;
  const { text, encoding } = yield* scaleProgress(readFileText(bytes, options.encoding), 0, 0.3);

  const task = isVCardText(text) ? parseVCards(text) : readContactTable(text, options);
  return { ...(yield* scaleProgress(task, 0.3, 1)), encoding };
}
