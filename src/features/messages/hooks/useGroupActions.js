import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { useCommand, useUid } from '../../../data';

const MESSAGE = { value: 'message', label: 'Message', icon: 'chatbubble-outline' };
const VIEW_PROFILE = { value: 'profile', label: 'View profile', icon: 'person-outline' };
const MAKE_ADMIN = { value: 'admin', label: 'Make admin', icon: 'shield-checkmark-outline' };
const REMOVE = {
  value: 'remove',
  label: 'Remove from group',
  icon: 'person-remove-outline',
  danger: true,
};

/** A `member` is an item of `listGroupMembers`. */
export function useGroupActions(group) {
  const uid = useUid();
  const navigation = useNavigation();
  const { choose, confirm } = useDialogs();
  const addAdminCommand = useCommand('addGroupAdmin');
  const removeCommand = useCommand('removeGroupMember');
  const leaveCommand = useCommand('leaveGroup');
  const conversationId = group.id;
  const isAdmin = group.adminIds.includes(uid);

  async function confirmRemoval({ id: userId, name }) {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: "They'll no longer see this group or its messages.",
      action: 'Remove',
      danger: true,
    });
    if (isConfirmed) await removeCommand.run({ conversationId, userId }).catch(toast.error);
  }

  async function openMemberMenu(member) {
    const { id: userId, name, photoUrl } = member;
    const options = member.isHidden ? [] : [MESSAGE, VIEW_PROFILE];
    if (isAdmin && !member.isAdmin && !member.isHidden) options.push(MAKE_ADMIN);
    if (isAdmin) options.push(REMOVE);

    const choice = await choose({ title: name, options });
    if (choice === 'message') navigation.navigate('DirectChat', { userId, name, photoUrl });
    if (choice === 'profile') navigation.navigate('Contact', { contactId: userId });
    if (choice === 'admin')
      await addAdminCommand.run({ conversationId, userId }).catch(toast.error);
    if (choice === 'remove') await confirmRemoval(member);
  }

  async function leaveGroup() {
    const isLastMember = group.memberIds.length === 1;
    const isConfirmed = await confirm({
      title: `Leave ${group.name}?`,
      message: isLastMember
        ? "You're its last member, so the group and its messages will be deleted."
        : "The group carries on without you, and you'll no longer see its messages.",
      action: 'Leave',
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await leaveCommand.run({ conversationId });
      navigation.popToTop();
      toast.show(`You left ${group.name}.`);
    } catch (error) {
      toast.error(error);
    }
  }

  const hasMemberMenu = (member) => member.id !== uid && (isAdmin || !member.isHidden);

  return { hasMemberMenu, openMemberMenu, leaveGroup, isLeaving: leaveCommand.isBusy };
}
