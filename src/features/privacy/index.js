// Blocking people, and who is hidden from the signed-in person as a result.
export { useBlockPerson } from './hooks/useBlockPerson';
export { useHiddenIds } from './hooks/useHiddenIds';
