import { useMemo } from 'react';
import { toast } from '../../../components';
import { describeContacts } from '../services/contactActions';
import { useContactActions } from './useContactActions';

async function runWithUndo({ message, applyChange, revertChange }) {
  try {
    await applyChange();
  } catch (error) {
    toast.error(error);
    return false;
  }
  const handleUndo = () => revertChange().catch(toast.error);
  toast.show(`${message}.`, { action: { title: 'Undo', onPress: handleUndo } });
  return true;
}

/** Contact actions that report through a toast with Undo. Each resolves whether it was saved. */
export function useUndoableActions() {
  const actions = useContactActions();
  return useMemo(
    () => ({
      updateContacts: (contacts, getFields, message) =>
        runWithUndo({
          message,
          applyChange: () => actions.updateContacts(contacts, getFields),
          revertChange: () => actions.revertUpdates(contacts, getFields),
        }),

      deleteContacts: (contacts) =>
        runWithUndo({
          message: `Deleted ${describeContacts(contacts)}`,
          applyChange: () => actions.deleteContacts(contacts),
          revertChange: () => actions.restoreContacts(contacts),
        }),

      deleteNote: (contact, note) =>
        runWithUndo({
          message: 'Note deleted',
          applyChange: () => actions.deleteNote(contact, note),
          revertChange: () => actions.restoreNote(contact, note),
        }),
    }),
    [actions],
  );
}
