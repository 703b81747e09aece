import { fold, words } from '../text.js';
import { extractPlainText, extractTextBlocks } from './markdown.js';
import { truncateAtWord } from './post.js';

const SNIPPET_LEADING_WORDS = 5;
const MAX_SNIPPET_LENGTH = 160;

/** True if a word of `searchText` starts a word of `text`, ignoring case and accents. */
export function hasSearchWord(text, searchText) {
  const searchWords = words(searchText);
  return words(text).some((word) => searchWords.some((searchWord) => word.startsWith(searchWord)));
}

function buildSnippet(post, searchText) {
  const block = extractTextBlocks(post.body).find(({ text }) => hasSearchWord(text, searchText));
  if (!block) return post.excerpt;

  const blockWords = block.text.split(' ');
  const matchIndex = blockWords.findIndex((word) => hasSearchWord(word, searchText));
  const startIndex = Math.max(0, matchIndex - SNIPPET_LEADING_WORDS);
  const snippet = truncateAtWord(blockWords.slice(startIndex).join(' '), MAX_SNIPPET_LENGTH);
  return startIndex > 0 ? `…${snippet}` : snippet;
}

/** Returns `post` without `body`, and with an `excerpt` around the first match. */
export function buildSearchResult(post, searchText) {
  const { body, ...summary } = post;
  return { ...summary, excerpt: buildSnippet(post, searchText) };
}

/** The offline search, over the `posts` that the device holds. */
export function searchLocalPosts(posts, searchText) {
  const searchWords = words(searchText);
  const matches = posts.filter((post) => {
    const postText = fold(`${post.title} ${extractPlainText(post.body)}`);
    return searchWords.every((searchWord) => postText.includes(searchWord));
  });
  return matches.map((post) => buildSearchResult(post, searchText));
}
