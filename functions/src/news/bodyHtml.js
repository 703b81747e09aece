import { html, trusted } from '../../shared/html.js';
import { eventLink } from '../../shared/links.js';
import { createPostParser } from '../../shared/news/markdown.js';
import { formatEventSummary } from './eventCards.js';

export const resolveUrl = (url, publicUrl) => (url.startsWith('/') ? publicUrl + url : url);

/** Mail needs inline styles. Pages pass none, because their security policy blocks them. */
function renderStyle({ inlineStyles }, name) {
  return inlineStyles[name] ? html` style="${inlineStyles[name]}"` : '';
}

function renderFigure(tokens, index, _options, env) {
  const { path, caption } = tokens[index].meta;
  // prettier-ignore
  return String(html`<div class="figure"${renderStyle(env, 'figure')}>
<img src="${env.publicUrl + path}" alt="${caption}" width="552"${renderStyle(env, 'img')}>
${caption && html`<div class="quiet"${renderStyle(env, 'caption')}>${caption}</div>`}
</div>`);
}

function renderEventCard(tokens, index, _options, env) {
  const { title, orgId, eventId } = tokens[index].meta;
  const event = env.eventsById.get(eventId);
  // prettier-ignore
  return String(html`<div class="card"${renderStyle(env, 'card')}>
<a href="${env.publicUrl + eventLink(orgId, eventId)}"><strong>${event?.title ?? title}</strong></a>
${event && html`<div class="quiet"${renderStyle(env, 'summary')}>${formatEventSummary(event)}</div>`}
</div>`);
}

/** Core rule: sets the attributes that the default renderer then writes out. */
function setHtmlAttributes({ tokens, env }) {
  const allTokens = tokens.flatMap((token) => [token, ...(token.children ?? [])]);
  for (const token of allTokens) {
    // The post's title is the only h1.
    if (token.tag === 'h1') token.tag = 'h2';
    if (token.nesting !== 1) continue;

    if (token.tag === 'a') token.attrSet('href', resolveUrl(token.attrGet('href'), env.publicUrl));
    const alignment = token.attrGet('style')?.replace('text-align:', '');
    if (alignment) token.attrs = [['align', alignment]];
    else if (token.tag === 'th') token.attrSet('align', 'left');
    if (token.level === 0 && token.block) token.attrSet('dir', 'auto');
    if (env.inlineStyles[token.tag]) token.attrSet('style', env.inlineStyles[token.tag]);
  }
}

const parser = createPostParser();
parser.core.ruler.push('html_attributes', setHtmlAttributes);
parser.renderer.rules.figure = renderFigure;
parser.renderer.rules.event_card = renderEventCard;

/** App paths in `body` are prefixed with `publicUrl`. `inlineStyles` is keyed by tag or part name. */
export const renderBodyHtml = ({ body, eventsById, publicUrl = '', inlineStyles = {} }) =>
  trusted(parser.render(body, { eventsById, publicUrl, inlineStyles }));
