import { StyleSheet, View } from 'react-native';
import { useValueAfterPaint } from '../../../../components';
import { useContactRowProps } from '../../hooks/useContactRowProps';
import ContactList from './ContactList';
import { LatestSearchContext } from './searchContexts';
import SearchResults from './SearchResults';

/**
 * The contact list, and the search results that cover it. The results mount when the input is
 * focused and the list stays mounted, so neither the first keystroke nor clearing mounts a list.
 */
export default function ContactListLayers({ list, search, selection, isInputFocused, onAdd }) {
  const rowProps = useContactRowProps(list, selection);
  const deferredSearch = useValueAfterPaint(search);
  const isSearching = search.text !== '';
  const isListCovered = isSearching && deferredSearch.text !== '';

  return (
    <View style={styles.container}>
      <ContactList list={list} isHidden={isListCovered} rowProps={rowProps} onAdd={onAdd} />
      {(isInputFocused || isSearching) && (
        <LatestSearchContext value={search}>
          <SearchResults
            list={list}
            deferredSearch={deferredSearch}
            isHidden={!isSearching}
            rowProps={rowProps}
            onAdd={onAdd}
          />
        </LatestSearchContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
