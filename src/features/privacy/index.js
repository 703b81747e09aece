// Blocking people, and who is hidden from the signed-in person as a result.
export { useBlockActions } from './hooks/useBlockActions';
export { useBlockPerson } from './hooks/useBlockPerson';
export { useHiddenIds } from './hooks/useHiddenIds';
