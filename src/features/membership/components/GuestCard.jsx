import { Text } from '../../../components';
import { JoinByCode, OrgCard, StatusPill } from '../../organizations';

export default function GuestCard({ org }) {
  return (
    <>
      <OrgCard org={org} coverHeight={88}>
        <StatusPill guest status="pending" />
        <Text tone="secondary" align="center">
          You can see open events and your tickets. To become a member, enter the invite code or ask
          the staff to approve you.
        </Text>
      </OrgCard>
      <JoinByCode />
    </>
  );
}
