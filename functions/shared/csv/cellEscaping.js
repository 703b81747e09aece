const FORMULA = /^\s*[=+\-@]/;
const TEXT_MARKER = /^'(?='*([=+\-@]|\d[\d ]*$))/;
const STRING_FORMULA = /^="([^"]*)"$/;
const NUMBER_LIKE = /^(\+?[\d(][\d ()./-]*|\d+e\d+)$/i;
const PRESERVED_BY_SPREADSHEETS = /^(0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d)$/;

/**
 * Makes a spreadsheet load `text` as text. Phone and member numbers get an invisible tab, which
 * preserves "+" and leading zeros. Anything that could run as a formula gets an apostrophe.
 */
export function escapeCell(text) {
  if (PRESERVED_BY_SPREADSHEETS.test(text)) return text;
  if (NUMBER_LIKE.test(text)) return `\t${text}`;
  if (FORMULA.test(text) || TEXT_MARKER.test(text)) return `'${text}`;
  return text;
}

/** Inverts `escapeCell`, and also reads other exporters' `'00123` and `="00123"`. */
export function unescapeCell(cell) {
  const text = cell.trim();
  if (text.startsWith("'")) return text.replace(TEXT_MARKER, '');
  if (text.startsWith('=')) return text.replace(STRING_FORMULA, '$1');
  return text;
}
