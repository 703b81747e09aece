import { toast } from '../../../components';
import { useCommandQuery } from '../../../data';
import { useEnterOrg } from './useEnterOrg';
import { useJoin } from './useJoin';

// Every look-up counts against the limit on guesses, and an old answer may no longer hold.
const ASK_ONCE = { gcTime: 0, staleTime: Infinity };

/** The invitation behind a link, and the one action that fits it. */
export function useInvitation(code) {
  const invitation = useCommandQuery('previewInvitation', { code }, ASK_ONCE);
  const { join, isJoining } = useJoin();
  const { enter } = useEnterOrg();

  function actionFor({ org, joined, awaits }) {
    if (joined) return { title: 'Open', onPress: () => enter(org.id) };
    return {
      title: awaits === 'approval' ? 'Ask to join' : 'Join',
      busy: isJoining,
      onPress: () => join({ code }).catch(toast.error),
    };
  }

  return { invitation, action: invitation.data && actionFor(invitation.data) };
}
