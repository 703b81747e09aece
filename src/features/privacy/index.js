// Blocks and the users that they hide, the data export, and account deletion.
export { useBlockActions } from './hooks/useBlockActions';
export { useBlockPerson } from './hooks/useBlockPerson';
export { useHiddenIds } from './hooks/useHiddenIds';
