// Signing in with a code sent by email, and signing out.
export { default as CodeField } from './components/CodeField';
export { useAccount } from './hooks/useAccount';
export { useSignOut } from './hooks/useSignOut';
export { useUnsentChanges } from './hooks/useUnsentChanges';
