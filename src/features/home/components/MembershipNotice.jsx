import { formatDate } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components';
import { useActiveOrg } from '../../organizations';

/** Explains a membership that is not active, since that limits what the rest of Home shows. */
export default function MembershipNotice() {
  const navigation = useNavigation();
  const { membership, status } = useActiveOrg();
  const buildAction = (title) => ({ title, onPress: () => navigation.navigate('Renew') });

  if (status === 'active' || membership.guest) return null;
  if (status === 'grace' || status === 'expired') {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        message={`Your membership ran out on ${formatDate(membership.expiryDate)}.`}
        action={buildAction('Renew')}
      />
    );
  }
  if (!membership.approved) {
    return (
      <Notice
        tone="neutral"
        icon="hourglass-outline"
        message="Staff are reviewing your request to join."
      />
    );
  }
  return (
    <Notice
      icon="card-outline"
      message="Your membership hasn't started yet."
      action={buildAction('Finish joining')}
    />
  );
}
