// Notifications: the bell, the in-app banner and the push permission, for every feature.
export { default as NotificationBell } from './components/NotificationBell';
export { default as NotificationHost } from './components/NotificationHost';
export { useAskForPush } from './hooks/useAskForPush';
export { useIsScreenVisible } from './hooks/useIsScreenVisible';
export { useQuietLink } from './hooks/useQuietLink';
