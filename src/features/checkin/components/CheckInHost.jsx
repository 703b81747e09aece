import { isCheckInOpen } from '@lapel/functions/shared/checkin/admission';
import { eventLink } from '@lapel/functions/shared/links';
import { getSeatsPath } from '@lapel/functions/shared/paths/tickets';
import { useCallback } from 'react';
import { toast } from '../../../components';
import { useNow, useOnRefusal, useSyncedCollection } from '../../../data';
import { useOpenLink } from '../../../store';
import { useEvent, useUpcomingEvents } from '../../events';
import { useActiveOrg } from '../../organizations';
import { CHECK_IN_COMMAND, focusedEventIds } from '../services/scanOperations';

/** Mounted once. Downloads guest lists, and reports a scan refused off its screen. */
export default function CheckInHost() {
  const { isStaff } = useActiveOrg();
  const openLink = useOpenLink();

  const handleRefusal = useCallback(
    ({ command, input, label, text, refusal }) => {
      if (command !== CHECK_IN_COMMAND) return;
      // Former staff can't open the check-in screen, which otherwise shows the refusal.
      const hasDoorAccess = refusal.reason !== 'forbidden';
      if (hasDoorAccess && [...focusedEventIds.values()].includes(input.eventId)) return;
      const doorLink = `${eventLink(input.orgId, input.eventId)}/check-in`;
      const link = hasDoorAccess ? doorLink : '/unsent';
      toast.show(`${text ?? label}: ${refusal.message}`, {
        action: { title: 'Review', onPress: () => openLink(link) },
      });
    },
    [openLink],
  );
  useOnRefusal(handleRefusal);

  return isStaff ? <OpenGuestLists /> : null;
}

/** Downloads each guest list when its check-in opens, before staff reach a venue with no signal. */
function OpenGuestLists() {
  const { data: events = [] } = useUpcomingEvents();
  const now = useNow();
  return events
    .filter((event) => isCheckInOpen(event, now))
    .map(({ orgId, id }) => <GuestListSync key={id} orgId={orgId} eventId={id} />);
}

function GuestListSync({ orgId, eventId }) {
  useEvent({ orgId, eventId }, { keep: true });
  useSyncedCollection(getSeatsPath(orgId, eventId));
  return null;
}
