// A person's own profile: set up once, then edited from the Me tab.
export { useProfile } from './hooks/useProfile';
export { default as SocialLinksField } from './components/SocialLinksField';
export { SUGGESTED_INTERESTS } from './services/interests';
