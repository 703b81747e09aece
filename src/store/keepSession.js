import { sessionActions } from './sessionSlice';

const KEY = 'lapel/1/session';

const lasting = ({ uid, isSigningOut, activeOrgId, themeChoice, pendingLink }) =>
  JSON.stringify({ uid, isSigningOut, activeOrgId, themeChoice, pendingLink });

/** Restores the session from the phone's storage, then saves each change to it. */
export async function keepSession(store, storage) {
  let [[, saved]] = await storage.multiGet([KEY]);
  if (saved) store.dispatch(sessionActions.restored(JSON.parse(saved)));

  return store.subscribe(() => {
    const current = lasting(store.getState().session);
    if (current === saved) return;
    saved = current;
    storage.multiSet([[KEY, current]]).catch(() => {
      // Storage is full: the next change tries again.
      saved = null;
    });
  });
}
