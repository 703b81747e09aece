import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { newId, useCommand } from '../../../data';
import { useActiveOrg } from '../../organizations';

const OPTIONS = [
  {
    value: 'blank',
    label: 'Write a post',
    hint: 'Start with a blank page',
    icon: 'create-outline',
  },
  {
    value: 'newsletter',
    label: 'Start a newsletter',
    hint: 'Filled with the posts since the last one and the coming events',
    icon: 'newspaper-outline',
  },
];
const DRAFTS_OPTION = { value: 'drafts', label: 'Drafts and scheduled', icon: 'documents-outline' };

/** Returns the props of staff's floating action button. */
export function useNewPostMenu({ includeDrafts }) {
  const navigation = useNavigation();
  const { orgId } = useActiveOrg();
  const { choose } = useDialogs();
  const startNewsletter = useCommand('startNewsletter');

  async function openMenu() {
    const options = includeDrafts ? [...OPTIONS, DRAFTS_OPTION] : OPTIONS;
    const choice = await choose({ title: 'New post', options });
    if (choice === 'blank') navigation.navigate('ComposePost');
    if (choice === 'drafts') navigation.navigate('PostDrafts');
    if (choice === 'newsletter') {
      const postId = newId();
      await startNewsletter.run({ orgId, postId });
      navigation.navigate('ComposePost', { postId });
    }
  }

  return {
    icon: startNewsletter.isBusy ? 'hourglass-outline' : 'create',
    label: 'New post',
    onPress: () => openMenu().catch(toast.error),
  };
}
