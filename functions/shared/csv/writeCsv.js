import Papa from 'papaparse';
import { escapeCell } from './cellEscaping.js';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel decodes the file in the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Strings are escaped to stay text, numbers stay numeric, and null or undefined is empty. */
export function writeCsvRow(values) {
  const cells = values.map((value) => (typeof value === 'string' ? escapeCell(value) : value));
  // Semicolons and tabs are quoted because some locales split on them.
  const needsQuotes = (cell) => /[;\t]/.test(cell);
  return `${Papa.unparse([cells], { quotes: needsQuotes })}\r\n`;
}

/** Returns the text of a CSV file. `rows` is an array of value arrays, the header first. */
export function writeCsv(rows) {
  return BYTE_ORDER_MARK + rows.map(writeCsvRow).join('');
}
