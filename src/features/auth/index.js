// Signing in with a code sent by email, and signing out.
export { default as CodeField } from './components/CodeField';
export { default as ResendCodeButton } from './components/ResendCodeButton';
export { useAccount } from './hooks/useAccount';
export { useCodeEntry } from './hooks/useCodeEntry';
export { useSignOut } from './hooks/useSignOut';
export { useSignOutOnDeletion } from './hooks/useSignOutOnDeletion';
export { useUnsentChanges } from './hooks/useUnsentChanges';
