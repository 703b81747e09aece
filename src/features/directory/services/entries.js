import { matchesPrefixes, words } from '@lapel/functions/shared/text';

/** Whether every word of `searchText` starts a word of `entry`, as in the server's search. */
export function matchesSearchText({ name, company, jobTitle, interests }, searchText) {
  if (searchText === '') return true;
  const entryWords = words([name, company, jobTitle, ...interests].join(' '));
  return matchesPrefixes(entryWords, words(searchText));
}

const getInitial = ({ sortName }) => (/^[a-z]/.test(sortName) ? sortName[0].toUpperCase() : '#');

/** Sets `heading` on the first entry of each initial. `entries` must be in `sortName` order. */
export function addLetterHeadings(entries) {
  return entries.map((entry, index) => {
    const initial = getInitial(entry);
    const startsGroup = index === 0 || getInitial(entries[index - 1]) !== initial;
    return startsGroup ? { ...entry, heading: initial } : entry;
  });
}
