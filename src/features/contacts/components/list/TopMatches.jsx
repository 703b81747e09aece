import { createContext, useContext } from 'react';
import SearchResultRow from './SearchResultRow';

/** The number of rows that fit between the filter bar and the keyboard. */
export const TOP_MATCH_COUNT = 5;

/** The latest keystroke's search. As context, it updates `TopMatches` without rendering the list. */
export const LatestSearchContext = createContext(null);

export default function TopMatches({ rowProps }) {
  const { terms, matches } = useContext(LatestSearchContext);
  // Keyed by index, because updating a row costs less than mounting one.
  return matches
    .slice(0, TOP_MATCH_COUNT)
    .map((contact, index) => (
      <SearchResultRow key={index} item={contact} terms={terms} {...rowProps} />
    ));
}
