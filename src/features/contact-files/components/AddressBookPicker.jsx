import { countOf } from '@lapel/functions/shared/text';
import {
  Avatar,
  Button,
  Pill,
  QueryList,
  Row,
  Screen,
  SearchBar,
  Section,
} from '../../../components';
import { useEntrySelection } from '../hooks/useEntrySelection';
import { useImportPlan } from '../hooks/useImportPlan';
import { formatContactSummary } from '../services/contactLabels';
import SelectableRow from './SelectableRow';
import TaskProgress from './TaskProgress';

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  hint: 'Try another name or company.',
};
const NO_CONTACTS = {
  icon: 'people-outline',
  title: 'No contacts to show',
  hint: 'This phone has none, or Lapel was given access to none of them.',
};

const getIndexKey = (_entry, index) => String(index);

function EntryRow({ item, selection }) {
  const { record, status, contact } = item;
  const row = {
    leading: <Avatar id={contact.id} name={record.name} photoUrl={contact.photoUrl} />,
    title: record.name,
    subtitle:
      status === 'updated' ? 'Adds details to a saved contact' : formatContactSummary(record),
  };
  if (status === 'unchanged')
    return <Row {...row} trailing={<Pill label="Saved" tone="neutral" />} />;
  return (
    <SelectableRow
      {...row}
      role="checkbox"
      isSelected={selection.isSelected(item)}
      onPress={() => selection.toggleEntry(item)}
    />
  );
}

export default function AddressBookPicker({ title, records, onImport }) {
  const plan = useImportPlan(records);
  const selection = useEntrySelection(plan.data);
  const { searchText, visibleEntries, selectedEntries } = selection;

  if (!plan.data && plan.isLoading) {
    return (
      <Screen title={title}>
        <TaskProgress title="Comparing with your contacts" value={plan.progress} />
      </Screen>
    );
  }

  const toggleAll = {
    title: selection.areAllSelected ? 'Select none' : 'Select all',
    onPress: selection.toggleAll,
  };
  const header = visibleEntries.length > 0 && (
    <Section
      title={countOf(visibleEntries.length, 'contact')}
      action={selection.canSelect && toggleAll}
    />
  );
  const addButton = (
    <Button
      title={
        selectedEntries.length > 0
          ? `Add ${countOf(selectedEntries.length, 'contact')}`
          : 'Choose who to add'
      }
      disabled={selectedEntries.length === 0}
      busy={plan.isLoading}
      onPress={() => onImport(selectedEntries)}
    />
  );

  return (
    <Screen
      title={title}
      top={
        <SearchBar
          value={searchText}
          onChange={selection.setSearchText}
          placeholder="Search your phone's contacts"
        />
      }
      footer={addButton}
    >
      <QueryList
        query={{ ...plan, data: plan.data && visibleEntries }}
        row={EntryRow}
        rowProps={{ selection }}
        keyExtractor={getIndexKey}
        header={header}
        empty={searchText ? NO_MATCHES : NO_CONTACTS}
      />
    </Screen>
  );
}
