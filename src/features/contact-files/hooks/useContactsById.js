import { useMemo } from 'react';
import { useContacts } from '../../contacts';

/** `contactIds` is an array, a link's comma-separated string, or undefined for every contact. */
export function useContactsById(contactIds) {
  const contacts = useContacts();
  return useMemo(() => {
    if (!contactIds || !contacts.data) return contacts;
    const ids = new Set(Array.isArray(contactIds) ? contactIds : contactIds.split(','));
    return { ...contacts, data: contacts.data.filter(({ id }) => ids.has(id)) };
  }, [contacts, contactIds]);
}
