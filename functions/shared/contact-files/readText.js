import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { refuse } from '../refusal.js';
import { scaleProgress } from '../tasks.js';
import { decodeText, detectEncoding, selectExcerpt } from './decodeText.js';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const HEAD_BYTES = 4096;
const CONTROL_CHARACTERS = /[\x01-\x08\x0e-\x1a]/g;
const MAX_CONTROL_RATIO = 0.03;

const UNSUPPORTED_FORMATS = [
  {
    signature: /^(PK\x03\x04|\xd0\xcf\x11\xe0)/,
    message: 'That is a workbook or a ZIP archive. Save it as CSV, or unzip it, and try again.',
  },
  {
    signature: /^(%PDF|\{\\rtf|\s*<(\?xml|!doctype|html)|\s*(\[\s*)?\{\s*")/i,
    message: "Lapel can't read that kind of file. Save it as CSV and try again.",
  },
];

/** Returns the first bytes as a string with one character per byte, for matching signatures. */
export const readHead = (bytes) => Buffer.from(bytes.subarray(0, HEAD_BYTES)).toString('latin1');

/** False for a legacy code page, which detection can only estimate. */
export const isUnicodeEncoding = (encoding) => /^(utf|ascii)/i.test(encoding);

const refuseBinaryFile = () =>
  refuse('unreadable', "That file doesn't hold text that Lapel can read.");

/** A task that returns `{ text, encoding }`. Throws a Refusal if `bytes` is not a text file. */
export function* readText(bytes, requestedEncoding) {
  if (bytes.length > MAX_FILE_BYTES) {
    refuse('tooLarge', `That file is larger than ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`);
  }
  const head = readHead(bytes);
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(head));
  if (unsupportedFormat) refuse('unsupported', unsupportedFormat.message);

  const excerpt = yield* scaleProgress(selectExcerpt(bytes), 0, 0.2);
  const encoding = requestedEncoding ?? detectEncoding(excerpt);
  if (!iconv.encodingExists(encoding)) refuseBinaryFile();

  const text = yield* scaleProgress(decodeText(bytes, encoding), 0.2, 1);
  if (!/\S/.test(text)) refuse('empty', 'That file is empty.');
  const leadingText = text.slice(0, HEAD_BYTES);
  const controlCount = leadingText.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (controlCount > 1 + leadingText.length * MAX_CONTROL_RATIO) refuseBinaryFile();
  return { text, encoding };
}
