import { EmptyState } from '../../../../components';
import { hasActiveFilters, NO_FILTERS } from '../../services/contactFilters';

export default function EmptyContactList({ list, searchText, onAdd }) {
  if (list.allContacts.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No contacts yet"
        hint="Keep the people you meet here, with notes and follow-ups that only you see."
        action={{ title: 'Add a contact', icon: 'person-add-outline', onPress: onAdd }}
      />
    );
  }
  if (hasActiveFilters(list.filters)) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No one matches these filters"
        hint={searchText ? `Clear them to search everyone for "${searchText}".` : undefined}
        action={{ title: 'Clear filters', onPress: () => list.updateFilters(NO_FILTERS) }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={`No one matches "${searchText}"`}
      hint="Try a name, company, tag, event, email, number or a word from a note."
    />
  );
}
