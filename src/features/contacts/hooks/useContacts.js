import { connectionsPath, heldCardsPath, notesPath } from '@lapel/functions/shared/paths/contacts';
import { useMemo } from 'react';
import { useSyncedCollection, useUid } from '../../../data';
import { createBook } from '../services/book';
import { perPerson } from './perPerson';

const NONE = [];
const useJoin = perPerson(createBook);

export const useNotes = () => useSyncedCollection(notesPath(useUid()));

function useBook(select) {
  const uid = useUid();
  const join = useJoin();
  const connections = useSyncedCollection(connectionsPath(uid));
  const cards = useSyncedCollection(heldCardsPath(uid));
  const notes = useNotes();

  // A contact that was only just added has no card or notes to wait for.
  const isPartial =
    (cards.isLoading || notes.isLoading) && !connections.data?.some(({ isPending }) => isPending);
  const data =
    connections.data && !isPartial
      ? select(join(connections.data, cards.data ?? NONE, notes.data ?? NONE))
      : undefined;
  const { error, isStalled, refetch } = connections;
  const isFresh = connections.isFresh && notes.isFresh;
  return useMemo(
    () => ({ data, isLoading: data === undefined && !error, error, isFresh, isStalled, refetch }),
    [data, error, isFresh, isStalled, refetch],
  );
}

/** In no order. Each is its `contactDetails`, with `notes` (newest first), `card` and `connection`. */
export const useContacts = () => useBook((book) => book.contacts);

/** Null for someone who isn't saved. */
export const useContact = (id) => useBook((book) => book.byId.get(id) ?? null);
