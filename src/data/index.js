// How features read and write: live queries over an offline mirror, and one outbox.
export {
  addToList,
  createChange,
  DELETE_FIELD,
  mergeChange,
  removeChange,
  removeFromList,
  SERVER_TIME,
  setChange,
  tombstoneChange,
} from './changes';
export { useData, useDevice, useServices, useSession, useUid } from './context';
export { default as DataProvider } from './DataProvider';
export { isRefusal } from './errors';
export { useCommand } from './hooks/useCommand';
export { useDebouncedValue } from './hooks/useDebouncedValue';
export { useDraft } from './hooks/useDraft';
export { useCommandQuery, useCount } from './hooks/useFetchedRead';
export { useImageUri } from './hooks/useImageUri';
export { useKeptDocuments } from './hooks/useKeptDocuments';
export { useCollection, useDocument } from './hooks/useLiveRead';
export { useNow } from './hooks/useNow';
export { useHasStalledOperation, useOnRefusal, useOutbox } from './hooks/useOutbox';
export { usePagedCollection } from './hooks/usePagedCollection';
export { usePagedCommand } from './hooks/usePagedCommand';
export { useSyncedCollection } from './hooks/useSyncedCollection';
export { useToday } from './hooks/useToday';
export { newId } from './newId';
export { useOnline } from '../store';
