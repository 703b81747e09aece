import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { EndClearanceContext } from './Fab';
import Gutter, { useFullBleed } from './Gutter';
import QueryFallback from './QueryFallback';
import Spinner from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';
import { useQueryState } from './useQueryState';

const NO_ITEMS = [];
// FlashList would otherwise hold the old first row in place and leave a new one out of sight above it.
const SHOW_NEW_ROWS = { disabled: true };

const keyById = (item) => item.id;

/** Other props go to the FlashList. */
export default function QueryList({
  query,
  row: ItemRow,
  rowProps,
  header,
  footer,
  empty,
  skeleton,
  padded = false,
  ...props
}) {
  const state = useQueryState(query);
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useContext(EndClearanceContext);
  const { marginHorizontal } = useFullBleed();
  const canLoadMore = query.hasMore && !query.isLoadingMore;
  const hasTopMargin = state !== 'skeleton' && !header && empty !== null;

  function renderItem({ item, index }) {
    const row = <ItemRow item={item} index={index} {...rowProps} />;
    return padded ? <Gutter style={styles.spaced}>{row}</Gutter> : row;
  }

  return (
    <Gutter padded={false} style={[styles.list, { marginHorizontal }]}>
      <FlashList
        data={state === 'ready' ? query.data : NO_ITEMS}
        keyExtractor={keyById}
        renderItem={renderItem}
        ListHeaderComponent={header ? <Gutter style={styles.edge}>{header}</Gutter> : null}
        ListEmptyComponent={
          <View style={hasTopMargin && styles.message}>
            <QueryFallback state={state} query={query} empty={empty} skeleton={skeleton} />
          </View>
        }
        ListFooterComponent={
          <Gutter style={[styles.edge, { paddingBottom }]}>
            {query.isLoadingMore && <Spinner label="Loading more" />}
            {footer}
          </Gutter>
        }
        onEndReached={canLoadMore ? () => query.loadMore() : undefined}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...props}
      />
    </Gutter>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  spaced: { paddingVertical: 6 },
  edge: { gap: space.md, paddingVertical: space.sm },
  message: { paddingTop: 56 },
});
