import { z } from 'zod';
import { splitIntoChunks } from '../../shared/collections.js';
import { isStaff } from '../../shared/membership.js';
import { canReadPost, listAudienceKeys } from '../../shared/news/audience.js';
import { buildSearchResult } from '../../shared/news/search.js';
import { getPostPath, getPostSearchPath } from '../../shared/paths/news.js';
import { id, text } from '../../shared/schemas.js';
import { affiliated, command, getNextCursor, searchByWords } from '../platform/index.js';

const PAGE_SIZE = 20;
// Firestore allows 100 filters after expanding `in`: 10 keys × (8 words + 1 audience) is 90.
const AUDIENCE_KEYS_PER_QUERY = 10;

/** Returns one `where` list per query. Together they cover every audience of `membership`. */
function buildAudienceFilters(membership, now) {
  if (isStaff(membership)) return [[]];
  const keys = listAudienceKeys(membership, now);
  return splitIntoChunks(keys, AUDIENCE_KEYS_PER_QUERY).map((chunk) => [['audience', 'in', chunk]]);
}

const compareById = (first, second) => (first.id < second.id ? -1 : 1);

/** Searches the published posts that the caller may read, newest first. */
export const searchPosts = command({
  input: z.object({
    orgId: id,
    text: text(100),
    cursor: z
      .string()
      .regex(/^[A-Za-z0-9-]{1,150}$/)
      .nullish(),
  }),
  allow: affiliated,
  async run(input, { store, membership, now }) {
    const search = {
      path: getPostSearchPath(input.orgId),
      text: input.text,
      afterId: input.cursor,
      limit: PAGE_SIZE,
    };
    const results = await Promise.all(
      buildAudienceFilters(membership, now).map((where) =>
        searchByWords(store, { ...search, where }),
      ),
    );
    const entries = results.flat().sort(compareById).slice(0, PAGE_SIZE);
    const posts = await store.getAll(entries.map(({ postId }) => getPostPath(input.orgId, postId)));
    return {
      items: posts
        .filter((post) => post && canReadPost(membership, post, now))
        .map((post) => buildSearchResult(post, input.text)),
      nextCursor: getNextCursor(entries, PAGE_SIZE),
    };
  },
});
