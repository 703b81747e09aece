import { useEffect } from 'react';
import { isRefusal, useCommandQuery } from '../../../data';
import { buildPerson } from '../services/person';
import { useContact, useHeldCard } from './useContacts';

const NO_EVENTS = [];

/**
 * Combines the saved contact, the held card and the `viewProfile` result for `contactId`. Local
 * records never wait for the command, and `data` is null when no source knows the person.
 */
export function usePerson(contactId) {
  const contactQuery = useContact(contactId);
  const contact = contactQuery.data;
  const heldCard = useHeldCard(contactId);
  const mayHaveAccount = contact === null || Boolean(contact?.contactUserId);
  const viewQuery = useCommandQuery('viewProfile', mayHaveAccount ? { userId: contactId } : null, {
    mirror: true,
  });

  // An exchange that completes while the profile is open can grant access.
  const hasCard = heldCard !== null;
  const { refetch } = viewQuery;
  useEffect(() => {
    if (hasCard && mayHaveAccount) refetch({ cancelRefetch: false });
  }, [hasCard, mayHaveAccount, refetch]);

  if (contact === undefined) return contactQuery;

  const isDenied = isRefusal(viewQuery.error);
  // Until the server has answered, Message is offered and the chat screen checks the access.
  const defaultView = { sharedEvents: NO_EVENTS, canMessage: mayHaveAccount && !isDenied };
  const { profile, sharedEvents, canMessage } = viewQuery.data ?? defaultView;
  const person = buildPerson({ contactId, contact, heldCard, profile });
  if (!person && !isDenied) return viewQuery;

  const freshProfile = viewQuery.isFresh ? profile : undefined;
  const data = person && { person, contact, heldCard, freshProfile, sharedEvents, canMessage };
  return { ...viewQuery, data, isLoading: false, error: null };
}
