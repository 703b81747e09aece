import { getNotePath } from '@lapel/functions/shared/paths/contacts';
import { tombstoneChange } from '../../../data';
import {
  buildDeleteContactChanges,
  buildSetNoteChanges,
  buildUpdateContactChanges,
} from '../../contacts';

/**
 * Returns the changes for one `planImport` entry. A new contact is also written as a merge, so that
 * a second device importing the same file offline doesn't reset what the first has edited since.
 */
export function buildImportChanges(uid, { status, contact, fields, notes }, now) {
  const creationFields = status === 'new' ? { ownerId: uid, createdAt: new Date(now) } : {};
  const importedContact = { ...contact, ...fields };
  // The timeline shows the newest first, so decreasing times keep undated notes in file order.
  const noteChanges = notes.flatMap((note, index) =>
    buildSetNoteChanges(uid, importedContact, { ...note, notedAt: note.notedAt ?? now - index }),
  );
  return [
    ...buildUpdateContactChanges(uid, contact, { ...fields, ...creationFields }),
    ...noteChanges,
  ];
}

/** Returns the changes that revert `buildImportChanges` for the same entry. */
export function buildUndoImportChanges(uid, { status, contact, fields, notes }) {
  if (status === 'new') return buildDeleteContactChanges(uid, { ...contact, notes });
  const previousFields = Object.fromEntries(Object.keys(fields).map((key) => [key, contact[key]]));
  return [
    ...buildUpdateContactChanges(uid, { ...contact, ...fields }, previousFields),
    ...notes.map((note) => tombstoneChange(getNotePath(uid, note.id))),
  ];
}
