import { useEffect, useState } from 'react';
import { toast } from '../../../components';
import { useCommand } from '../../../data';
import { useEventAccess } from './useEventAccess';
import { useOpenEventRoute } from './useOpenEventRoute';

/** Opens Register. An outsider first joins as a guest, since registering needs a membership. */
export function useOpenRegistration({ orgId, eventId }) {
  const { isAffiliated } = useEventAccess(orgId);
  const openRoute = useOpenEventRoute({ orgId, eventId });
  const joinCommand = useCommand('joinAsGuest');
  const [hasRequestedJoin, setHasRequestedJoin] = useState(false);

  // The command can respond before the membership listener does, so the listener triggers the step.
  useEffect(() => {
    if (hasRequestedJoin && isAffiliated) openRoute('Register');
  }, [hasRequestedJoin, isAffiliated, openRoute]);

  async function joinAsGuest() {
    setHasRequestedJoin(true);
    try {
      await joinCommand.run({ orgId, eventId });
    } catch (error) {
      setHasRequestedJoin(false);
      toast.error(error);
    }
  }

  return {
    openRegistration: isAffiliated ? () => openRoute('Register') : joinAsGuest,
    isJoining: hasRequestedJoin && !isAffiliated,
  };
}
