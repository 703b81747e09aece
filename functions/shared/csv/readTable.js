import { cleanLine, truncateText } from '../contact-files/cleanText.js';
import { detectCellType } from './cellTypes.js';
import { MAX_COLUMNS, parseRows, parseWindow, removeSpacesBeforeQuotes } from './parseRows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_DECLARATION = /^"?sep=([,;\t|])/i;
const CODE_FENCE = /^```\w*$/;
const SAMPLE_LENGTH = 16 * 1024;
const MAX_PREAMBLE_ROWS = 25;
const MAX_HEADER_LENGTH = 80;
const SAMPLES_PER_COLUMN = 20;

const countFilledCells = ({ cells }) => cells.filter((cell) => cell.trim()).length;
const findMaxIndex = (numbers) => numbers.indexOf(Math.max(...numbers));

const hasContactData = ({ cells }) =>
  cells.some((cell) => ['email', 'phone'].includes(detectCellType(cell.trim())));

function countKnownHeaders(row, matchHeader) {
  if (hasContactData(row)) return 0;
  const headers = row.cells.filter((cell) => cell && cell.length <= MAX_HEADER_LENGTH);
  return new Set(headers.map(matchHeader).filter(Boolean)).size;
}

/** Returns the rows that may precede the data. One may hold the exporter's own email or phone. */
function selectLeadingRows(rows) {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS);
  const secondDataRow = leadingRows.filter(hasContactData)[1];
  return secondDataRow ? leadingRows.slice(0, leadingRows.indexOf(secondDataRow)) : leadingRows;
}

/** Prefers the delimiter that yields known headers, then emails and phones, then several cells. */
function detectDelimiter(text, matchHeader) {
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  if (declaredDelimiter) return declaredDelimiter;

  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseWindow(text.slice(0, SAMPLE_LENGTH), delimiter)
      .slice(0, MAX_PREAMBLE_ROWS)
      .filter((row) => row.cells.length > 1 && !row.quoteError)
      .map((row) => ({ cells: row.cells.slice(0, MAX_COLUMNS) }));
    const headerCounts = selectLeadingRows(rows).map((row) => countKnownHeaders(row, matchHeader));
    const dataRowCount = rows.filter(hasContactData).length;
    return Math.max(0, ...headerCounts) * 10_000 + dataRowCount * 100 + rows.length;
  });
  return DELIMITERS[findMaxIndex(scores)];
}

/** Returns the index of the header row, or -1 if the data starts without one. */
function findHeaderIndex(rows, matchHeader) {
  const leadingRows = selectLeadingRows(rows);
  const minCellCount = leadingRows.some((row) => countFilledCells(row) > 1) ? 2 : 1;
  const isWideEnough = (row) => countFilledCells(row) >= minCellCount;

  const scores = leadingRows.map((row) =>
    isWideEnough(row) ? countKnownHeaders(row, matchHeader) : 0,
  );
  if (scores.some((score) => score > 0)) return findMaxIndex(scores);

  const firstWideIndex = leadingRows.findIndex(isWideEnough);
  return firstWideIndex >= 0 && !hasContactData(rows[firstWideIndex]) ? firstWideIndex : -1;
}

/** Names a row in a problem: "Row 4 (Ada Okafor)". */
export function describeRow({ rowNumber, cells }, name = cells.find(Boolean)) {
  const label = truncateText(cleanLine(name ?? ''), 80).replace(/^"/, '');
  return label ? `Row ${rowNumber} (${label})` : `Row ${rowNumber}`;
}

/** Returns why `row` can't be read as data, or null if it can. */
function findRowProblem(row, headers, isLastRow) {
  if (row.isMalformed) return 'it has a stray quotation mark';
  if (headers.length > 0 && row.cells.slice(headers.length).some(Boolean)) {
    return 'it has more cells than there are columns';
  }
  const firstCell = row.cells.find(Boolean);
  if (/^#\s/.test(firstCell) && !hasContactData(row)) return 'it looks like a comment';
  if (isLastRow && /^(grand )?totals?[\d\s:]*$/i.test(firstCell)) {
    if (!row.cells.some((cell) => detectCellType(cell) === 'email')) return 'it looks like a total';
  }
  return null;
}

const isRepeatedHeader = ({ cells }, headers) =>
  headers.length > 0 && cells.every((cell, index) => cell === (headers[index] ?? ''));

function addSamples(columns, { cells }) {
  cells.forEach((cell, index) => {
    columns[index] ??= { header: '', samples: [] };
    const { samples } = columns[index];
    if (cell && samples.length < SAMPLES_PER_COLUMN) samples.push(cell);
  });
}

/**
 * A task that finds the table in CSV `text` and returns `{ columns, rows, rowCount, hasHeader,
 * problems }`. A column is `{ header, samples }`. `matchHeader(text)` returns the field that a
 * header names, if any. `hasHeader` overrides detection. Reading stops soon after `maxRows`.
 */
export function* readTable(text, { matchHeader, maxRows, hasHeader }) {
  const delimiter = detectDelimiter(text, matchHeader);
  const parsedRows = yield* parseRows(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    maxRows: maxRows + MAX_PREAMBLE_ROWS + 2,
  });
  const allRows = parsedRows.filter(
    ({ cells: [firstCell] }) => !CODE_FENCE.test(firstCell) && !/^sep=.?$/i.test(firstCell),
  );

  let headerIndex = hasHeader === false ? -1 : findHeaderIndex(allRows, matchHeader);
  if (hasHeader && headerIndex < 0) headerIndex = 0;
  const headers = allRows[headerIndex]?.cells ?? [];
  const bodyRows = allRows.slice(headerIndex + 1);
  const table = {
    columns: headers.map((header) => ({ header: cleanLine(header), samples: [] })),
    rows: [],
    rowCount: bodyRows.length,
    hasHeader: headers.length > 0,
    problems: allRows
      .slice(0, Math.max(headerIndex, 0))
      .filter(hasContactData)
      .map((row) => `${describeRow(row)} was left out: it comes before the column names.`),
  };

  for (const [index, row] of bodyRows.entries()) {
    const problem = findRowProblem(row, headers, index === bodyRows.length - 1);
    if (problem) {
      table.problems.push(`${describeRow(row)} was left out: ${problem}.`);
    } else if (!isRepeatedHeader(row, headers)) {
      table.rows.push(row);
      addSamples(table.columns, row);
    }
    yield 1;
  }
  return table;
}
