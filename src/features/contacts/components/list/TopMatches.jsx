import { createContext, useContext } from 'react';
import { SearchTermsContext } from './ContactRowText';

/** The number of rows that fit between the filter bar and the keyboard. */
export const TOP_MATCH_COUNT = 5;

/** The latest keystroke's search. As context, it updates `TopMatches` without rendering the list. */
export const LatestSearchContext = createContext(null);

export default function TopMatches({ row: ItemRow, rowProps }) {
  const search = useContext(LatestSearchContext);
  if (!search) return null;

  // Keyed by index, because updating a row costs less than mounting one.
  return (
    <SearchTermsContext value={search.terms}>
      {search.matches.slice(0, TOP_MATCH_COUNT).map((contact, index) => (
        <ItemRow key={index} item={contact} {...rowProps} isSearchResult />
      ))}
    </SearchTermsContext>
  );
}
