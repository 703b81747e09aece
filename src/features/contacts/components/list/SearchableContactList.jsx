import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useValueAfterPaint } from '../../../../components';
import { useContactRowProps } from '../../hooks/useContactRowProps';
import { useContactSearch } from '../../hooks/useContactSearch';
import ContactList from './ContactList';
import ContactListControls from './ContactListControls';
import { LatestSearchContext } from './searchContexts';
import SearchResults from './SearchResults';
import SelectAllToggle from './SelectAllToggle';

/**
 * Holds the search text, so that a keystroke doesn't render the screen around the list. The results
 * cover the contact list, which stays mounted and keeps its scroll position.
 */
export default function SearchableContactList({
  list,
  selection,
  switcher,
  isSearchOpen,
  onSearchOpenChange,
  onAdd,
}) {
  const [inputText, setInputText] = useState('');
  const search = useContactSearch(list, isSearchOpen ? inputText.trim() : null);
  const deferredSearch = useValueAfterPaint(search);
  const rowProps = useContactRowProps(list, selection);

  const listedContacts = isSearchOpen ? search.matches : list.filteredContacts;
  const header = selection.isSelecting ? (
    <SelectAllToggle contacts={listedContacts} selection={selection} />
  ) : (
    switcher
  );
  return (
    <>
      <ContactListControls
        list={list}
        header={header}
        isSearchOpen={isSearchOpen}
        hasText={Boolean(deferredSearch.text)}
        onOpenChange={onSearchOpenChange}
        onChangeText={setInputText}
      />
      <View style={styles.lists}>
        <ContactList list={list} isHidden={isSearchOpen} rowProps={rowProps} onAdd={onAdd} />
        {isSearchOpen && (
          <LatestSearchContext value={search}>
            <SearchResults
              list={list}
              deferredSearch={deferredSearch}
              rowProps={rowProps}
              onAdd={onAdd}
            />
          </LatestSearchContext>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lists: { flex: 1 },
});
