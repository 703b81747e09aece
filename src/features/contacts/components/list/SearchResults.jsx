import { memo, useState } from 'react';
import { useStableCallback } from '../../../../components';
import ListLayer from './ListLayer';
import { DeferredSearchContext } from './searchContexts';
import SearchResultList from './SearchResultList';

/** Shows one screenful of results while the search is typed, and all of them once it is scrolled. */
function SearchResults({ list, deferredSearch, rowProps, onAdd }) {
  const { filters } = list;
  const { text, matches } = deferredSearch;
  const [scrolledQuery, setScrolledQuery] = useState(null);
  const isScrolled = scrolledQuery?.text === text && scrolledQuery.filters === filters;

  const handleScroll = useStableCallback(({ nativeEvent }) => {
    if (!isScrolled && nativeEvent.contentOffset.y > 0) setScrolledQuery({ text, filters });
  });

  return (
    <ListLayer>
      <DeferredSearchContext value={deferredSearch}>
        <SearchResultList
          list={list}
          scrolledSearch={isScrolled ? deferredSearch : null}
          unmatchedText={matches.length === 0 ? text : null}
          rowProps={rowProps}
          onScroll={handleScroll}
          onAdd={onAdd}
        />
      </DeferredSearchContext>
    </ListLayer>
  );
}

export default memo(SearchResults);
