import { formatEventCard, formatFigure, parseBody } from '@lapel/functions/shared/news/markdown';

// The composer edits a body as blocks. Text blocks alternate with embeds (figure, event_card or
// table), and the list starts and ends with text, so the caret fits on both sides of each embed.

const ALIGNMENT_RULES = { left: ':--', center: ':-:', right: '--:' };

let lastBlockId = 0;

function createBlock(fields) {
  lastBlockId += 1;
  return { ...fields, id: lastBlockId };
}

const trimBlankLines = (text) => text.replace(/^\n+/, '').trimEnd();

const createTextBlock = (text) => createBlock({ type: 'text', text: trimBlankLines(text) });

function parseTable(tokens) {
  const rows = [];
  const alignments = [];
  for (const token of tokens) {
    if (token.type === 'table_close') break;
    if (token.type === 'tr_open') rows.push([]);
    if (token.type === 'inline') rows.at(-1).push(token.content);
    if (token.type === 'th_open') alignments.push(token.attrGet('style')?.split(':')[1]);
  }
  return { type: 'table', rows, alignments };
}

function parseEmbed(tokens, index) {
  const { type, level, meta } = tokens[index];
  if (level > 0) return null;
  if (type === 'figure' || type === 'event_card') return { type, ...meta };
  return type === 'table_open' ? parseTable(tokens.slice(index)) : null;
}

export function parseBlocks(body) {
  const lines = body.split(/\r\n?|\n/);
  const tokens = parseBody(body);
  const blocks = [];
  let nextLineIndex = 0;
  tokens.forEach((token, index) => {
    const embed = parseEmbed(tokens, index);
    if (!embed) return;
    const [startLineIndex, endLineIndex] = token.map;
    const precedingText = lines.slice(nextLineIndex, startLineIndex).join('\n');
    blocks.push(createTextBlock(precedingText), createBlock(embed));
    nextLineIndex = endLineIndex;
  });
  return [...blocks, createTextBlock(lines.slice(nextLineIndex).join('\n'))];
}

function formatTable({ rows, alignments }) {
  const escapeCell = (cell) => cell.replace(/\s+/g, ' ').replace(/\|/g, '\\|').trim();
  const formatRow = (cells) => `| ${cells.map(escapeCell).join(' | ')} |`;
  const [header, ...bodyRows] = rows;
  const rules = header.map((_, index) => ALIGNMENT_RULES[alignments[index]] ?? '---');
  return [header, rules, ...bodyRows].map(formatRow).join('\n');
}

const BLOCK_FORMATTERS = {
  text: ({ text }) => trimBlankLines(text),
  figure: formatFigure,
  event_card: formatEventCard,
  table: formatTable,
};

export function serializeBlocks(blocks) {
  return blocks
    .map((block) => BLOCK_FORMATTERS[block.type](block))
    .filter(Boolean)
    .join('\n\n');
}

export const updateBlock = (blocks, blockId, changes) =>
  blocks.map((block) => (block.id === blockId ? { ...block, ...changes } : block));

/** Splits text block `blockId` at the end of the line that contains `offset`, around `embed`. */
export function insertEmbed(blocks, { blockId, offset }, embed) {
  return blocks.flatMap((block) => {
    if (block.id !== blockId) return block;
    const isLineStart = offset === 0 || block.text[offset - 1] === '\n';
    const splitIndex = isLineStart ? offset : `${block.text}\n`.indexOf('\n', offset);
    return [
      { ...block, text: trimBlankLines(block.text.slice(0, splitIndex)) },
      createBlock(embed),
      createTextBlock(block.text.slice(splitIndex)),
    ];
  });
}

/** Removes embed `blockId` and joins the text blocks on either side of it. */
export function removeEmbed(blocks, blockId) {
  const index = blocks.findIndex((block) => block.id === blockId);
  const previous = blocks[index - 1];
  const next = blocks[index + 1];
  const text = [previous.text, next.text].map(trimBlankLines).filter(Boolean).join('\n\n');
  return [...blocks.slice(0, index - 1), { ...previous, text }, ...blocks.slice(index + 2)];
}
