import { html } from '../../shared/html.js';
import { postLink } from '../../shared/links.js';
import { mailLayout, PALETTE } from '../platform/index.js';
import { renderBodyHtml } from './bodyHtml.js';
import { renderBodyText } from './bodyText.js';
import { loadPostEvents } from './eventCards.js';

const { secondary, border } = PALETTE.light;
const LIST_STYLE = 'margin:0 0 16px;padding:0 24px;';
const CELL_STYLE = `padding:8px;border-bottom:1px solid ${border};`;

const INLINE_STYLES = {
  h2: 'margin:28px 0 8px;font-size:20px;line-height:26px;',
  h3: 'margin:20px 0 4px;font-size:17px;line-height:24px;',
  p: 'margin:0 0 16px;',
  ul: LIST_STYLE,
  ol: LIST_STYLE,
  table: 'width:100%;margin:0 0 16px;border-collapse:collapse;font-size:15px;color:inherit;',
  th: CELL_STYLE,
  td: CELL_STYLE,
  img: 'display:block;width:100%;height:auto;',
  figure: 'margin:0 0 20px;',
  caption: `padding-top:6px;font-size:13px;line-height:18px;text-align:center;color:${secondary};`,
  card: `margin:0 0 16px;padding:12px 16px;border:1px solid ${border};border-radius:14px;`,
  summary: `font-size:14px;line-height:20px;color:${secondary};`,
  byline: `margin:-8px 0 20px;font-size:14px;color:${secondary};`,
};

/** Renders `post` once, and returns a function that builds the mail for one subscription. */
export async function createPostMailBuilder({ store, settings: { publicUrl } }, { post, org }) {
  const { title, coverUrl } = post;
  const source = await loadPostEvents(store, post, (event) => event.status !== 'draft');
  const postUrl = publicUrl + postLink(org.id, post.id);
  const byline = `${post.authorName} · ${post.readingMinutes} min read`;
  const reason = `You get this newsletter from ${org.name} through Lapel.`;

  const bodyText = renderBodyText({ ...source, publicUrl });
  // prettier-ignore
  const bodyHtml = html`<p class="quiet" style="${INLINE_STYLES.byline}">${byline}</p>
${coverUrl && html`<img src="${publicUrl + coverUrl}" alt="" width="552" style="${INLINE_STYLES.img + INLINE_STYLES.figure}">`}
${renderBodyHtml({ ...source, publicUrl, inlineStyles: INLINE_STYLES })}`;

  return function buildMail({ unsubscribeUrl, headers }) {
    return {
      subject: title,
      headers,
      text: [
        `${title}\n${byline}`,
        bodyText,
        `Read in Lapel: ${postUrl}`,
        `${reason}\nUnsubscribe: ${unsubscribeUrl}`,
      ].join('\n\n'),
      html: mailLayout({
        title,
        preview: post.excerpt,
        sender: org.name,
        body: bodyHtml,
        action: { label: 'Read in Lapel', url: postUrl },
        footer: html`${reason} <a href="${unsubscribeUrl}">Unsubscribe</a>`,
      }),
    };
  };
}
