import { countOf } from '@lapel/functions/shared/text';
import { memo, useEffect, useRef } from 'react';
import { QueryList, Text } from '../../../../components';
import EmptyContactList from './EmptyContactList';
import SearchResultRow from './SearchResultRow';
import TopMatches, { TOP_MATCH_COUNT } from './TopMatches';

// Each keystroke renders every mounted row, so only about two are kept beyond the viewport.
const DRAW_DISTANCE = 120;
const RECYCLE_POOL_SIZE = 1;

const getIndexKey = (_contact, index) => String(index);

/** Lists the matches of `search` that follow `TopMatches`. `search` is null before a keystroke. */
function SearchResultList({ list, search, rowProps, onAdd }) {
  const listRef = useRef(null);
  const { text, terms, matches = [] } = search ?? {};

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [text, list.filters]);

  const isEmpty = search !== null && matches.length === 0;
  const footer = matches.length > 0 && (
    <Text variant="secondary" align="center">
      {countOf(matches.length, 'result')}
    </Text>
  );
  return (
    <QueryList
      ref={listRef}
      query={{ data: matches.slice(TOP_MATCH_COUNT) }}
      row={SearchResultRow}
      rowProps={{ ...rowProps, terms }}
      keyExtractor={getIndexKey}
      ListHeaderComponent={<TopMatches rowProps={rowProps} />}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      keyboardDismissMode="on-drag"
      empty={isEmpty ? <EmptyContactList list={list} searchText={text} onAdd={onAdd} /> : null}
      footer={footer}
    />
  );
}

export default memo(SearchResultList);
