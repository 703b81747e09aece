import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { useCommand } from '../../../data';

const DELETE_OPTION = {
  value: 'deleteDraft',
  label: 'Delete draft',
  icon: 'trash-outline',
  danger: true,
};
const DISCARD_OPTION = {
  value: 'discardChanges',
  label: 'Discard changes',
  icon: 'close-circle-outline',
  danger: true,
};
const UNSCHEDULE_OPTION = {
  value: 'unschedulePost',
  label: 'Cancel the schedule',
  hint: 'It goes back to Drafts',
  icon: 'time-outline',
};
const OPTIONS_BY_STATUS = {
  draft: [DELETE_OPTION],
  scheduled: [UNSCHEDULE_OPTION, DISCARD_OPTION],
  published: [DISCARD_OPTION],
};

/** Returns a function that opens the composer's overflow menu. */
export function useComposerMenu({ orgId, postId, postEdit }) {
  const navigation = useNavigation();
  const { choose, confirm } = useDialogs();
  const unscheduleCommand = useCommand('unschedulePost');

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: "It's deleted for all staff, and can't be brought back.",
      action: 'Delete',
      danger: true,
    });
    if (!isConfirmed) return;
    await Promise.all([postEdit.finishEdit(), postEdit.deleteDraft()]);
    navigation.goBack();
  }

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'The post stays as it was.',
      action: 'Discard',
      danger: true,
    });
    if (!isConfirmed) return;
    await postEdit.finishEdit();
    navigation.goBack();
  }

  async function unschedulePost() {
    await unscheduleCommand.run({ orgId, postId });
    toast.show("It's a draft again.");
  }

  return async function openMenu() {
    const actions = { deleteDraft, discardChanges, unschedulePost };
    const choice = await choose({
      title: 'Post options',
      options: OPTIONS_BY_STATUS[postEdit.status],
    });
    if (choice) await actions[choice]().catch(toast.error);
  };
}
