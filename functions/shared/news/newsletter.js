import { formatDate } from '../format.js';
import { postLink } from '../links.js';
import { escapeMarkdown, formatEventCard } from './markdown.js';
import { BLANK_CONTENT } from './post.js';

const MAX_LISTED_POSTS = 20;
const MAX_LISTED_EVENTS = 6;

function formatPostSummary({ orgId, id, title, excerpt }) {
  const link = `[Read more](${postLink(orgId, id)})`;
  return `### ${escapeMarkdown(title)}\n${`${escapeMarkdown(excerpt)} ${link}`.trim()}`;
}

/** Builds the content of a newsletter draft that summarizes `posts` and embeds `events`. */
export function buildNewsletterContent({ posts, events, timezone, now }) {
  const blocks = [];
  if (posts.length > 0) {
    blocks.push('## Latest news', ...posts.slice(0, MAX_LISTED_POSTS).map(formatPostSummary));
  }
  if (events.length > 0) {
    blocks.push('## Coming up');
    for (const { id, orgId, title } of events.slice(0, MAX_LISTED_EVENTS)) {
      blocks.push(formatEventCard({ title, orgId, eventId: id }));
    }
  }
  return {
    ...BLANK_CONTENT,
    type: 'newsletter',
    title: `${formatDate(now, { style: 'month', timezone, locale: 'en' })} newsletter`,
    body: blocks.join('\n\n'),
  };
}
