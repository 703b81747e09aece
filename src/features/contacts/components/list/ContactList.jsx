import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GroupLabel, QueryList, Text } from '../../../../components';
import ContactRow from './ContactRow';
import JumpIndex from './JumpIndex';

const MIN_JUMP_TARGET_COUNT = 6;

const getItemType = (item) => (item.isHeader ? 'header' : 'contact');

/** Renders the result of `useContactList`, and scrolls to the top when `scrollKey` changes. */
export default function ContactList({ list, scrollKey, empty, ...rowProps }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { query, items, visibleContacts, jumpTargets, searchTerms } = list;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [scrollKey]);

  const handleOpen = useCallback(
    (contactId) => navigation.navigate('Contact', { contactId }),
    [navigation],
  );

  const handleJump = (index) => listRef.current.scrollToIndex({ index, animated: false });

  const footer = visibleContacts.length > 0 && (
    <Text variant="secondary" align="center">
      {countOf(visibleContacts.length, searchTerms ? 'result' : 'contact')}
    </Text>
  );
  return (
    <View style={styles.container}>
      <QueryList
        ref={listRef}
        query={{ ...query, data: query.data && items }}
        row={ListItem}
        rowProps={{ ...rowProps, searchTerms, onOpen: handleOpen }}
        getItemType={getItemType}
        onScrollBeginDrag={Keyboard.dismiss}
        empty={empty}
        footer={footer}
      />
      {jumpTargets.length >= MIN_JUMP_TARGET_COUNT && (
        <JumpIndex targets={jumpTargets} onJump={handleJump} />
      )}
    </View>
  );
}

function ListItem({ item, index, selectedIds, ...rowProps }) {
  if (item.isHeader) return <GroupLabel numberOfLines={1}>{item.title}</GroupLabel>;
  return <ContactRow contact={item} isSelected={selectedIds?.has(item.id)} {...rowProps} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
