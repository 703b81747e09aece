import { createAccount } from '../../../functions/src/auth/index.js';

/** Someone who has signed in once and not yet set up a profile. */
export default async function addNewcomer({ store, auth, now }) {
  await createAccount({ store, auth, now }, { uid: 'unnamed', email: 'unnamed@lapel.example' });
}
