import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { newId, useCommand } from '../../../data';

/** Returns a function that opens staff's menu for a published post. */
export function usePostMenu() {
  const navigation = useNavigation();
  const { choose, confirm } = useDialogs();
  const pinCommand = useCommand('pinPost');
  const duplicateCommand = useCommand('duplicatePost');
  const withdrawCommand = useCommand('withdrawPost', { refreshes: ['searchPosts'] });

  const editPost = async (post) => navigation.navigate('ComposePost', { postId: post.id });

  async function togglePinned({ orgId, id: postId, pinned }) {
    await pinCommand.run({ orgId, postId, pinned: !pinned });
    toast.show(pinned ? 'Unpinned.' : 'Pinned to the top of News.');
  }

  async function duplicatePost({ orgId, id: postId }) {
    const copyId = newId();
    await duplicateCommand.run({ orgId, postId, copyId });
    navigation.navigate('ComposePost', { postId: copyId });
  }

  async function withdrawPost({ orgId, id: postId }) {
    const isConfirmed = await confirm({
      title: 'Withdraw this post?',
      message:
        "It leaves the feed and goes back to Drafts. Pushes and emails already sent can't be recalled.",
      action: 'Withdraw',
      danger: true,
    });
    if (!isConfirmed) return;
    await withdrawCommand.run({ orgId, postId });
    toast.show("Withdrawn. You'll find it in Drafts.");
    if (navigation.isFocused()) navigation.goBack();
  }

  return async function openMenu(post) {
    const actions = { editPost, togglePinned, duplicatePost, withdrawPost };
    const choice = await choose({
      title: 'Manage post',
      options: [
        { value: 'editPost', label: 'Edit', icon: 'create-outline' },
        { value: 'togglePinned', label: post.pinned ? 'Unpin' : 'Pin to top', icon: 'pin-outline' },
        { value: 'duplicatePost', label: 'Duplicate', icon: 'copy-outline' },
        { value: 'withdrawPost', label: 'Withdraw', icon: 'eye-off-outline', danger: true },
      ],
    });
    if (choice) await actions[choice](post).catch(toast.error);
  };
}
