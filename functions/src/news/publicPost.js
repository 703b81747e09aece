import { coverSvg } from '../../shared/coverArt.js';
import { isPublicEvent } from '../../shared/events/status.js';
import { formatDate } from '../../shared/format.js';
import { html, trusted } from '../../shared/html.js';
import { postLink } from '../../shared/links.js';
import { isPublicPost } from '../../shared/news/audience.js';
import { formatPostLabel } from '../../shared/news/post.js';
import { orgPath } from '../../shared/paths/core.js';
import { getPostPath } from '../../shared/paths/news.js';
import { command, messagePage, signedIn, webPage } from '../platform/index.js';
import { renderBodyHtml } from './bodyHtml.js';
import { postIdsSchema } from './edits.js';
import { loadPostEvents } from './eventCards.js';

const STYLES = `
article { margin-bottom: 28px; }
.cover svg { display: block; width: 100%; height: 100%; }
article > .label { margin: 20px 0 -14px; color: var(--accent); }
blockquote { color: var(--secondary); }
th[align="center"], td[align="center"] { text-align: center; }
th[align="right"], td[align="right"] { text-align: right; }
.figure { margin: 20px 0; text-align: center; }
.figure img { display: block; width: 100%; margin-bottom: 6px; }
.card a { text-decoration: none; }
.quiet { color: var(--secondary); font-size: 14px; line-height: 20px; }
`;

/** Returns null unless the post is published and public, and its organization is open. */
async function findPublicPost(store, { orgId, postId }) {
  const [post, org] = await store.getAll([getPostPath(orgId, postId), orgPath(orgId)]);
  return isPublicPost(post) && org && !org.closed ? { post, org } : null;
}

/** Lets the app show a public post to a user whom the rules deny. Returns null otherwise. */
export const viewPublicPost = command({
  input: postIdsSchema,
  allow: signedIn,
  async run(ids, { store }) {
    const found = await findPublicPost(store, ids);
    if (!found) return null;
    const { editSessionId, updatedById, ...post } = found.post;
    return post;
  },
});

function renderCover({ id, coverUrl }) {
  if (coverUrl) return html`<img class="cover" src="${coverUrl}" alt="" />`;
  return html`<div class="cover">${trusted(coverSvg(id))}</div>`;
}

export async function renderPostPage({ params }, { store, settings }) {
  const appLink = postLink(params.orgId, params.postId);
  const found = await findPublicPost(store, params);
  // Private and missing posts get the same page, so the response reveals neither.
  if (!found) {
    return messagePage({ title: 'Open in Lapel', message: 'This link opens in the app.', appLink });
  }

  const { post, org } = found;
  const source = await loadPostEvents(store, post, isPublicEvent);
  const date = formatDate(post.publishedAt, { style: 'long', timezone: org.timezone });
  const byline = [post.authorName, org.name, date, post.editedAt && 'Edited'].filter(Boolean);
  const previewImagePath = post.imagePaths[0] ?? org.logoUrl;
  return webPage({
    title: post.title,
    description: post.excerpt || org.name,
    imageUrl: previewImagePath && settings.publicUrl + previewImagePath,
    indexed: true,
    appLink,
    styles: STYLES,
    body: html`<article>
      ${renderCover(post)}
      <p class="label">${formatPostLabel(post)}</p>
      <h1 dir="auto">${post.title}</h1>
      <p class="secondary">${byline.join(' · ')}</p>
      ${renderBodyHtml(source)}
    </article>`,
  });
}
