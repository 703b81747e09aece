import { getNotePath } from '@lapel/functions/shared/paths/contacts';
import { newId, tombstoneChange } from '../../../data';
import {
  buildDeleteContactChanges,
  buildRestoreContactChanges,
  buildSetNoteChanges,
  buildUpdateContactChanges,
} from '../../contacts';

/**
 * Returns `{ changes, undoChanges }` for a `planMerge` result. Duplicates are deleted last, so an
 * interrupted merge loses nothing.
 */
export function buildMergeChanges(uid, plan, now) {
  const { primary, duplicates, fields, movedNotes } = plan;
  const mergedContact = { ...primary, ...fields };
  const addedNotes = plan.overflowNotes.map((note) => ({ ...note, id: newId(), notedAt: now }));
  const previousFields = Object.fromEntries(Object.keys(fields).map((key) => [key, primary[key]]));

  const changes = [
    ...buildUpdateContactChanges(uid, primary, fields),
    ...[...movedNotes, ...addedNotes].flatMap((note) =>
      buildSetNoteChanges(uid, mergedContact, note),
    ),
    ...duplicates.flatMap((contact) => buildDeleteContactChanges(uid, { ...contact, notes: [] })),
  ];
  const undoChanges = [
    ...duplicates.flatMap((contact) => buildRestoreContactChanges(uid, contact, now)),
    ...buildUpdateContactChanges(uid, mergedContact, previousFields),
    ...addedNotes.map((note) => tombstoneChange(getNotePath(uid, note.id))),
  ];
  return { changes, undoChanges };
}
