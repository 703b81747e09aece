/**
 * `window.lapelDev`: what browser tests, benchmarks and a developer's console can see and set.
 * Anything that a test put there before the app started is kept.
 */
export const lapelDev = {
  shared: [],
  opened: [],
  copied: [],
  savedContacts: [],
  calendar: [],
  haptics: [],
  /** While true, every write to storage fails as it does on a full phone. */
  storageFull: false,
  /** Permissions to refuse: 'calendar', 'contacts'. The camera's is the browser's own. */
  denied: [],
  ...globalThis.lapelDev,
};

globalThis.lapelDev = lapelDev;
