// A person's own profile: set up once, then edited from the Me tab.
export { useProfile } from './hooks/useProfile';
export { SUGGESTED_INTERESTS } from './services/interests';
