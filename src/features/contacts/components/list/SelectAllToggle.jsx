import { formatCount } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { SelectionMark, Text, Touchable } from '../../../../components';
import { space } from '../../../../theme';

/** Adds the listed `contacts` to the selection, or empties it when they are all selected. */
export default function SelectAllToggle({ contacts, selection: { selectedIds, selectIds } }) {
  const contactIds = contacts.map(({ id }) => id);
  const isSelected = contactIds.length > 0 && contactIds.every((id) => selectedIds.has(id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={contactIds.length === 0}
      onPress={() => selectIds(isSelected ? [] : [...selectedIds, ...contactIds])}
      style={styles.toggle}
    >
      <SelectionMark isSelected={isSelected} />
      <Text weight="medium">{`Select all ${formatCount(contactIds.length)}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: space.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
