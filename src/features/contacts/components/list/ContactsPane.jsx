import { useState } from 'react';
import { Button, Screen, SearchBar } from '../../../../components';
import { useDraft } from '../../../../data';
import { useContactFilters } from '../../hooks/useContactFilters';
import { useContactList } from '../../hooks/useContactList';
import { useListMenus } from '../../hooks/useListMenus';
import { useSelection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import { hasActiveFilters, NO_FILTERS } from '../../services/contactFilters';
import BulkActions from './BulkActions';
import ContactList from './ContactList';
import EmptyContactList from './EmptyContactList';
import FilterBar from './FilterBar';

/** The My contacts pane of the Community tab. `switcher` is the tab's segments element. */
export default function ContactsPane({ switcher }) {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useDraft('contacts-sort-order', 'name');
  const [filters, updateFilters] = useContactFilters();
  const list = useContactList({ filters, sortOrder, searchText, today });
  const { selectedIds, isSelecting, toggleId, selectIds, endSelection } = useSelection();
  const menus = useListMenus({
    sortOrder,
    onSortOrderChange: setSortOrder,
    onStartSelection: () => selectIds([]),
  });
  const hasContacts = list.allContacts.length > 0;

  function getSelectionScreenProps() {
    const selectedContacts = list.allContacts.filter(({ id }) => selectedIds.has(id));
    const visibleIds = list.visibleContacts.map(({ id }) => id);
    const toggleAllProps = visibleIds.every((id) => selectedIds.has(id))
      ? { title: 'Select none', onPress: () => selectIds([]) }
      : { title: 'Select all', onPress: () => selectIds([...selectedIds, ...visibleIds]) };
    return {
      title: `${selectedContacts.length.toLocaleString()} selected`,
      onBack: endSelection,
      actions: <Button kind="plain" size="small" {...toggleAllProps} />,
      footer: <BulkActions contacts={selectedContacts} onDone={endSelection} />,
    };
  }

  const defaultScreenProps = {
    title: 'Community',
    actions: hasContacts && [
      { icon: 'swap-vertical', label: 'Sort contacts', onPress: menus.openSortMenu },
      { icon: 'ellipsis-vertical', label: 'More options', onPress: menus.openMoreMenu },
    ],
    fab: hasContacts && { icon: 'person-add', label: 'Add a contact', onPress: menus.openAddMenu },
  };

  const searchControls = hasContacts && (
    <>
      <SearchBar
        value={searchText}
        onChange={setSearchText}
        placeholder="Search names, companies and notes"
      />
      <FilterBar
        contacts={list.allContacts}
        filters={filters}
        today={today}
        onChange={updateFilters}
      />
    </>
  );

  return (
    <Screen
      {...(isSelecting ? getSelectionScreenProps() : defaultScreenProps)}
      offlineNote="Your contacts still work."
      top={
        <>
          {switcher}
          {searchControls}
        </>
      }
    >
      <ContactList
        list={list}
        sortOrder={sortOrder}
        today={today}
        scrollKey={JSON.stringify([searchText, sortOrder, filters])}
        selectedIds={selectedIds}
        onToggle={toggleId}
        empty={
          <EmptyContactList
            hasContacts={hasContacts}
            isFiltered={hasActiveFilters(filters)}
            searchText={searchText.trim()}
            onAdd={menus.openAddMenu}
            onClearFilters={() => updateFilters(NO_FILTERS)}
          />
        }
      />
    </Screen>
  );
}
