import { getStarPath } from '@lapel/functions/shared/paths/events';
import { buildEventStarsQuery } from '@lapel/functions/shared/queries/agenda';
import { toast } from '../../../components';
import { removeChange, setChange, useCollection, useData, useDevice } from '../../../data';

/** The user's personal agenda for an event. Toggling works offline, through the outbox. */
export function useStars({ orgId, eventId }) {
  const { uid, write } = useData();
  const { haptics } = useDevice();
  const { data: stars = [] } = useCollection(buildEventStarsQuery({ uid, eventId }), {
    keep: true,
  });
  const isStarred = (session) => stars.some((star) => star.sessionId === session.id);

  function toggleStar(session) {
    const path = getStarPath(uid, eventId, session.id);
    const change = isStarred(session)
      ? removeChange(path)
      : setChange(path, { orgId, eventId, sessionId: session.id });
    haptics.select();
    write([change], { label: 'My agenda' }).catch(toast.error);
  }

  return { isStarred, toggleStar };
}
