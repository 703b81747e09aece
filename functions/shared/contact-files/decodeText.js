import { Buffer } from 'buffer';
import { detect } from 'chardet';
// iconv-lite stays below version 1, which needs a UTF-16 TextDecoder that Expo does not provide.
import iconv from 'iconv-lite';

const CHUNK_BYTES = 64 * 1024;
const EXCERPT_BYTES = 2048;
const LEADING_CONTEXT_BYTES = 256;
// chardet is certain of UTF-8 only after four multi-byte characters, and a file may have just one.
const EXCERPT_REPETITIONS = 4;

/** Returns chardet's name for the encoding of a short `excerpt`. */
export function detectEncoding(excerpt) {
  return detect(Buffer.concat(Array(EXCERPT_REPETITIONS).fill(Buffer.from(excerpt))));
}

/**
 * A task that returns the bytes around the first non-ASCII byte, ending on a character boundary.
 * chardet needs seconds for a whole file, and the beginning of a file is often plain ASCII.
 */
export function* selectExcerpt(bytes) {
  let index = 0;
  while (index < bytes.length && bytes[index] < 0x80) {
    index += 1;
    if (index % CHUNK_BYTES === 0) yield index / bytes.length;
  }
  // A multiple of four keeps UTF-16 and UTF-32 code units aligned.
  const start = Math.max(0, index - (index % 4) - LEADING_CONTEXT_BYTES);
  let end = start + EXCERPT_BYTES;
  while (bytes[end] >= 0x80 && end < start + 2 * EXCERPT_BYTES) end += 1;
  return bytes.subarray(start, end);
}

/** A task that returns the text of `bytes`, without a byte order mark and with "\n" line breaks. */
export function* decodeText(bytes, encoding) {
  const decoder = iconv.getDecoder(encoding);
  const chunks = [];
  let pendingText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunkBytes = Buffer.from(bytes.subarray(offset, offset + CHUNK_BYTES));
    const text = pendingText + decoder.write(chunkBytes);
    // Trailing carriage returns may belong to a line break that the next chunk completes.
    pendingText = /\r*$/.exec(text.slice(-2))[0];
    chunks.push(normalizeLineBreaks(text.slice(0, text.length - pendingText.length)));
    yield offset / bytes.length;
  }
  chunks.push(normalizeLineBreaks(pendingText + (decoder.end() ?? '')));
  return chunks.join('');
}

const normalizeLineBreaks = (text) => text.replace(/\r\r?\n|\r/g, '\n');
