const MAX_TYPED_LENGTH = 300;
const EMAIL = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const LINK = /^(https?:\/\/|www\.)\S+$/i;
const NUMERIC_DATE = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](\d\d){1,2})$/;
const PHONE = /^\+?[\d\s()./-]+$/;

/** Returns 'email', 'url', 'date', 'phone' or 'text' by the form of a non-empty `cell`. */
export function detectCellType(cell) {
  if (cell.length > MAX_TYPED_LENGTH) return 'text';
  if (LINK.test(cell)) return 'url';
  if (EMAIL.test(cell)) return 'email';
  if (NUMERIC_DATE.test(cell)) return 'date';
  const digitCount = cell.replace(/\D/g, '').length;
  return PHONE.test(cell) && digitCount >= 7 && digitCount <= 15 ? 'phone' : 'text';
}

/** Returns the type of more than half of `cells`, or null. */
export function detectColumnType(cells) {
  const types = cells.map(detectCellType);
  const isMajority = (type) => types.filter((other) => other === type).length > types.length / 2;
  return types.find(isMajority) ?? null;
}
