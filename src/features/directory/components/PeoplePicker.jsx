import { roleLine } from '@lapel/functions/shared/profile';
import { formatPeopleCount } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Carousel,
  Chip,
  Gutter,
  QueryList,
  Row,
  SearchBar,
  SelectionMark,
  toast,
} from '../../../components';
import { useUid } from '../../../data';
import { space } from '../../../theme';
import { useActiveOrg } from '../../organizations';
import { useDirectory } from '../hooks/useDirectory';
import { NO_MATCHES, NO_MEMBERS } from '../services/emptyStates';
import DirectoryLocked from './DirectoryLocked';

/**
 * A searchable list of directory members that fills an unpadded, non-scrolling `Screen`. A person
 * is `{ id, name, photoUrl }`. Pass `onPick(person)` for a single choice, or `value` and
 * `onChange(people)` for up to `max`. The signed-in user and `excludedIds` are omitted.
 */
export default function PeoplePicker({
  value,
  onChange,
  onPick,
  excludedIds = [],
  max = Infinity,
  header,
}) {
  const uid = useUid();
  const { inStanding } = useActiveOrg();
  const [searchText, setSearchText] = useState('');
  const directory = useDirectory({ searchText, excludedIds: [uid, ...excludedIds] });

  function togglePerson(person) {
    const otherPeople = value.filter(({ id }) => id !== person.id);
    if (otherPeople.length < value.length) onChange(otherPeople);
    else if (value.length < max) onChange([...value, person]);
    else toast.show(`You can choose up to ${formatPeopleCount(max)}.`);
  }

  if (!inStanding) return <DirectoryLocked />;
  return (
    <>
      <Gutter style={styles.top}>
        <SearchBar value={searchText} onChange={setSearchText} placeholder="Search members" />
        {value?.length > 0 && <SelectedPeople people={value} onRemove={togglePerson} />}
      </Gutter>
      <QueryList
        // A new key resets the scroll offset.
        key={directory.isSearching ? 'search' : 'list'}
        query={directory}
        row={PersonOption}
        rowProps={{ selectedPeople: value, onPress: onPick ?? togglePerson }}
        header={!directory.isSearching && header}
        empty={directory.isSearching ? NO_MATCHES : NO_MEMBERS}
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

function SelectedPeople({ people, onRemove }) {
  return (
    <Carousel gap={space.sm}>
      {people.map((person) => (
        <Chip
          key={person.id}
          label={person.name}
          aria-label={`Remove ${person.name}`}
          trailingIcon="close"
          onPress={() => onRemove(person)}
        />
      ))}
    </Carousel>
  );
}

function PersonOption({ item: entry, selectedPeople, onPress }) {
  const { id, name, photoUrl } = entry;
  const isSelected = selectedPeople?.some((person) => person.id === id);
  return (
    <Row
      role={selectedPeople ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      leading={<Avatar id={id} name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={roleLine(entry)}
      trailing={selectedPeople && <SelectionMark isSelected={isSelected} />}
      onPress={() => onPress({ id, name, photoUrl })}
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingVertical: space.xs },
});
