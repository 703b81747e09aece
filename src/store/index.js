// Session state: who is signed in, the active organization, the theme and a link waiting to open.
export { createStore } from './createStore';
export { useActiveOrgId, useOnline, useOpenLink, usePendingLink, useThemeChoice } from './hooks';
export { keepSession } from './keepSession';
export { sessionActions } from './sessionSlice';
