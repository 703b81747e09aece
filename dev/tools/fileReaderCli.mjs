import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { isUnicodeEncoding } from '../../functions/shared/contact-files/readText.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { runTask } from '../../functions/shared/tasks.js';

const OPTIONS = {
  'day-first': { type: 'boolean' },
  'month-first': { type: 'boolean' },
  encoding: { type: 'string' },
};

async function readArguments() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Expected exactly one FILE argument.');
  const options = { encoding: values.encoding };
  if (values['day-first']) options.dateOrder = 'dayFirst';
  if (values['month-first']) options.dateOrder = 'monthFirst';
  return { bytes: await readFile(positionals[0]), options };
}

function exitWithUsage(error) {
  const usage = 'FILE [--day-first | --month-first] [--encoding NAME]';
  console.error(`${error.message}\nUsage: node ${basename(process.argv[1])} ${usage}`);
  process.exit(2);
}

const describeAmbiguity = ({ text, dayFirst, monthFirst }) =>
  `Dates such as "${text}" are ambiguous (${dayFirst} or ${monthFirst}) and weren't read. ` +
  'Pass --day-first or --month-first.';

function readRecords({ readRecordFile, listName, emptyMessage }, { bytes, options }) {
  try {
    const result = runTask(readRecordFile(bytes, options));
    const { problems, dateAmbiguity } = result;
    const records = result[listName];
    if (!options.encoding && !isUnicodeEncoding(result.encoding)) {
      console.warn(`Warning: decoded as ${result.encoding}. If names look wrong, pass --encoding.`);
    }
    if (dateAmbiguity && !options.dateOrder) problems.unshift(describeAmbiguity(dateAmbiguity));
    else if (records.length === 0) problems.push(emptyMessage);
    return { records, problems };
  } catch (error) {
    if (error instanceof Refusal) return { records: [], problems: [error.message] };
    throw error;
  }
}

/** Runs `reader.readRecordFile` on the FILE argument and prints its records and problems as JSON. */
export async function runFileReaderCli(reader) {
  const { records, problems } = readRecords(reader, await readArguments().catch(exitWithUsage));
  const output = { [reader.listName]: records.map(reader.formatRecord), problems };
  console.log(JSON.stringify(output, null, 2));
}
