import MarkdownIt from 'markdown-it';
import { APP_SCHEME, CLAIMED_PREFIXES, eventLink } from '../links.js';

const ALLOWED_LINK_PREFIXES = [
  'https://',
  'mailto:',
  'tel:',
  `${APP_SCHEME}://`,
  ...CLAIMED_PREFIXES,
];
const FIGURE_LINE = /^!\[(.*)\]\((\/i\/[A-Za-z0-9-]{20,64})\)$/;
const EVENT_CARD_LINE = /^\[(.*)\]\(\/e\/([A-Za-z0-9-]{1,128})\/([A-Za-z0-9-]{1,128})\)$/;
const ANY_TOP_LEVEL_DOMAIN = '[a-z]{3,24}';
const WWW_LINK_TAIL = /^[a-z\d-]+(\.[a-z\d-]+)+(\/\S*[\w/])?/i;

const isAllowedLink = (url) =>
  ALLOWED_LINK_PREFIXES.some((prefix) => url.toLowerCase().startsWith(prefix));

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

export const escapeMarkdown = (text) => text.replace(/[\\`*_~[\]<>&]/g, '\\$&');

export const formatFigure = ({ caption, path }) => `![${collapseWhitespace(caption)}](${path})`;

export const formatEventCard = ({ title, orgId, eventId }) =>
  `[${collapseWhitespace(title).replace(/\]\(/g, '] (')}](${eventLink(orgId, eventId)})`;

function parseEmbedLine(line) {
  const figure = line.match(FIGURE_LINE);
  if (figure) return { type: 'figure', meta: { caption: figure[1], path: figure[2] } };
  const card = line.match(EVENT_CARD_LINE);
  // "](" in the title means that the line starts with a different link.
  if (!card || card[1].includes('](')) return null;
  return { type: 'event_card', meta: { title: card[1], orgId: card[2], eventId: card[3] } };
}

/** Block rule: a line that holds only an uploaded image or an event link becomes one token. */
function tokenizeEmbed(state, lineIndex, _endLineIndex, isLookahead) {
  const lineStart = state.bMarks[lineIndex] + state.tShift[lineIndex];
  const embed = parseEmbedLine(state.src.slice(lineStart, state.eMarks[lineIndex]).trimEnd());
  if (!embed) return false;
  if (isLookahead) return true;

  const token = state.push(embed.type, '', 0);
  token.meta = embed.meta;
  token.map = [lineIndex, lineIndex + 1];
  state.line = lineIndex + 1;
  return true;
}

/** Core rule: every newline already breaks the line, so renderers handle one break type. */
function convertHardBreaks(state) {
  for (const token of state.tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'hardbreak') token.type = 'softbreak';
  }
}

/** Creates the parser that the app, the public page and the mail share. */
export function createPostParser() {
  const parser = new MarkdownIt({ html: false, linkify: true, breaks: true });
  // Remote images would track readers. The other three change plain prose unexpectedly.
  parser.disable(['image', 'code', 'lheading', 'reference']);
  parser.validateLink = isAllowedLink;
  parser.linkify.set({ fuzzyLink: false }).add('www.', {
    validate: WWW_LINK_TAIL,
    normalize(match) {
      match.url = `https://${match.url}`;
    },
  });
  // The default list would leave an address such as "ada@harbor.studio" unlinked.
  parser.linkify.tlds(ANY_TOP_LEVEL_DOMAIN, true);
  parser.block.ruler.before('table', 'embed', tokenizeEmbed, { alt: ['paragraph', 'blockquote'] });
  parser.core.ruler.push('line_breaks', convertHardBreaks);
  return parser;
}

export const postParser = createPostParser();

export const parseBody = (body) => postParser.parse(body, {});

function listEmbeds(body, type) {
  return parseBody(body)
    .filter((token) => token.type === type)
    .map((token) => token.meta);
}

export const listFigures = (body) => listEmbeds(body, 'figure');
export const listEventCards = (body) => listEmbeds(body, 'event_card');

/** Returns each run of text without markup, with the `tag` of its block, such as "p" or "h2". */
export function extractTextBlocks(body) {
  const tokens = parseBody(body);
  return tokens.flatMap((token, index) => {
    if (token.type === 'figure') return { tag: 'figure', text: token.meta.caption };
    if (token.type === 'event_card') return { tag: 'event', text: token.meta.title };
    if (token.type !== 'inline') return [];
    const parts = token.children.map((child) => (child.type === 'softbreak' ? ' ' : child.content));
    return { tag: tokens[index - 1].tag, text: collapseWhitespace(parts.join('')) };
  });
}

export function extractPlainText(body) {
  return extractTextBlocks(body)
    .map(({ text }) => text)
    .join(' ');
}
