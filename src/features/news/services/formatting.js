import { escapeMarkdown } from '@lapel/functions/shared/news/markdown';

// Each exported function takes a text state `{ text, start, end }` and returns the next one.

const LINE_PREFIX = /^(#{1,6} |[-*+] |\d+[.)] |> )/;
const LIST_ITEM = /^(\s*)(?:([-*+])|(\d+)([.)])) (.*)$/;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}']/u;

const INLINE_STYLES = {
  bold: { marker: '**', placeholder: 'bold text', isActive: (markerCount) => markerCount >= 2 },
  italic: {
    marker: '*',
    placeholder: 'italic text',
    isActive: (markerCount) => markerCount % 2 === 1,
  },
};

const LINE_STYLES = {
  heading: { pattern: /^#{1,6} /, getPrefix: () => '## ' },
  bulletList: { pattern: /^[-*+] /, getPrefix: () => '- ' },
  numberedList: { pattern: /^\d+[.)] /, getPrefix: (index) => `${index + 1}. ` },
  quote: { pattern: /^> /, getPrefix: () => '> ' },
};

const replaceRange = ({ text, start, end }, replacement) =>
  text.slice(0, start) + replacement + text.slice(end);

/** Replaces the range and puts the caret after `replacement`. */
function insertText(state, replacement) {
  const caret = state.start + replacement.length;
  return { text: replaceRange(state, replacement), start: caret, end: caret };
}

const findLineStart = (text, index) => text.slice(0, index).lastIndexOf('\n') + 1;
const findLineEnd = (text, index) => `${text}\n`.indexOf('\n', index);

function expandToWord({ text, start, end }) {
  const range = { text, start, end };
  while (WORD_CHARACTER.test(text.charAt(range.start - 1))) range.start -= 1;
  while (WORD_CHARACTER.test(text.charAt(range.end))) range.end += 1;
  return range;
}

/** Emphasis must touch its text, so the range excludes whitespace and a line's prefix. */
function trimRange({ text, start, end }) {
  const lineStart = findLineStart(text, start);
  const prefixLength = text.slice(lineStart).match(LINE_PREFIX)?.[0].length ?? 0;
  const range = { text, start: Math.max(start, lineStart + prefixLength), end };
  range.end = Math.max(range.start, end);
  while (range.start < range.end && /\s/.test(text[range.start])) range.start += 1;
  while (range.start < range.end && /\s/.test(text[range.end - 1])) range.end -= 1;
  while (range.end - range.start > 2 && text[range.start] === '*' && text[range.end - 1] === '*') {
    range.start += 1;
    range.end -= 1;
  }
  return range;
}

function countSurroundingMarkers({ text, start, end }) {
  let count = 0;
  while (text[start - count - 1] === '*' && text[end + count] === '*') count += 1;
  return count;
}

function toggleRange(state, { marker, placeholder, isActive }) {
  const { text, start, end } = trimRange(state);
  const size = marker.length;
  if (isActive(countSurroundingMarkers({ text, start, end }))) {
    const outerRange = { text, start: start - size, end: end + size };
    return {
      text: replaceRange(outerRange, text.slice(start, end)),
      start: start - size,
      end: end - size,
    };
  }
  const content = text.slice(start, end) || placeholder;
  return {
    text: replaceRange({ text, start, end }, marker + content + marker),
    start: start + size,
    end: start + size + content.length,
  };
}

/** Toggles "bold" or "italic" on the selection, or on the word at the caret. */
export function toggleInlineStyle(state, styleName) {
  const style = INLINE_STYLES[styleName];
  const { text, start, end } = state;
  if (start === end) {
    const isAtClosingMarker = text.startsWith(style.marker, end) && /\S/.test(text.charAt(end - 1));
    if (!isAtClosingMarker) return toggleRange(expandToWord(state), style);
    // The user has finished typing the styled text, so the caret leaves it.
    return { text, start: end + style.marker.length, end: end + style.marker.length };
  }

  const lines = text.slice(start, end).split('\n');
  if (lines.length === 1) return toggleRange(state, style);
  // Emphasis cannot span paragraphs or list items.
  const styledLines = lines.map((line) =>
    line.trim() ? toggleRange({ text: line, start: 0, end: line.length }, style).text : line,
  );
  return insertText(state, styledLines.join('\n'));
}

/** Toggles a key of `LINE_STYLES` on every line that the selection touches. */
export function toggleLineStyle({ text, start, end }, styleName) {
  const { pattern, getPrefix } = LINE_STYLES[styleName];
  const lastIndex = Math.max(start, end - 1);
  const range = { text, start: findLineStart(text, start), end: findLineEnd(text, lastIndex) };
  const allLines = text.slice(range.start, range.end).split('\n');
  const lines = allLines.length > 1 ? allLines.filter((line) => line.trim()) : allLines;

  const isActive = lines.every((line) => pattern.test(line));
  const nextLines = lines.map((line, index) => {
    const content = line.replace(LINE_PREFIX, '');
    return isActive ? content : getPrefix(index) + content;
  });
  return insertText(range, nextLines.join('\n'));
}

export function insertLink(state, { label, url }) {
  const destination = url.replace(/\(/g, '%28').replace(/\)/g, '%29');
  return insertText(state, `[${escapeMarkdown(label)}](${destination})`);
}

/** Handles Enter: continues a list, or ends it on an empty item. Returns null outside a list. */
export function continueList(state) {
  const { text, start } = state;
  const lineStart = findLineStart(text, start);
  const item = text.slice(lineStart, start).match(LIST_ITEM);
  if (!item) return null;

  const [, indent, bullet, number, delimiter, content] = item;
  const isEmptyItem = content.trim() === '' && findLineEnd(text, start) === start;
  if (isEmptyItem) return insertText({ ...state, start: lineStart }, '\n');
  const marker = bullet ?? `${Number(number) + 1}${delimiter}`;
  return insertText(state, `\n${indent}${marker} `);
}
