import { useEffect, useState } from 'react';
import { destinationOf, pushIdOf } from '@lapel/functions/shared/notifications';
import { useServices, useUid } from '../../../data';
import { useOpenLink } from '../../../store';
import { useReadOnArrival } from './useReadOnArrival';

/** Opens a tapped push at once. Its record may reach the phone later, and is marked read then. */
export function useTappedPush() {
  const { push } = useServices();
  const uid = useUid();
  const openLink = useOpenLink();
  const [tappedId, setTappedId] = useState(null);

  useEffect(
    () =>
      push?.onReceive(({ tapped, payload }) => {
        if (!tapped || payload.userId !== uid) return;
        setTappedId(payload.id);
        openLink(destinationOf(payload));
      }),
    [push, uid, openLink],
  );
  useReadOnArrival((notification) => pushIdOf(notification) === tappedId);
}
