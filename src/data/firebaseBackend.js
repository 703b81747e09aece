import { refuse } from '@lapel/functions/shared/refusal';
import { initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { withoutDates } from './changes';
import { ServerError, unreachable } from './errors';
import { firestoreAccess } from './firestoreAccess';

const CALL_PATIENCE = 30_000;
// A photo on a weak signal needs longer: this allows for 10 KB a second.
const CHARACTERS_PER_MS = 10;

/** The SDK's own timeout starts only once it has an ID token, which can itself hang. */
function withinTime(request, timeout) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('The call timed out.')), timeout);
  });
  return Promise.race([request, deadline]).finally(() => clearTimeout(timer));
}

/** `configure` sees the Firebase services before their first use. */
export function createFirebaseBackend({ settings, persistence, configure }) {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, settings.region);
  configure?.({ auth, firestore, functions });

  return {
    ...firestoreAccess(firestore),

    watchUser: (onUser) => onAuthStateChanged(auth, (user) => onUser(user?.uid ?? null)),

    async signIn(token) {
      await signInWithCustomToken(auth, token).catch((error) => {
        if (error.code === 'auth/network-request-failed') throw unreachable(error);
        refuse('credential', "We couldn't sign you in. Ask for a new code and try again.");
      });
    },

    signOut: () => signOut(auth),

    async call(command, input = {}) {
      // The SDK would send a Date as text and an undefined field as null.
      const plain = withoutDates(input);
      const timeout = CALL_PATIENCE + JSON.stringify(plain).length / CHARACTERS_PER_MS;
      const request = httpsCallable(functions, 'api', { timeout })({ command, input: plain });
      const { data } = await withinTime(request, timeout).catch((error) => {
        throw error.details?.isServerError ? new ServerError(error) : unreachable(error);
      });
      if (data.refusal) refuse(data.refusal.reason, data.refusal.message, data.refusal.details);
      return data.result ?? null;
    },

    /** On a phone, Firestore doesn't notice by itself that the network is back. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
