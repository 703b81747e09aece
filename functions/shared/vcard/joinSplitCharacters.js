const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
const FOLD_MARKERS = [0x20, 0x09];
const LINES_PER_STEP = 1000;

const isContinuationByte = (byte) => byte >= 0x80 && byte <= 0xbf;

/**
 * A task that returns `bytes` without the line folds that fall inside a UTF-8 character. Exporters
 * that fold by byte count produce them (RFC 6350, section 3.2), and decoding would corrupt them.
 */
export function* joinSplitCharacters(bytes) {
  const segments = [];
  let segmentStart = 0;
  let index = bytes.indexOf(LINE_FEED);
  for (let lineCount = 1; index >= 0; lineCount += 1) {
    const lineEnd = bytes[index - 1] === CARRIAGE_RETURN ? index - 1 : index;
    const isFold = FOLD_MARKERS.includes(bytes[index + 1]);
    if (isFold && bytes[lineEnd - 1] >= 0x80 && isContinuationByte(bytes[index + 2])) {
      segments.push(bytes.subarray(segmentStart, lineEnd));
      segmentStart = index + 2;
    }
    if (lineCount % LINES_PER_STEP === 0) yield index / bytes.length;
    index = bytes.indexOf(LINE_FEED, index + 1);
  }
  if (segments.length === 0) return bytes;
  segments.push(bytes.subarray(segmentStart));

  const joinedBytes = new Uint8Array(bytes.length);
  let length = 0;
  for (const segment of segments) {
    joinedBytes.set(segment, length);
    length += segment.length;
  }
  return joinedBytes.subarray(0, length);
}
