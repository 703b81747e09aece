import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { detectEncoding, selectExcerpt } from '../contact-files/decodeText.js';
import { runTask } from '../tasks.js';

const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;
const PROPERTY_START = /^[\w.-]+[;:]/;
const CARD_END = /^END:VCARD/i;
const CHARSET_PARAMETER = /CHARSET="?([\w-]+)/i;

/** Reads logical lines: folded lines and quoted-printable soft breaks are joined. */
export function createLineReader(text) {
  const lineContent = /[^\r\n]*/y;
  const lineBreaks = /[\r\n]*/y;
  let offset = 0;
  let previousLineEnd = 0;

  /** Also skips the empty lines that follow, which covers every line-ending convention. */
  function readPhysicalLine() {
    const start = offset;
    lineContent.lastIndex = start;
    lineContent.test(text);
    previousLineEnd = lineContent.lastIndex;
    lineBreaks.lastIndex = previousLineEnd;
    lineBreaks.test(text);
    offset = lineBreaks.lastIndex;
    return text.slice(start, previousLineEnd);
  }

  /** Android ends some values with a soft break, an empty line and then the next property. */
  function hasContinuation() {
    const upcomingText = text.slice(offset, offset + 80);
    const followsEmptyLine = /\n[\r\n]|\r\r$/.test(text.slice(previousLineEnd, offset));
    if (followsEmptyLine) return !PROPERTY_START.test(upcomingText);
    return !CARD_END.test(upcomingText);
  }

  function readLine() {
    const firstSegment = readPhysicalLine();
    let isQuotedPrintable;
    let line = '';
    let segment = firstSegment;
    while (offset < text.length) {
      const endsWithEquals = segment.trimEnd().endsWith('=');
      if (endsWithEquals) isQuotedPrintable ??= QUOTED_PRINTABLE_HEADER.test(firstSegment);

      if (endsWithEquals && isQuotedPrintable) {
        line += segment.trimEnd().slice(0, -1);
        if (!hasContinuation()) return line;
        segment = readPhysicalLine();
      } else if (text[offset] === ' ' || text[offset] === '\t') {
        line += segment;
        segment = readPhysicalLine().slice(1);
      } else {
        break;
      }
    }
    return line + segment;
  }

  return { readLine, hasMore: () => offset < text.length, getProgress: () => offset / text.length };
}

/** Returns the index of the first colon outside a quoted parameter value, or -1. */
function findValueSeparator(line) {
  const firstColonIndex = line.indexOf(':');
  if (firstColonIndex < 0 || line.lastIndexOf('"', firstColonIndex) < 0) return firstColonIndex;
  let isQuoted = false;
  for (let index = 0; index < line.length; index += 1) {
    if (line[index] === '"') isQuoted = !isQuoted;
    else if (line[index] === ':' && !isQuoted) return index;
  }
  return firstColonIndex;
}

/** Returns `{ name, parameters, value }` without any "item1." group, or null for other text. */
export function parseProperty(line) {
  const colonIndex = findValueSeparator(line);
  if (colonIndex < 0) return null;
  const semicolonIndex = line.indexOf(';');
  const nameEnd = semicolonIndex >= 0 && semicolonIndex < colonIndex ? semicolonIndex : colonIndex;
  const nameStart = line.lastIndexOf('.', nameEnd) + 1;
  return {
    name: line.slice(nameStart, nameEnd).trim().toUpperCase(),
    parameters: line.slice(nameEnd, colonIndex),
    value: line.slice(colonIndex + 1),
  };
}

/** Returns the first CHARSET parameter in `text`, or null if there is no supported one. */
export function findCharset(text) {
  const charset = CHARSET_PARAMETER.exec(text)?.[1];
  return charset && iconv.encodingExists(charset) ? charset : null;
}

function decodeQuotedPrintable(text) {
  const binaryString = text.replace(/=([\da-f]{2})/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return Buffer.from(binaryString, 'latin1');
}

/** A name alone is too short for detection, so the rest of its line is included. */
function detectLineEncoding(parameters, valueBytes) {
  const lineBytes = Buffer.concat([Buffer.from(`${parameters}:`), valueBytes]);
  return detectEncoding(runTask(selectExcerpt(lineBytes)));
}

/** Returns the value without its transfer encoding. Backslash escapes remain. */
export function decodeValue({ parameters, value }) {
  if (!value.includes('=') || !QUOTED_PRINTABLE_HEADER.test(parameters)) return value;
  let charset = findCharset(parameters);
  // Literal non-ASCII characters were decoded with the file, so only ASCII runs hold bytes.
  return value.replace(/[ -~]+/g, (asciiRun) => {
    const bytes = decodeQuotedPrintable(asciiRun);
    if (bytes.every((byte) => byte < 0x80)) return bytes.toString('latin1');
    charset ??= detectLineEncoding(parameters, bytes);
    return iconv.encodingExists(charset) ? iconv.decode(bytes, charset) : asciiRun;
  });
}
