import { countOf } from '@lapel/functions/shared/text';
import { memo, useEffect, useRef } from 'react';
import { GroupLabel, QueryList, Text } from '../../../../components';
import ContactRow from './ContactRow';
import EmptyContactList from './EmptyContactList';
import JumpIndex from './JumpIndex';

const MIN_JUMP_TARGET_COUNT = 6;
// Pooled rows are off screen, yet render again whenever the items change.
const RECYCLE_POOL_SIZE = 1;

const getItemType = (item) => (item.isHeader ? 'header' : 'contact');

function ContactList({ list, rowProps, onAdd }) {
  const listRef = useRef(null);
  const { query, items, filteredContacts, filters, jumpTargets, sortOrder } = list;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [sortOrder, filters]);

  const handleJump = (index) => listRef.current.scrollToIndex({ index, animated: false });

  const footer = filteredContacts.length > 0 && (
    <Text variant="secondary" align="center">
      {countOf(filteredContacts.length, 'contact')}
    </Text>
  );
  return (
    <>
      <QueryList
        ref={listRef}
        query={{ ...query, data: query.data && items }}
        row={ListItem}
        rowProps={rowProps}
        getItemType={getItemType}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        keyboardDismissMode="on-drag"
        empty={<EmptyContactList list={list} onAdd={onAdd} />}
        footer={footer}
      />
      {jumpTargets.length >= MIN_JUMP_TARGET_COUNT && (
        <JumpIndex targets={jumpTargets} onJump={handleJump} />
      )}
    </>
  );
}

export default memo(ContactList);

function ListItem({ item, index, selectedIds, ...rowProps }) {
  if (item.isHeader) return <GroupLabel numberOfLines={1}>{item.title}</GroupLabel>;
  return <ContactRow contact={item} isSelected={selectedIds?.has(item.id)} {...rowProps} />;
}
