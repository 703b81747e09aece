import { eventLink } from '../../shared/links.js';
import { parseBody } from '../../shared/news/markdown.js';
import { resolveUrl } from './bodyHtml.js';
import { formatEventSummary } from './eventCards.js';

const BLOCK_END_TYPES = ['heading_close', 'bullet_list_close', 'ordered_list_close', 'table_close'];

function renderInlineText(children, publicUrl) {
  let text = '';
  let linkSuffix = '';
  for (const token of children) {
    if (token.type === 'link_open') {
      // An autolink's text is already its URL.
      const isAutolink = token.info === 'auto';
      linkSuffix = isAutolink ? '' : ` (${resolveUrl(token.attrGet('href'), publicUrl)})`;
    }
    if (token.type === 'link_close') text += linkSuffix;
    text += token.type === 'softbreak' ? '\n' : token.content;
  }
  return text;
}

function renderEventText({ title, orgId, eventId }, { eventsById, publicUrl }) {
  const event = eventsById.get(eventId);
  const lines = event ? [event.title, formatEventSummary(event)] : [title];
  return [...lines, publicUrl + eventLink(orgId, eventId)].join('\n');
}

function renderTokenText(token, nextToken, env) {
  switch (token.type) {
    case 'inline':
      return renderInlineText(token.children, env.publicUrl);
    case 'paragraph_close':
      return token.hidden ? '\n' : '\n\n';
    case 'list_item_open':
      return token.info ? `${token.info}. ` : '- ';
    case 'blockquote_open':
      return '> ';
    case 'th_close':
    case 'td_close':
      return nextToken.type === 'tr_close' ? '\n' : ' | ';
    case 'hr':
      return '---\n\n';
    case 'fence':
      return `${token.content}\n`;
    case 'figure':
      return `${token.meta.caption || 'Picture'}: ${env.publicUrl}${token.meta.path}\n\n`;
    case 'event_card':
      return `${renderEventText(token.meta, env)}\n\n`;
    default:
      return BLOCK_END_TYPES.includes(token.type) ? '\n\n' : '';
  }
}

/** Renders `body` for a mail's text part: no markup, and every link as an absolute URL. */
export function renderBodyText({ body, ...env }) {
  const tokens = parseBody(body);
  const parts = tokens.map((token, index) => renderTokenText(token, tokens[index + 1], env));
  return parts
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
