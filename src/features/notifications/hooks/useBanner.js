import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { leadToSameScreen } from '@lapel/functions/shared/notifications';
import { quietLinks } from '../services/quietLinks';
import { useForegroundSince } from './useForegroundSince';
import { useUnread } from './useUnread';

const SHOWN_FOR_MS = 4000;

/** The newest notification that arrived while the app was open, until it is read or dismissed. */
export function useBanner() {
  const unread = useUnread();
  const since = useForegroundSince() ?? Infinity;
  const quiet = useSyncExternalStore(quietLinks.subscribe, quietLinks.current);
  const [dismissedThrough, setDismissedThrough] = useState(0);

  const notification = unread.find(
    ({ createdAt, link }) =>
      createdAt > Math.max(since, dismissedThrough) &&
      !quiet.some((hold) => leadToSameScreen(hold.link, link)),
  );
  const createdAt = notification?.createdAt;
  const dismiss = useCallback(() => setDismissedThrough(createdAt), [createdAt]);

  useEffect(() => {
    if (!createdAt) return undefined;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [createdAt, dismiss]);

  return { notification, dismiss };
}
