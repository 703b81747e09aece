import {
  getConnectionsPath,
  getHeldCardsPath,
  getNotesPath,
} from '@lapel/functions/shared/paths/contacts';
import { useMemo } from 'react';
import { useSyncedCollection, useUid } from '../../../data';
import { createContactJoin } from '../services/contactJoin';
import { createUserScopedHook } from './createUserScopedHook';

const NO_RECORDS = [];
const useContactJoin = createUserScopedHook(createContactJoin);

const useNotes = () => useSyncedCollection(getNotesPath(useUid()));

function useJoinedContacts(selectData) {
  const uid = useUid();
  const joinContacts = useContactJoin();
  const connections = useSyncedCollection(getConnectionsPath(uid));
  const heldCards = useSyncedCollection(getHeldCardsPath(uid));
  const notes = useNotes();

  // An unsent contact is shown without waiting for the first sync of cards and notes.
  const isAwaitingJoin =
    (heldCards.isLoading || notes.isLoading) &&
    !connections.data?.some(({ isPending }) => isPending);

  let data;
  if (connections.data && !isAwaitingJoin) {
    const cardRecords = heldCards.data ?? NO_RECORDS;
    data = selectData(joinContacts(connections.data, cardRecords, notes.data ?? NO_RECORDS));
  }

  const { error, isStalled, refetch } = connections;
  const isFresh = connections.isFresh && notes.isFresh;
  return useMemo(
    () => ({ data, isLoading: data === undefined && !error, error, isFresh, isStalled, refetch }),
    [data, error, isFresh, isStalled, refetch],
  );
}

/** Unordered. Each is `mergeContactDetails` plus `notes` (newest first), `card` and `connection`. */
export const useContacts = () => useJoinedContacts(({ contacts }) => contacts);

/** `data` is null when `contactId` is not a saved contact. */
export const useContact = (contactId) =>
  useJoinedContacts(({ contactsById }) => contactsById.get(contactId) ?? null);

/** Returns the card that `ownerId` shares with the user, or null. It outlives a deleted contact. */
export function useHeldCard(ownerId) {
  const heldCards = useSyncedCollection(getHeldCardsPath(useUid())).data;
  return heldCards?.find(({ id }) => id === ownerId) ?? null;
}
