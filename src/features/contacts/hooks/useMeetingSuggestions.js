import { groupBy } from '@lapel/functions/shared/collections';
import { dateIn } from '@lapel/functions/shared/dates';
import { isLiveRegistration } from '@lapel/functions/shared/events/status';
import { fold } from '@lapel/functions/shared/text';
import { useMemo } from 'react';
import { useNow } from '../../../data';
import { useMyRegistrations } from '../../events';
import { countMetAtLabels } from '../services/contactFilters';
import { useContacts } from './useContacts';

/** Returns `{ label, eventId?, date? }` for attended events, then for other saved `metAt` values. */
export function useMeetingSuggestions() {
  const registrations = useMyRegistrations().data;
  const contacts = useContacts().data;
  const now = useNow();

  return useMemo(() => {
    const eventSuggestions = (registrations ?? [])
      .filter((registration) => isLiveRegistration(registration) && registration.startAt <= now)
      .map(({ eventId, eventTitle, startAt, endAt, timezone }) => ({
        label: eventTitle,
        eventId,
        date: dateIn(timezone, now < endAt ? now : startAt),
      }));
    const suggestions = [...eventSuggestions, ...countMetAtLabels(contacts ?? [])];
    const groups = groupBy(suggestions, ({ label }) => fold(label));
    return [...groups.values()].map((group) => group[0]);
  }, [registrations, contacts, now]);
}
