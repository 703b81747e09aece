import { formatDateTime } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { IconTile, Row, Text } from '../../../components';
import { describeLogEntry } from '../services/labels';

export default function LogEntryRow({ item: entry, showsMember }) {
  const navigation = useNavigation();
  const { icon, tone, text } = describeLogEntry(entry);
  const time = formatDateTime(entry.createdAt, { style: 'medium' });
  const openMember = () => navigation.navigate('RosterMember', { userId: entry.userId });

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={
        <>
          {showsMember && (
            <Text variant="rowTitle" numberOfLines={1}>
              {entry.memberName}
            </Text>
          )}
          <Text>{text}</Text>
        </>
      }
      subtitle={`By ${entry.actorName ?? 'a former staff member'} · ${time}`}
      lines={2}
      onPress={showsMember ? openMember : undefined}
    />
  );
}
