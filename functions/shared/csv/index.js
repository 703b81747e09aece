// CSV files as spreadsheets open and save them.
export { detectColumnType } from './cellTypes.js';
export { parseDateColumn } from './dateColumn.js';
export { describeRow, readTable } from './readTable.js';
export { CSV_MIME_TYPE, writeCsv, writeCsvRow } from './writeCsv.js';
