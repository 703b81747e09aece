import { countOf } from '@lapel/functions/shared/text';
import { memo, useContext, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../../../components';
import ContactQueryList from './ContactQueryList';
import EmptyContactList from './EmptyContactList';
import FirstResultPage from './FirstResultPage';
import { DeferredSearchContext } from './searchContexts';
import { ROW_HEIGHT } from './SearchResultFrame';
import SearchResultRow from './SearchResultRow';

// A minimum, like `ROW_HEIGHT`, so that the first page always overflows the list and can be scrolled.
const CONTROLS_HEIGHT = 200;

const getPageSize = (windowHeight) =>
  Math.max(1, Math.ceil((windowHeight - CONTROLS_HEIGHT) / ROW_HEIGHT));

const getIndexKey = (_contact, index) => String(index);

/**
 * The first page of results is the list's header. The list's items are the remaining matches of
 * `scrolledSearch`, which is null until the results are scrolled.
 */
function SearchResultList({ list, scrolledSearch, unmatchedText, rowProps, onScroll, onAdd }) {
  const listRef = useRef(null);
  const pageSize = getPageSize(useWindowDimensions().height);
  const { terms, matches = [] } = scrolledSearch ?? {};
  const isScrolled = scrolledSearch !== null;

  useEffect(() => {
    if (!isScrolled) listRef.current.scrollToTop({ animated: false });
  }, [isScrolled]);

  return (
    <ContactQueryList
      ref={listRef}
      query={{ data: matches.slice(pageSize) }}
      row={SearchResultRow}
      rowProps={{ ...rowProps, terms }}
      keyExtractor={getIndexKey}
      ListHeaderComponent={<FirstResultPage pageSize={pageSize} rowProps={rowProps} />}
      onScroll={onScroll}
      empty={
        unmatchedText === null ? null : (
          <EmptyContactList list={list} searchText={unmatchedText} onAdd={onAdd} />
        )
      }
      footer={<ResultCount />}
    />
  );
}

export default memo(SearchResultList);

function ResultCount() {
  const { matches } = useContext(DeferredSearchContext);
  if (matches.length === 0) return null;
  return (
    <Text variant="secondary" align="center">
      {countOf(matches.length, 'result')}
    </Text>
  );
}
