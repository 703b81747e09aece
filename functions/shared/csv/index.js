// CSV files as spreadsheets open and save them.
export { CSV_MIME_TYPE, writeCsv, writeCsvRow } from './writeCsv.js';
