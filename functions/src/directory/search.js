import { z } from 'zod';
import { getDirectorySearchPath } from '../../shared/paths/directory.js';
import { MAX_INTERESTS } from '../../shared/profile.js';
import { id, text } from '../../shared/schemas.js';
import { command, getNextCursor, inStanding, searchByWords } from '../platform/index.js';

const PAGE_SIZE = 20;
const SEARCH_RECORD_ID = /^[\p{L}\p{M}\p{N} -]{1,300}$/u;

export const searchDirectory = command({
  input: z.object({
    orgId: id,
    text: text(100),
    interestKeys: z.array(text(200)).min(1).max(MAX_INTERESTS).nullish(),
    cursor: z.string().regex(SEARCH_RECORD_ID).nullish(),
  }),
  allow: inStanding,
  async run({ orgId, text: searchText, interestKeys, cursor }, { store, account, now }) {
    const records = await searchByWords(store, {
      path: getDirectorySearchPath(orgId),
      text: searchText,
      where: interestKeys ? [['interestKeys', 'array-contains-any', interestKeys]] : [],
      limit: PAGE_SIZE,
      afterId: cursor,
    });
    const isVisible = ({ userId, standingUntil }) =>
      now < standingUntil && !account.hiddenIds.includes(userId);

    return {
      items: records.map(({ entry }) => ({ id: entry.userId, ...entry })).filter(isVisible),
      nextCursor: getNextCursor(records, PAGE_SIZE),
    };
  },
});
