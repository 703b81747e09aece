import { statusOf } from '@lapel/functions/shared/membership';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Row } from '../../../components';
import { StatusPill } from '../../organizations';
import { describeMember } from '../services/labels';

export default function RosterRow({ item: member, timezone, now }) {
  const navigation = useNavigation();
  const { userId, name, photoUrl, guest } = member;
  return (
    <Row
      leading={<Avatar id={userId} name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={describeMember(member)}
      trailing={
        <StatusPill status={statusOf({ membership: member, timezone, now })} guest={guest} />
      }
      onPress={() => navigation.navigate('RosterMember', { userId })}
    />
  );
}
