import { EmptyState, Notice } from '../../../components';
import { useBlockPerson } from '../../privacy';
import { useMembershipPrompt } from '../hooks/useMembershipPrompt';
import { MEMBERSHIP_REQUIRED } from '../services/restrictions';

/** Explains `conversation.restriction`: in place of the composer if `isCompact`, else full size. */
export default function ThreadRestriction({ conversation, isCompact = false }) {
  const { id: userId, name } = conversation.identity;
  const { isBlocked, unblockPerson } = useBlockPerson({ userId, name });
  const blockedByUser = {
    icon: 'ban-outline',
    title: `You blocked ${name}`,
    hint: "You can't see or send each other's messages.",
    action: { title: 'Unblock', onPress: unblockPerson },
  };
  const membershipPrompt = useMembershipPrompt();
  const needsMembership = conversation.restriction === MEMBERSHIP_REQUIRED;
  const restriction = needsMembership ? membershipPrompt : conversation.restriction;
  const { icon, title, hint, action } = isBlocked ? blockedByUser : restriction;

  if (isCompact)
    return <Notice tone="neutral" icon={icon} title={title} message={hint} action={action} />;
  return <EmptyState icon={icon} title={title} hint={hint} action={action} />;
}
