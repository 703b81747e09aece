import { MINUTE } from '@lapel/functions/shared/dates';
import { statusOf } from '@lapel/functions/shared/membership';
import { useSyncExternalStore } from 'react';

function everyMinute(check) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** The status by the clock. Unlike `useNow`, it renders its caller again only when that changes. */
export const useMembershipStatus = (membership, org) =>
  useSyncExternalStore(everyMinute, () =>
    membership && org ? statusOf({ membership, timezone: org.timezone, now: Date.now() }) : null,
  );
