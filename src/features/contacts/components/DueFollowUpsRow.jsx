import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Icon, IconTile, Row } from '../../../components';
import { useOpenContactList } from '../hooks/useContactFilters';
import { useDueFollowUps } from '../hooks/useDueFollowUps';

const MAX_NAME_COUNT = 4;

/** Renders nothing while no follow-up is due. */
export default function DueFollowUpsRow() {
  const navigation = useNavigation();
  const openContactList = useOpenContactList();
  const dueContacts = useDueFollowUps().data ?? [];
  if (dueContacts.length === 0) return null;

  function handlePress() {
    if (dueContacts.length > 1) openContactList({ filter: 'due' });
    else navigation.navigate('Contact', { contactId: dueContacts[0].id });
  }

  const names = dueContacts.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  return (
    <Row
      leading={<IconTile icon="alarm-outline" size={47} />}
      title={`${countOf(dueContacts.length, 'follow-up')} due`}
      subtitle={names.join(', ')}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={handlePress}
    />
  );
}
