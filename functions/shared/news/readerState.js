import { DAY } from '../dates.js';

export const MAX_READ_IDS = 500;
export const MAX_SAVED_POSTS = 200;

const UNREAD_WINDOW_MS = 90 * DAY;

/**
 * `readCursors` holds the `publishedAt` of each "Mark all read", as text. It is a list so that a
 * delayed write from another device cannot move the cursor backwards.
 */
export const EMPTY_READER_STATE = { readIds: [], readCursors: [], savedIds: [] };

/** Posts published at or before the returned instant are never unread. */
export const getUnreadCutoff = (readerState, now) =>
  Math.max(now - UNREAD_WINDOW_MS, ...readerState.readCursors.map(Number));

export const isPostUnread = (post, readerState, now) =>
  post.publishedAt > getUnreadCutoff(readerState, now) && !readerState.readIds.includes(post.id);
