import { addDays, dateIn, instantAt, timeIn } from '@lapel/functions/shared/dates';
import { formatDateTime } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast } from '../../../components';
import { useCommand, useCommandQuery, useNow, useOutbox } from '../../../data';
import { useOpenLink } from '../../../store';
import { useActiveOrg } from '../../organizations';

const DEFAULT_TIME = '09:00';
const SCHEDULED_POSTS_LINK = '/news/drafts?status=scheduled';

function getInitialSchedule({ scheduledAt, timezone, now }) {
  if (scheduledAt)
    return { date: dateIn(timezone, scheduledAt), time: timeIn(timezone, scheduledAt) };
  return { date: addDays(dateIn(timezone, now), 1), time: DEFAULT_TIME };
}

/** State and actions of the publish sheet. `onClose` closes the sheet. */
export function usePublishing({ postId, post, postEdit, isOpen, onClose }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { orgId, org } = useActiveOrg();
  const { timezone } = org;
  const now = useNow();
  const { content, status } = postEdit;
  const [schedulingChoice, setScheduling] = useState(null);
  const isScheduling = schedulingChoice ?? status === 'scheduled';
  const [schedule, setSchedule] = useState(() =>
    getInitialSchedule({ scheduledAt: post?.scheduledAt, timezone, now }),
  );
  const [error, setError] = useState(null);

  const publishCommand = useCommand('publishPost');
  const editCommand = useCommand('editPublishedPost', { refreshes: ['searchPosts'] });
  const testCommand = useCommand('sendPostTestMail');
  const countInput =
    isOpen && status !== 'published' ? { orgId, audience: content.audience } : null;
  const audienceCount = useCommandQuery('countPostAudience', countInput);
  const isUploading = useOutbox().waiting.some(({ input }) => input?.use === 'post');

  /** Runs the command for the post's status, and returns the confirmation text. */
  async function runCommand() {
    const input = { ...postEdit.edit, orgId, postId };
    if (status === 'published') {
      await editCommand.run(input);
      return 'Changes saved.';
    }
    await publishCommand.run({ ...input, schedule: isScheduling ? schedule : null });
    if (!isScheduling) return 'Published.';
    const scheduledAt = instantAt({ ...schedule, timezone });
    return `Scheduled for ${formatDateTime(scheduledAt, { timezone, withZone: true })}.`;
  }

  async function submitPost() {
    setError(null);
    const confirmation = await runCommand();
    await postEdit.finishEdit();
    onClose();
    const viewAction = { title: 'View', onPress: () => openLink(SCHEDULED_POSTS_LINK) };
    toast.show(confirmation, isScheduling ? { action: viewAction } : {});
    if (!navigation.isFocused()) return;
    if (status === 'published' || isScheduling) navigation.goBack();
    else navigation.replace('Post', { orgId, postId });
  }

  async function sendTestMail() {
    const { email } = await testCommand.run({ orgId, postId, content });
    toast.show(`Test sent to ${email}.`);
  }

  function updateSchedule(changes) {
    setError(null);
    setSchedule({ ...schedule, ...changes });
  }

  return {
    audienceCount,
    isScheduling,
    setScheduling,
    schedule,
    updateSchedule,
    error,
    clearError: () => setError(null),
    isUploading,
    isSubmitting: publishCommand.isBusy || editCommand.isBusy,
    submitPost: () => submitPost().catch(setError),
    isSendingTest: testCommand.isBusy,
    sendTestMail: () => sendTestMail().catch(toast.error),
  };
}
