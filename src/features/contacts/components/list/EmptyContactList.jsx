import { EmptyState } from '../../../../components';

export default function EmptyContactList({
  hasContacts,
  isFiltered,
  searchText,
  onAdd,
  onClearFilters,
}) {
  if (!hasContacts) {
    return (
      <EmptyState
        icon="people-outline"
        title="No contacts yet"
        hint="Keep the people you meet here, with notes and follow-ups that only you see."
        action={{ title: 'Add a contact', icon: 'person-add-outline', onPress: onAdd }}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No one matches these filters"
        hint={searchText ? `Clear them to search everyone for "${searchText}".` : undefined}
        action={{ title: 'Clear filters', onPress: onClearFilters }}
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
