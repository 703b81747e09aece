// A person's own contacts, with their notes, tags and follow-ups, and anyone's profile screen.
export { default as ContactsPane } from './components/list/ContactsPane';
export { default as DueFollowUpsRow } from './components/DueFollowUpsRow';
export { default as QuickNoteSheet } from './components/QuickNoteSheet';
export { useContactActions } from './hooks/useContactActions';
export { useContact, useContacts } from './hooks/useContacts';
export { useDueFollowUps } from './hooks/useDueFollowUps';
export {
  buildAddContactChanges,
  buildDeleteContactChanges,
  buildRestoreContactChanges,
  buildSetNoteChanges,
  buildUpdateContactChanges,
} from './services/contactChanges';
