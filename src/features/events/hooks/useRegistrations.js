import { isInProgress, isLiveRegistration } from '@lapel/functions/shared/events/status';
import { buildUserRegistrationsQuery } from '@lapel/functions/shared/queries/events';
import { useMemo } from 'react';
import { useCollection, useNow, useUid } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { findNextRegistration, findRegistration } from '../services/registrations';

/** The user's registrations of every organization and status, latest event first. */
export function useMyRegistrations() {
  const uid = useUid();
  return useCollection(uid ? buildUserRegistrationsQuery({ uid }) : null, { keep: true });
}

/** The user's live registration or hold for `{ orgId, eventId }`, or null. */
export function useEventRegistration(ids) {
  const { data: registrations = [] } = useMyRegistrations();
  return findRegistration(registrations, ids);
}

export function useNextRegistration() {
  const { orgId } = useActiveOrg();
  const { data: registrations = [] } = useMyRegistrations();
  return findNextRegistration(registrations, orgId, useNow());
}

/** `{ orgId, eventId, title }` of a ticketed event that is in progress, or null. */
export function useAttendingNow() {
  const { data: registrations = [] } = useMyRegistrations();
  const now = useNow();
  const current = registrations.find(
    (registration) => isLiveRegistration(registration) && isInProgress(registration, now),
  );
  return useMemo(() => {
    if (!current) return null;
    return { orgId: current.orgId, eventId: current.eventId, title: current.eventTitle };
  }, [current]);
}
