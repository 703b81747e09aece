// Creating, joining and switching organizations, and the active one that other features work in.
export { default as JoinByCode } from './components/JoinByCode';
export { default as NoOrganization } from './components/NoOrganization';
export { default as OrgCard } from './components/OrgCard';
export { default as OrgLogo } from './components/OrgLogo';
export { default as OrgSwitcher } from './components/OrgSwitcher';
export { default as StaffToolsRow } from './components/StaffToolsRow';
export { default as StatusPill } from './components/StatusPill';
export { useActiveOrg } from './hooks/useActiveOrg';
export { useMemberships } from './hooks/useMemberships';
export { useOrganization } from './hooks/useOrganization';
export { useRosterCounts } from './hooks/useRosterCounts';
export { useStaffDataPurge } from './hooks/useStaffDataPurge';
export { useTiers } from './hooks/useTiers';
export { buildTierOptions, formatTierPrice } from './services/tiers';
