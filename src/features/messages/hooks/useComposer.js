import { MAX_MESSAGE_LENGTH } from '@lapel/functions/shared/messages';
import { countCharacters } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { toast, useDialogs, usePhotoPicker } from '../../../components';
import { useData, useDraft } from '../../../data';
import { useMyCard } from '../../cards';
import { useAskForPush } from '../../notifications';
import { buildCardSnapshot } from '../services/cardSnapshot';
import { getEditDraftKey, getTextDraftKey } from '../services/draftKeys';
import { editMessage } from '../services/messageWrites';
import { useSendMessage } from './useSendMessage';

const ATTACHMENT_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
  { value: 'card', label: 'My business card', icon: 'id-card-outline' },
];

/** `target` is the result of `useComposerTarget`. An attachment is `{ photo }` or `{ card }`. */
export function useComposer({ conversation, target, onSent }) {
  const { replyTo, editedMessage } = target;
  const data = useData();
  const { choose } = useDialogs();
  const photoPicker = usePhotoPicker();
  const card = useMyCard().data;
  const askForPush = useAskForPush();
  const sendMessage = useSendMessage(conversation);
  const [attachment, setAttachment] = useState(null);
  const draftKey = editedMessage
    ? getEditDraftKey(editedMessage.id)
    : getTextDraftKey(conversation.id);
  const [text, setText, clearText] = useDraft(draftKey, editedMessage?.text ?? '');

  const trimmedText = text.trim();
  const characterCount = countCharacters(trimmedText);
  const hasAttachment = Boolean(
    editedMessage ? editedMessage.imageUrl || editedMessage.card : attachment,
  );
  const canSubmit = (characterCount > 0 || hasAttachment) && characterCount <= MAX_MESSAGE_LENGTH;

  function attachCard() {
    if (card) setAttachment({ card: buildCardSnapshot(card) });
    else toast.error("Your card isn't on this phone yet. Connect and try again.");
  }

  async function attachPhoto(source) {
    const photo = await photoPicker.pick({ source });
    if (photo) setAttachment({ photo });
  }

  async function chooseAttachment() {
    const choice = await choose({ title: 'Attach', options: ATTACHMENT_OPTIONS });
    if (choice === 'card') attachCard();
    else if (choice) await attachPhoto(choice);
  }

  async function uploadPhoto(photo) {
    const imageUrl = await data.uploadImage({ photo, use: 'chat' });
    return { imageUrl, imageAspectRatio: photo.width / photo.height };
  }

  /** Clears the composer first, so that a second tap sends nothing, and restores it on failure. */
  async function submitMessage() {
    clearText();
    setAttachment(null);
    target.endReply();
    try {
      const imageFields = attachment?.photo ? await uploadPhoto(attachment.photo) : {};
      await sendMessage({
        ...imageFields,
        text: trimmedText,
        card: attachment?.card ?? null,
        replyToId: replyTo?.id ?? null,
      });
    } catch (error) {
      setText(text);
      setAttachment(attachment);
      toast.error(error);
      return;
    }
    onSent();
    if (conversation.kind !== 'eventRoom') await askForPush('Know as soon as someone replies.');
  }

  function closeEdit() {
    clearText();
    target.endEdit();
  }

  async function submitEdit() {
    try {
      if (trimmedText !== editedMessage.text) await editMessage(data, editedMessage, trimmedText);
      closeEdit();
    } catch (error) {
      toast.error(error);
    }
  }

  return {
    text,
    setText,
    characterCount,
    attachment,
    isPreparingPhoto: photoPicker.isBusy,
    chooseAttachment,
    removeAttachment: () => setAttachment(null),
    closeEdit,
    canSubmit,
    handleSubmit: editedMessage ? submitEdit : submitMessage,
  };
}
