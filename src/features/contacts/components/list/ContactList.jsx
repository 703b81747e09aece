import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GroupLabel, QueryList, Text } from '../../../../components';
import ContactRow from './ContactRow';
import { SearchTermsContext } from './ContactRowText';
import JumpIndex from './JumpIndex';

const MIN_JUMP_TARGET_COUNT = 6;
const FIRST_PAGE_SIZE = 20;
const DRAW_DISTANCE = 250;
// Pooled rows are off screen, yet render again whenever the items change.
const RECYCLE_POOL_SIZE = 1;

const getItemType = (item) => (item.isHeader ? 'header' : 'contact');

/** Renders the sections of `list`, or the matches of `search`. A new `contentKey` scrolls to the top. */
export default function ContactList({ list, search, selection, contentKey, empty }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [scrolledKey, setScrolledKey] = useState(null);
  const { query, jumpTargets, sortOrder, today } = list;

  // Each keystroke replaces the results, so only those on screen are drawn until the user scrolls.
  const isTyping = search !== null && scrolledKey !== contentKey;
  const allItems = search?.matches ?? list.items;
  const items = isTyping ? allItems.slice(0, FIRST_PAGE_SIZE) : allItems;
  const hasMore = items.length < allItems.length;
  const loadMore = () => setScrolledKey(contentKey);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [contentKey]);

  const handleOpen = useCallback(
    (contactId) => navigation.navigate('Contact', { contactId }),
    [navigation],
  );

  const handleJump = (index) => listRef.current.scrollToIndex({ index, animated: false });

  function handleScrollBeginDrag() {
    Keyboard.dismiss();
    loadMore();
  }

  const footer = items.length > 0 && (
    <Text variant="secondary" align="center">
      {search
        ? countOf(allItems.length, 'result')
        : countOf(list.filteredContacts.length, 'contact')}
    </Text>
  );
  return (
    <View style={styles.container}>
      <SearchTermsContext value={search?.terms}>
        <QueryList
          ref={listRef}
          query={{ ...query, data: query.data && items, hasMore, loadMore }}
          row={ListItem}
          rowProps={{
            selection,
            isSearchResult: search !== null,
            sortOrder,
            today,
            onOpen: handleOpen,
          }}
          getItemType={getItemType}
          drawDistance={isTyping ? 0 : DRAW_DISTANCE}
          maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
          onScrollBeginDrag={handleScrollBeginDrag}
          empty={empty}
          footer={footer}
        />
      </SearchTermsContext>
      {!search && jumpTargets.length >= MIN_JUMP_TARGET_COUNT && (
        <JumpIndex targets={jumpTargets} onJump={handleJump} />
      )}
    </View>
  );
}

function ListItem({ item, index, selection, ...rowProps }) {
  if (item.isHeader) return <GroupLabel numberOfLines={1}>{item.title}</GroupLabel>;
  return (
    <ContactRow
      contact={item}
      isSelected={selection.selectedIds?.has(item.id)}
      onToggle={selection.toggleId}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
