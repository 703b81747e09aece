import { buildExcerpt } from '@lapel/functions/shared/messages';
import { toast, useCopyText, useDialogs } from '../../../components';
import { useData, useDevice, useOutbox } from '../../../data';
import { useBlockActions } from '../../privacy';
import { formatSenderName } from '../services/conversationList';
import { listMessageOptions } from '../services/messageOptions';
import { deleteMessage } from '../services/messageWrites';
import { useSendMessage } from './useSendMessage';

/** Returns a function that opens the long-press menu of a message and runs the chosen action. */
export function useMessageMenu({ conversation, onReply, onEdit, onReport }) {
  const data = useData();
  const outbox = useOutbox();
  const { haptics } = useDevice();
  const copyText = useCopyText();
  const { choose, confirm } = useDialogs();
  const { blockPerson } = useBlockActions();
  const sendMessage = useSendMessage(conversation);

  async function confirmDeletion(message) {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It will be deleted for everyone.',
      action: 'Delete message',
      danger: true,
    });
    if (isConfirmed) await deleteMessage(data, message);
  }

  async function confirmDiscard(message) {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: "It was never sent, so it can't be brought back.",
      action: 'Discard message',
      danger: true,
    });
    if (isConfirmed) await outbox.discard(message.operationId);
  }

  /** Sends a new message, because the rules also refuse one whose `senderName` is out of date. */
  async function resendMessage({ text, imageUrl, imageAspectRatio, card, replyToId, operationId }) {
    await sendMessage({ text, imageUrl, imageAspectRatio, card, replyToId });
    await outbox.discard(operationId);
  }

  const actions = {
    reply: onReply,
    copy: (message) => copyText(message.text),
    edit: onEdit,
    delete: confirmDeletion,
    report: onReport,
    block: (message) => blockPerson({ userId: message.senderId, name: message.senderName }),
    resend: resendMessage,
    discard: confirmDiscard,
  };

  return async (message) => {
    haptics.select();
    const choice = await choose({
      title: formatSenderName(message, data.uid),
      message: buildExcerpt(message).text,
      options: listMessageOptions({ message, uid: data.uid, canPost: conversation.canPost }),
    });
    try {
      if (choice) await actions[choice](message);
    } catch (error) {
      toast.error(error);
    }
  };
}
