import { formatCount } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { Screen, useStableCallback } from '../../../../components';
import { useContactList } from '../../hooks/useContactList';
import { useListMenus } from '../../hooks/useListMenus';
import { useSelection } from '../../hooks/useSelection';
import BulkActions from './BulkActions';
import SearchableContactList from './SearchableContactList';

/** The My contacts pane of the Community tab. `switcher` is the tab's segments element. */
export default function ContactsPane({ switcher }) {
  const list = useContactList();
  const selection = useSelection();
  const [isSearchOpen, setSearchOpen] = useState(false);
  const menus = useListMenus({
    sortOrder: list.sortOrder,
    onSortOrderChange: list.setSortOrder,
    onStartSelection: () => selection.selectIds([]),
  });
  const handleAdd = useStableCallback(menus.openAddMenu);

  function getScreenProps() {
    if (selection.isSelecting) {
      const selectedContacts = list.allContacts.filter(({ id }) => selection.selectedIds.has(id));
      return {
        title: `${formatCount(selectedContacts.length)} selected`,
        onBack: selection.endSelection,
        footer: <BulkActions contacts={selectedContacts} onDone={selection.endSelection} />,
      };
    }
    if (list.allContacts.length === 0) return { title: 'Community' };
    return {
      title: 'Community',
      actions: [
        { icon: 'swap-vertical', label: 'Sort contacts', onPress: menus.openSortMenu },
        { icon: 'ellipsis-vertical', label: 'More options', onPress: menus.openMoreMenu },
      ],
      // Above the keyboard, the button would cover one of the few visible results.
      fab: { icon: 'person-add', label: 'Add a contact', hidden: isSearchOpen, onPress: handleAdd },
    };
  }

  return (
    <Screen {...getScreenProps()} offlineNote="Your contacts still work.">
      <SearchableContactList
        list={list}
        selection={selection}
        switcher={switcher}
        isSearchOpen={isSearchOpen}
        onSearchOpenChange={setSearchOpen}
        onAdd={handleAdd}
      />
    </Screen>
  );
}
