import { z } from 'zod';
import { boundedDate, clockTime, id, imagePath, text } from '../schemas.js';
import { AUDIENCE_PATTERN, EVERYONE_AUDIENCE, parseAudience } from './audience.js';
import { extractTextBlocks, listEventCards, listFigures } from './markdown.js';

export const MAX_TITLE_LENGTH = 120;

const MAX_BODY_LENGTH = 20_000;
const MAX_FIGURES = 30;
const MAX_EXCERPT_LENGTH = 180;
const WORDS_PER_MINUTE = 230;
// Chinese and Japanese have no spaces, so two characters count as one word.
const WORD_PATTERN = /[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+/g;

export const POST_TYPE_LABELS = { announcement: 'Announcement', newsletter: 'Newsletter' };

/** The fields of a post that staff edit. */
export const BLANK_CONTENT = {
  type: 'announcement',
  title: '',
  body: '',
  coverUrl: null,
  eventId: null,
  audience: EVERYONE_AUDIENCE,
  isPublic: false,
  sendEmail: false,
};

const CONTENT_FIELDS = Object.keys(BLANK_CONTENT);

export const getPostContent = (post) =>
  Object.fromEntries(CONTENT_FIELDS.map((field) => [field, post[field]]));

/** Resolves the fields that depend on `audience` and `type`. */
export function normalizeContent(content) {
  return {
    ...content,
    eventId: parseAudience(content.audience).eventId ?? content.eventId,
    isPublic: content.isPublic && content.audience === EVERYONE_AUDIENCE,
    sendEmail: content.sendEmail && content.type === 'newsletter',
  };
}

export const isSameContent = (first, second) =>
  CONTENT_FIELDS.every((field) => first[field] === second[field]);

// The composer validates on every keystroke, so this counts without parsing the Markdown.
const countImageReferences = (body) => body.split('](/i/').length - 1;

const contentObject = z.object({
  type: z.enum(Object.keys(POST_TYPE_LABELS)),
  title: text(MAX_TITLE_LENGTH).transform((title) => title.replace(/\s+/g, ' ')),
  body: text(MAX_BODY_LENGTH).refine((body) => countImageReferences(body) <= MAX_FIGURES, {
    error: `Use at most ${MAX_FIGURES} pictures.`,
  }),
  coverUrl: imagePath.nullable(),
  eventId: id.nullable(),
  audience: z.string().regex(AUDIENCE_PATTERN, 'Choose who this is for.'),
  isPublic: z.boolean(),
  sendEmail: z.boolean(),
});

export const draftContentSchema = contentObject.transform(normalizeContent);

export const publishableContentSchema = contentObject
  .refine(({ title }) => title !== '', { path: ['title'], error: 'Give the post a title.' })
  .refine(({ body }) => body !== '', { path: ['body'], error: 'Write something first.' })
  .transform(normalizeContent);

/** A wall-clock time in the organization's time zone. */
export const scheduleSchema = z.object({ date: boundedDate, time: clockTime });

export function truncateAtWord(fullText, maxLength) {
  const characters = [...fullText];
  if (characters.length <= maxLength) return fullText;
  const prefix = characters.slice(0, maxLength).join('');
  return `${prefix.replace(/\s+\S{0,20}$/, '')}…`;
}

/** Derives the fields that lists display without parsing `body`. */
export function summarizeBody(body) {
  const blocks = extractTextBlocks(body);
  const paragraphs = blocks.filter(({ tag }) => tag === 'p').map((block) => block.text);
  const wordCount = blocks.flatMap((block) => block.text.match(WORD_PATTERN) ?? []).length;
  return {
    excerpt: truncateAtWord(paragraphs.join(' '), MAX_EXCERPT_LENGTH),
    readingMinutes: Math.max(1, Math.ceil(wordCount / WORDS_PER_MINUTE)),
  };
}

export function listImagePaths({ coverUrl, body }) {
  const paths = [coverUrl, ...listFigures(body).map(({ path }) => path)];
  return [...new Set(paths.filter(Boolean))];
}

/** Returns `post.eventId` unless the body already has a card for that event. */
export function getTrailingEventId({ eventId, body }) {
  const hasCard = listEventCards(body).some((card) => card.eventId === eventId);
  return hasCard ? null : eventId;
}

/** Returns "Announcement" or "Newsletter · 6 min read". Short announcements omit the time. */
export function formatPostLabel({ type, readingMinutes }) {
  if (type === 'announcement' && readingMinutes < 2) return POST_TYPE_LABELS[type];
  return `${POST_TYPE_LABELS[type]} · ${readingMinutes} min read`;
}
