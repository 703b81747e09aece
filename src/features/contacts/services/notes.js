import { groupBy } from '@lapel/functions/shared/collections';

export const NOTE_KIND_OPTIONS = [
  { value: 'note', label: 'Note', icon: 'document-text-outline' },
  { value: 'call', label: 'Call', icon: 'call-outline' },
  { value: 'meeting', label: 'Meeting', icon: 'people-outline' },
];

export const getNoteKind = (note) => NOTE_KIND_OPTIONS.find(({ value }) => value === note.kind);

/** Each edit is a new document, and all revisions of a note share this id. */
const getOriginId = (note) => note.originId ?? note.id;

export const getEditDraftKey = (note) => `edit-note:${getOriginId(note)}`;

/** Returns the ids of the `notes` that are concurrent revisions of one note. */
export function findConflictingNoteIds(notes) {
  const revisionGroups = [...groupBy(notes, getOriginId).values()];
  const conflictingNotes = revisionGroups.filter((revisions) => revisions.length > 1).flat();
  return new Set(conflictingNotes.map(({ id }) => id));
}
