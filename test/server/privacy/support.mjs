import { getFirestore } from 'firebase-admin/firestore';
import { lastCode } from '../auth/support.mjs';

export async function requestDeletionCode(world, person) {
  await person.run('requestDeletionCode');
  return lastCode(world);
}

/** Runs both commands. The erasure job starts at the next `world.settle()`. */
export async function deleteAccount(world, person) {
  await person.run('deleteAccount', { code: await requestDeletionCode(world, person) });
}

/** `listDocuments` also returns missing documents that have subcollections, so orphans are found. */
async function listDescendants(parentReference) {
  const collections = await parentReference.listCollections();
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const descendants = await Promise.all(children.flat().map(listDescendants));
  return [...children.flat(), ...descendants.flat()];
}

/** Returns the sorted paths of all documents whose path, keys or values match `pattern`. */
export async function scanDatabase(world, pattern) {
  const database = getFirestore(world.auth.app);
  const snapshots = await database.getAll(...(await listDescendants(database)));
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .filter((snapshot) => pattern.test(JSON.stringify([snapshot.ref.path, snapshot.data()])))
    .map((snapshot) => snapshot.ref.path)
    .sort();
}
