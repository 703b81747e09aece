import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Icon, IconTile, Row } from '../../../components';
import { useDueFollowUps } from '../hooks/useDueFollowUps';

const NAMES_SHOWN = 4;
const DUE_LIST = { screen: 'Community', params: { pane: 'contacts', filter: 'due' } };

/** Draws nothing while no follow-up is due. */
export default function DueFollowUpsRow() {
  const navigation = useNavigation();
  const due = useDueFollowUps().data ?? [];
  if (due.length === 0) return null;

  const names = due.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const open = () =>
    due.length === 1
      ? navigation.navigate('Contact', { contactId: due[0].id })
      : navigation.navigate('Tabs', DUE_LIST, { pop: true });
  return (
    <Row
      leading={<IconTile icon="alarm-outline" size={47} />}
      title={`${countOf(due.length, 'follow-up')} due`}
      subtitle={names.join(', ')}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={open}
    />
  );
}
