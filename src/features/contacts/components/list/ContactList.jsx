import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupLabel, QueryList, Text } from '../../../../components';
import { hasActiveFilters, NO_FILTERS } from '../../services/contactFilters';
import ContactRow from './ContactRow';
import { SearchTermsContext } from './ContactRowText';
import EmptyContactList from './EmptyContactList';
import JumpIndex from './JumpIndex';
import TopMatches, { TOP_MATCH_COUNT } from './TopMatches';

const MIN_JUMP_TARGET_COUNT = 6;
// Pooled rows are off screen, yet render again whenever the items change.
const RECYCLE_POOL_SIZE = 1;

const getItemType = (item) => (item.isHeader ? 'header' : 'contact');

/** Renders the sections of `list`, or the matches of `search` when it is not null. */
function ContactList({ list, search, selection, onAdd }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { query, filters, jumpTargets, sortOrder, today } = list;
  const items = search ? search.matches.slice(TOP_MATCH_COUNT) : list.items;
  const contactCount = (search?.matches ?? list.filteredContacts).length;

  const contentKey = JSON.stringify([search?.text, sortOrder, filters]);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [contentKey]);

  const handleOpen = useCallback(
    (contactId) => navigation.navigate('Contact', { contactId }),
    [navigation],
  );

  const handleJump = (index) => listRef.current.scrollToIndex({ index, animated: false });

  const isSearchResult = search !== null;
  const rowProps = { selection, isSearchResult, sortOrder, today, onOpen: handleOpen };
  const emptyState = (
    <EmptyContactList
      hasContacts={list.allContacts.length > 0}
      isFiltered={hasActiveFilters(filters)}
      searchText={search?.text}
      onAdd={onAdd}
      onClearFilters={() => list.updateFilters(NO_FILTERS)}
    />
  );
  const footer = contactCount > 0 && (
    <Text variant="secondary" align="center">
      {countOf(contactCount, search ? 'result' : 'contact')}
    </Text>
  );
  return (
    <View style={styles.container}>
      <SearchTermsContext value={search?.terms}>
        <QueryList
          ref={listRef}
          query={{ ...query, data: query.data && items }}
          row={ListItem}
          rowProps={rowProps}
          ListHeaderComponent={<TopMatches row={ListItem} rowProps={rowProps} />}
          getItemType={getItemType}
          maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
          keyboardDismissMode="on-drag"
          empty={contactCount === 0 ? emptyState : null}
          footer={footer}
        />
      </SearchTermsContext>
      {!search && jumpTargets.length >= MIN_JUMP_TARGET_COUNT && (
        <JumpIndex targets={jumpTargets} onJump={handleJump} />
      )}
    </View>
  );
}

export default memo(ContactList);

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
