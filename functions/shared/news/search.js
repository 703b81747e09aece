import { fold, words } from '../text.js';
import { extractPlainText } from './markdown.js';
import { truncateText } from './post.js';

const SNIPPET_LEADING_WORDS = 5;
const MAX_SNIPPET_LENGTH = 160;

function buildSnippet(post, searchText) {
  const searchWords = words(searchText);
  const isMatch = (word) => searchWords.some((searchWord) => word.startsWith(searchWord));
  const bodyWords = extractPlainText(post.body).split(' ');
  const matchIndex = bodyWords.findIndex((bodyWord) => words(bodyWord).some(isMatch));
  if (matchIndex <= SNIPPET_LEADING_WORDS) return post.excerpt;
  const snippet = bodyWords.slice(matchIndex - SNIPPET_LEADING_WORDS).join(' ');
  return `…${truncateText(snippet, MAX_SNIPPET_LENGTH)}`;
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
