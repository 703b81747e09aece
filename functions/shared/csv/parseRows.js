import Papa from 'papaparse';
import { refuse } from '../refusal.js';
import { unescapeCell } from './cellEscaping.js';

const WINDOW_LENGTH = 8 * 1024;
const MAX_MALFORMED_ROWS = 100;
export const MAX_COLUMNS = 500;

/** Returns `{ cells, start, end, quoteError }` for each row of `text`. */
export function parseWindow(text, delimiter) {
  const rows = [];
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors, meta }) {
      const start = rows.at(-1)?.end ?? 0;
      rows.push({ cells: data, start, end: meta.cursor, quoteError: errors[0]?.code });
    },
  });
  return rows;
}

/** Parses from `offset` and returns at least one complete row, with offsets relative to it. */
function parseCompleteRows(text, offset, delimiter) {
  for (let length = WINDOW_LENGTH; ; length *= 4) {
    const rows = parseWindow(text.slice(offset, offset + length), delimiter);
    if (offset + length >= text.length) return rows;
    if (rows.length > 1) return rows.slice(0, -1);
    // Unlike a missing closing quote, a misplaced one is not resolved by more text.
    if (rows[0].quoteError === 'InvalidQuotes') return rows;
  }
}

/** Papa Parse opens a quoted cell only directly after a delimiter, but people type `a, "b, c"`. */
export function removeSpacesBeforeQuotes(text, delimiter) {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,1000}")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/**
 * A task that returns the non-empty rows of `text` as `{ rowNumber, cells, isMalformed }`, numbered
 * as in a spreadsheet. It stops early once there are more than `maxRows`.
 */
export function* parseRows(text, { delimiter, maxRows }) {
  const rows = [];
  let rowNumber = 0;
  let malformedCount = 0;
  let offset = 0;

  while (offset < text.length && rows.length <= maxRows) {
    const windowStart = offset;
    for (const row of parseCompleteRows(text, windowStart, delimiter)) {
      rowNumber += 1;
      if (row.quoteError) {
        // An unclosed quote consumes the following rows, so parsing resumes on the next line.
        const [line] = text.slice(offset, windowStart + row.end).split('\n', 1);
        rows.push({ rowNumber, cells: line.split(delimiter, MAX_COLUMNS), isMalformed: true });
        malformedCount += 1;
        offset += line.length + 1;
        break;
      }
      if (row.cells.length > MAX_COLUMNS) {
        const hasExcess = row.cells.some((cell, index) => index >= MAX_COLUMNS && cell !== '');
        if (hasExcess) refuse('tooMany', `That file has more than ${MAX_COLUMNS} columns.`);
      }
      const cells = row.cells.slice(0, MAX_COLUMNS).map(unescapeCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, isMalformed: false });
      offset = windowStart + row.end;
    }
    if (malformedCount > MAX_MALFORMED_ROWS) {
      refuse('unreadable', 'That file has too many stray quotation marks to be read as CSV.');
    }
    if (offset === windowStart) break;
    yield offset / text.length;
  }
  return rows;
}
