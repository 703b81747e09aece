// Other apps keep one note per contact, so a timeline is exported as one text with a heading line
// before each note, such as "[call 2027-03-02T10:15:00.000Z]".
import { MAX_NOTE_LENGTH, NOTE_KINDS } from '../contacts/note.js';
import { cleanMultilineText, truncateText } from './cleanText.js';

const HEADING = `\\[(${NOTE_KINDS.join('|')}) ([12]\\d{3}-\\d\\d-\\d\\dT[\\d:.]{12}Z)\\]`;
const HEADING_LINE = new RegExp(`^${HEADING}$`, 'm');
// A line of note text that resembles a heading is escaped with one more leading backslash.
const LINES_TO_ESCAPE = new RegExp(`^(?=\\\\*${HEADING}$)`, 'gm');
const ESCAPED_LINES = new RegExp(`^\\\\(?=\\\\*${HEADING}$)`, 'gm');

function formatNote({ text, kind = 'note', notedAt }) {
  const body = text.trim().replace(LINES_TO_ESCAPE, '\\');
  if (notedAt == null) return body;
  return `[${kind} ${new Date(notedAt).toISOString()}]\n${body}`;
}

export const formatNotes = (notes) => notes.map(formatNote).join('\n\n');

/** Splits after a line break or space where possible. The parts concatenate to `text`. */
function splitLongText(text) {
  const parts = [];
  let offset = 0;
  while (text.length - offset > MAX_NOTE_LENGTH) {
    const longest = truncateText(text.slice(offset, offset + MAX_NOTE_LENGTH + 1), MAX_NOTE_LENGTH);
    const boundaries = [longest.lastIndexOf('\n') + 1, longest.lastIndexOf(' ') + 1];
    const length = boundaries.find((index) => index > MAX_NOTE_LENGTH / 2) ?? longest.length;
    parts.push(longest.slice(0, length));
    offset += length;
  }
  parts.push(text.slice(offset));
  return parts;
}

function createNotes(text, kind, notedAt) {
  return splitLongText(text)
    .filter((part) => part.trim() !== '')
    .map((part) => ({ text: part, kind, notedAt }));
}

/** Returns `{ text, kind, notedAt }` notes within the length limit. Undated text has null. */
export function parseNotes(rawText) {
  const text = cleanMultilineText(rawText);
  if (!text.includes('Z]')) return createNotes(text, 'note', null);

  const unescapeBody = (body) => body.trim().replace(ESCAPED_LINES, '');
  const [undatedBody, ...sections] = text.split(HEADING_LINE);
  const noteLists = [createNotes(unescapeBody(undatedBody), 'note', null)];
  for (let index = 0; index < sections.length; index += 3) {
    const [kind, timestamp, body] = sections.slice(index, index + 3);
    noteLists.push(createNotes(unescapeBody(body), kind, Date.parse(timestamp) || null));
  }
  return noteLists.flat();
}
