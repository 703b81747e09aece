import { Avatar, Row } from '../../../components';
import { describeMember } from '../services/labels';

export default function MemberHeader({ member }) {
  return (
    <Row
      leading={<Avatar id={member.userId} name={member.name} photoUrl={member.photoUrl} />}
      title={member.name}
      subtitle={describeMember(member)}
      lines={2}
    />
  );
}
