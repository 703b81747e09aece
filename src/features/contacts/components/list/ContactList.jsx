import { countOf } from '@lapel/functions/shared/text';
import { memo, useEffect, useRef } from 'react';
import { GroupLabel, Text } from '../../../../components';
import ContactQueryList from './ContactQueryList';
import ContactRow from './ContactRow';
import EmptyContactList from './EmptyContactList';
import JumpIndex from './JumpIndex';
import ListLayer from './ListLayer';

const MIN_JUMP_TARGET_COUNT = 6;

const getItemType = (item) => (item.isHeader ? 'header' : 'contact');

function ContactList({ isHidden, ...props }) {
  return (
    <ListLayer isHidden={isHidden}>
      <ListContent {...props} />
    </ListLayer>
  );
}

export default memo(ContactList);

// Memoized on its own, so that hiding the list doesn't render its rows.
const ListContent = memo(function ListContent({ list, rowProps, onAdd }) {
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
      <ContactQueryList
        ref={listRef}
        query={{ ...query, data: query.data && items }}
        row={ListItem}
        rowProps={rowProps}
        getItemType={getItemType}
        empty={<EmptyContactList list={list} onAdd={onAdd} />}
        footer={footer}
      />
      {jumpTargets.length >= MIN_JUMP_TARGET_COUNT && (
        <JumpIndex targets={jumpTargets} onJump={handleJump} />
      )}
    </>
  );
});

function ListItem({ item, index, selectedIds, ...rowProps }) {
  if (item.isHeader) return <GroupLabel numberOfLines={1}>{item.title}</GroupLabel>;
  return <ContactRow contact={item} isSelected={selectedIds?.has(item.id)} {...rowProps} />;
}
