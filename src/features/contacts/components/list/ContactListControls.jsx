import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Gutter } from '../../../../components';
import { space } from '../../../../theme';
import ContactSearchField from './ContactSearchField';
import FilterBar from './FilterBar';

/** Shows `header`, the search field and the filters. Other props go to `ContactSearchField`. */
function ContactListControls({ list, header, isSearchOpen, ...searchFieldProps }) {
  const { allContacts, filters, updateFilters, today } = list;
  return (
    <Gutter style={styles.controls}>
      {header}
      {(allContacts.length > 0 || isSearchOpen) && (
        <>
          <ContactSearchField isOpen={isSearchOpen} {...searchFieldProps} />
          <FilterBar
            contacts={allContacts}
            filters={filters}
            today={today}
            onChange={updateFilters}
          />
        </>
      )}
    </Gutter>
  );
}

export default memo(ContactListControls);

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingVertical: space.xs },
});
