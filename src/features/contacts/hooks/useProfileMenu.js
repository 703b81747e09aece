import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../components';
import { useUid } from '../../../data';
import { useBlockPerson } from '../../privacy';
import { useDeleteContacts } from './useDeleteContacts';
import { usePersonActions } from './usePersonActions';

/** Returns `openMenu()` for the profile of `person`. `contact` is null when they are not saved. */
export function useProfileMenu(person, contact) {
  const navigation = useNavigation();
  const uid = useUid();
  const { choose } = useDialogs();
  const { shareVCard } = usePersonActions(person);
  const deleteContacts = useDeleteContacts();
  const block = useBlockPerson({ userId: person.id, name: person.name });
  const canBlock = Boolean(person.contactUserId) && person.id !== uid;

  async function deleteContact() {
    if (await deleteContacts([contact])) navigation.goBack();
  }

  const handlers = {
    edit: () => navigation.navigate('EditContact', { contactId: person.id }),
    share: shareVCard,
    block: block.blockPerson,
    unblock: block.unblockPerson,
    delete: deleteContact,
  };

  const blockOption = block.isBlocked
    ? { value: 'unblock', label: 'Unblock', icon: 'ban-outline' }
    : { value: 'block', label: 'Block', icon: 'ban-outline', danger: true };
  const options = [
    contact && { value: 'edit', label: 'Edit details', icon: 'create-outline' },
    { value: 'share', label: 'Share as vCard', icon: 'share-outline' },
    canBlock && blockOption,
    contact && { value: 'delete', label: 'Delete contact', icon: 'trash-outline', danger: true },
  ];

  return async function openMenu() {
    const choice = await choose({ title: person.name, options });
    if (choice) await handlers[choice]();
  };
}
