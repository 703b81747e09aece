import { QueryClient } from '@tanstack/react-query';
import { createStore, keepSession, sessionActions } from '../store';
import { wipeDisk } from './disk';
import { openUserData } from './openUserData';
import { createSignal } from './signal';
import { watchResume } from './watchResume';

/** Follows who is signed in, and opens and closes that person's data. */
export function createSession({ backend, device, push }) {
  const store = createStore();
  const cache = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  const changed = createSignal();
  const stops = [];
  let state = { isReady: false, data: null, failure: null };
  let confirmedUid = null;
  let lastStep = Promise.resolve();

  const saved = () => store.getState().session;

  function publish(changes) {
    state = { ...state, ...changes };
    changed.emit();
  }

  function inTurn(step) {
    lastStep = lastStep.then(step).catch((failure) => publish({ failure }));
    return lastStep;
  }

  async function showPerson(uid) {
    if ((state.data?.uid ?? null) === uid) return;
    const previous = state.data;
    publish({ data: null });
    await previous?.close();
    cache.clear();
    const wasSomeoneElses = uid && (await wipeDisk(device.storage, uid));
    if (wasSomeoneElses) {
      store.dispatch(sessionActions.orgChosen(null));
      await device.files.clear();
    }
    store.dispatch(sessionActions.userChanged(uid));
    if (uid) publish({ data: await openUserData({ uid, backend, device, cache }) });
  }

  // Nothing is sent or read before Auth confirms the person, as a denial would purge the mirror.
  function run() {
    if (state.data?.uid === confirmedUid) state.data.run();
  }

  async function onUser(uid) {
    if (saved().isSigningOut) return;
    confirmedUid = uid;
    await showPerson(uid);
    run();
  }

  async function reconnect() {
    if (!confirmedUid) return;
    await backend.reconnect();
    run();
    cache.refetchQueries({ type: 'active', stale: true });
  }

  function onNetwork(isOnline) {
    const hasReturned = isOnline && !saved().isOnline;
    store.dispatch(sessionActions.networkChanged(isOnline));
    if (hasReturned) reconnect();
  }

  async function finishSignOut() {
    await backend.signOut();
    store.dispatch(sessionActions.signOutEnded());
  }

  async function forgetPerson() {
    confirmedUid = null;
    await showPerson(null);
    await wipeDisk(device.storage);
    await device.files.clear();
    await push?.unregister();
    finishSignOut();
  }

  async function launch() {
    stops.push(await keepSession(store, device.storage));
    // Auth can take a minute on a connection that hangs, so the saved person is shown first.
    await (saved().isSigningOut ? forgetPerson() : showPerson(saved().uid));
    stops.push(
      watchResume(reconnect),
      device.network.watch(onNetwork),
      backend.watchUser((uid) => inTurn(() => onUser(uid))),
    );
    publish({ isReady: true });
  }

  async function shutDown() {
    stops.splice(0).forEach((stop) => stop());
    await state.data?.close();
    cache.clear();
    publish({ isReady: false, data: null });
  }

  return {
    store,
    cache,
    subscribe: changed.subscribe,
    getState: () => state,

    start() {
      inTurn(launch);
      return () => {
        inTurn(shutDown);
      };
    },

    async signIn(token) {
      if (saved().isSigningOut) await finishSignOut();
      await backend.signIn(token);
    },

    signOut() {
      store.dispatch(sessionActions.signOutBegan());
      return inTurn(forgetPerson);
    },
  };
}
