import { addDays } from '../dates.js';
import { fold } from '../text.js';

// Folded month names and abbreviations in English, German, French, Spanish, Italian, Portuguese and
// Dutch. Spanish and French "mar" for Tuesday is outranked by a later month name.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrt|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const TIME_SUFFIX = /(t|\s)\d\d?:\d\d.*$/;
const YEAR_FIRST = /^(\d{4}) ?[-/.年년 ] ?(\d\d?) ?[-/.月월 ] ?(\d\d?)[.日일]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)\.?$/;
const SERIAL_NUMBER = /^([2-7]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 80;

function expandYear(yearText) {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

/** Returns 'YYYY-MM-DD', or null if there is no such day. */
function buildDate(yearText, month, day) {
  const year = expandYear(yearText);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists && year >= 1900 && year <= 9999 ? date.toISOString().slice(0, 10) : null;
}

function parseWithMonthName(text) {
  const months = (fold(text).match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  if (months.length === 0 || numbers.length !== 2) return null;
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return buildDate(year, months.at(-1), day);
}

function parseUnambiguousDate(text) {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const serial = SERIAL_NUMBER.exec(text);
  if (serial) return addDays(SERIAL_EPOCH, Number(serial[1]));
  return parseWithMonthName(text);
}

/** Returns `{ dayFirst, monthFirst }`: the date that `cell` means in each order, or null. */
export function parseDateCandidates(cell) {
  if (cell.length > MAX_DATE_LENGTH) return { dayFirst: null, monthFirst: null };
  const normalizedText = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-');
  const text = normalizedText.replace(TIME_SUFFIX, '').replace(/,$/, '').trim();

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}

const isAmbiguous = ({ dayFirst, monthFirst }) =>
  Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;

/**
 * A task that returns `{ dates, ambiguity }` with a date or null for each of `cells`. A cell such as
 * 31/01/2027 settles the order for the column. If none does, or two disagree, `ambiguity` is an
 * example `{ text, dayFirst, monthFirst }`, and such cells are null until `dateOrder` is given.
 */
export function* parseDateColumn(cells, dateOrder) {
  const candidates = [];
  for (const cell of cells) {
    candidates.push(parseDateCandidates(cell));
    yield candidates.length / cells.length;
  }
  const needsDayFirst = candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const needsMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const isOrderEvident = needsDayFirst !== needsMonthFirst;
  const evidentOrder = needsDayFirst ? 'dayFirst' : 'monthFirst';
  const order = isOrderEvident ? evidentOrder : dateOrder;

  const dates = candidates.map((candidate) => {
    if (isAmbiguous(candidate)) return candidate[order] ?? null;
    return candidate.dayFirst ?? candidate.monthFirst;
  });
  const exampleIndex = isOrderEvident ? -1 : candidates.findIndex(isAmbiguous);
  if (exampleIndex < 0) return { dates, ambiguity: null };
  return { dates, ambiguity: { text: cells[exampleIndex], ...candidates[exampleIndex] } };
}
