import { countOf } from '@lapel/functions/shared/text';
import { useDialogs } from '../../../components';
import { describeContacts } from '../services/contactActions';
import { useUndoableActions } from './useUndoableActions';

/** Returns `deleteContacts(contacts)`, which asks first when notes would be deleted with them. */
export function useDeleteContacts() {
  const { confirm } = useDialogs();
  const actions = useUndoableActions();

  return async function deleteContacts(contacts) {
    const noteCount = contacts.reduce((sum, contact) => sum + contact.notes.length, 0);
    if (noteCount > 0) {
      const isConfirmed = await confirm({
        title: `Delete ${describeContacts(contacts)}?`,
        message: `This also deletes ${countOf(noteCount, 'note')}, on all your devices.`,
        action: 'Delete',
        danger: true,
      });
      if (!isConfirmed) return false;
    }
    return actions.deleteContacts(contacts);
  };
}
