// Creating, joining and switching organizations, and the active one that other features work in.
export { default as NoOrganization } from './components/NoOrganization';
export { default as OrgLogo } from './components/OrgLogo';
export { default as OrgSwitcher } from './components/OrgSwitcher';
export { default as StatusPill } from './components/StatusPill';
export { useActiveOrg } from './hooks/useActiveOrg';
export { useMemberships } from './hooks/useMemberships';
export { useOrganization } from './hooks/useOrganization';
export { tierTerms } from './services/wording';
