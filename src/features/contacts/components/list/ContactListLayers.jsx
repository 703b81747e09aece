import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../../../theme';
import { useContactRowProps } from '../../hooks/useContactRowProps';
import ContactList from './ContactList';
import SearchResultList from './SearchResultList';

/**
 * The contact list, and the search results that cover it. The results mount hidden when the input
 * is focused, so that the first keystroke only updates their rows.
 */
function ContactListLayers({ list, search, selection, isInputFocused, isSearching, onAdd }) {
  const styles = useStyles();
  const rowProps = useContactRowProps(list, selection);
  return (
    <View style={styles.container}>
      {!search && <ContactList list={list} rowProps={rowProps} onAdd={onAdd} />}
      {(isInputFocused || isSearching) && (
        <View style={isSearching ? styles.results : styles.hidden}>
          <SearchResultList list={list} search={search} rowProps={rowProps} onAdd={onAdd} />
        </View>
      )}
    </View>
  );
}

export default memo(ContactListLayers);

const useStyles = themedStyles((colors) => ({
  container: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  hidden: { display: 'none' },
}));
