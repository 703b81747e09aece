import { useEffect } from 'react';
import { useOnline } from '../../store';
import { useData } from '../context';
import { applyChanges } from '../overlay';
import { syncedKey } from '../syncedCollections';
import { useCached, usePendingChanges, useReadState } from './useReadState';

const NONE = [];

// Every reader gets the same array, so what they derive from it can be shared too.
const overlaid = new WeakMap();

function withChanges(records, changes) {
  if (changes.length === 0) return records;
  if (overlaid.get(changes)?.records !== records) {
    const result = applyChanges(records, changes).filter((record) => !record.deleted);
    overlaid.set(changes, { records, result });
  }
  return overlaid.get(changes).result;
}

/**
 * A whole collection, in no order. Every write to it must set `updatedAt` to the server's time,
 * and a deletion leaves a tombstone.
 */
export function useSyncedCollection(path) {
  const { synced } = useData().parts;
  const isOnline = useOnline();
  const [{ value, error, isOpen, isCaughtUp }, refetch] = useCached(syncedKey(path), {
    structuralSharing: false,
    gcTime: Infinity,
  });
  useEffect(() => {
    if (path) synced.follow(path);
  }, [synced, path]);

  const changes = usePendingChanges(path);
  // Before the first sync, a person with no signal can still add records and see them.
  const startsEmpty = isOpen && (changes.length > 0 || !isOnline);
  const records = value ?? (startsEmpty ? NONE : undefined);
  return useReadState({
    isWanted: Boolean(path),
    data: records && withChanges(records, changes),
    error,
    isFresh: Boolean(isCaughtUp),
    isLocal: true,
    refetch,
  });
}
