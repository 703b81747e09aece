import { Refusal } from '@lapel/functions/shared/refusal';
import {
  arrayRemove,
  arrayUnion,
  collection,
  collectionGroup,
  deleteField,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { mapValues } from './changes';
import { unreachable } from './errors';

const FINAL_WRITE_ERRORS = ['permission-denied', 'invalid-argument', 'failed-precondition'];

const readError = (error) =>
  error.code === 'permission-denied'
    ? new Refusal('denied', "This isn't available to you, or it has been removed.")
    : unreachable(error);

const writeError = (error) =>
  FINAL_WRITE_ERRORS.includes(error.code)
    ? new Refusal('denied', "You're not allowed to make this change.")
    : unreachable(error);

const fromStored = (value) => (value instanceof Timestamp ? Math.floor(value.toMillis()) : value);

function toStored(value) {
  if (value?.$ === 'serverTime') return serverTimestamp();
  if (value?.$ === 'deleteField') return deleteField();
  if (value?.$ === 'addToList') return arrayUnion(...value.items);
  if (value?.$ === 'removeFromList') return arrayRemove(...value.items);
  return value?.$ === 'instant' ? Timestamp.fromMillis(value.ms) : value;
}

const recordOf = (snapshot) =>
  snapshot.exists() ? { ...mapValues(snapshot.data(), fromStored), id: snapshot.id } : null;

const recordsOf = (snapshot) => snapshot.docs.map(recordOf);

const read = (request, convert) =>
  request.then(convert, (error) => {
    throw readError(error);
  });

// Offline, Firestore answers with whatever it happens to hold, which may be nothing.
const watch = (target, convert, onData, onError) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (!fromCache && !hasPendingWrites) onData(convert(snapshot));
    },
    (error) => onError(readError(error)),
  );

/** Reads and writes Firestore in the app's own terms: paths, plain queries and plain records. */
export function firestoreAccess(firestore) {
  const queryOf = (shape) =>
    query(
      shape.group ? collectionGroup(firestore, shape.group) : collection(firestore, shape.path),
      ...(shape.where ?? []).map((filter) => where(...filter)),
      ...(shape.orderBy ?? []).map((order) => orderBy(...order)),
      ...(shape.startAfter ? [startAfter(...shape.startAfter)] : []),
      ...(shape.limit ? [limit(shape.limit)] : []),
    );

  return {
    watchDocument: (path, ...handlers) => watch(doc(firestore, path), recordOf, ...handlers),
    watchQuery: (shape, ...handlers) => watch(queryOf(shape), recordsOf, ...handlers),
    getDocument: (path) => read(getDocFromServer(doc(firestore, path)), recordOf),
    getQuery: (shape) => read(getDocsFromServer(queryOf(shape)), recordsOf),
    count: (shape) => read(getCountFromServer(queryOf(shape)), (result) => result.data().count),

    async commit(changes) {
      try {
        const batch = writeBatch(firestore);
        for (const { kind, path, fields } of changes) {
          const target = doc(firestore, path);
          if (kind === 'remove') batch.delete(target);
          else batch.set(target, mapValues(fields, toStored), { merge: kind === 'merge' });
        }
        await batch.commit();
      } catch (error) {
        throw writeError(error);
      }
    },
  };
}
