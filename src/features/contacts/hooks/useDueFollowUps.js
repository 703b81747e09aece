import { useMemo } from 'react';
import { useToday } from '../../../data';
import { getDueContacts } from '../services/followUps';
import { useContacts } from './useContacts';

/** The contacts to follow up today or earlier, the longest overdue first. */
export function useDueFollowUps() {
  const contacts = useContacts();
  const today = useToday();
  return useMemo(
    () => ({ ...contacts, data: contacts.data && getDueContacts(contacts.data, today) }),
    [contacts, today],
  );
}
