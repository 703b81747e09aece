import { addressPath } from '../../shared/paths/auth.js';
import { accountPath, userPath } from '../../shared/paths/core.js';
import { BLANK_PROFILE } from '../../shared/profile.js';

/** The uid of whoever proved this address (as the `email` schema leaves it), or null. */
export async function accountIdFor(store, email) {
  const address = await store.get(addressPath(email));
  return address?.uid ?? null;
}

/** Gives a proven address an account under `uid`, unless it has one. Returns the account's uid. */
export async function createAccount({ store, auth, now }, { uid, email }) {
  const accountId = await store.transaction(async (tx) => {
    const existingId = await accountIdFor(tx, email);
    if (existingId) return existingId;
    tx.create(addressPath(email), { uid });
    tx.create(accountPath(uid), { email, hiddenIds: [], createdAt: now });
    tx.create(userPath(uid), { ...BLANK_PROFILE, authSubject: uid, locale: '', createdAt: now });
    return uid;
  });
  // The Auth user carries no address, so no other Firebase sign-in method can lead to it.
  await auth.createUser({ uid: accountId }).catch(unlessCode('auth/uid-already-exists'));
  return accountId;
}

/** Reads before it writes, so call it before the other writes of `tx`. */
export async function removeAccountRecords(tx, { uid, email }) {
  // `email` may already belong to a new account.
  if ((await accountIdFor(tx, email)) === uid) tx.remove(addressPath(email));
  tx.remove(accountPath(uid));
}

export async function removeAccount({ store, auth }, { uid, email }) {
  await store.transaction((tx) => removeAccountRecords(tx, { uid, email }));
  await auth.deleteUser(uid).catch(unlessCode('auth/user-not-found'));
}

const unlessCode = (code) => (error) => {
  if (error.code !== code) throw error;
};
