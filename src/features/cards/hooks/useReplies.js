import { dateIn } from '@lapel/functions/shared/dates';
import { getCardSettingsPath, getReplyPath } from '@lapel/functions/shared/paths/cards';
import { buildRepliesQuery } from '@lapel/functions/shared/queries/cards';
import { formatPeopleCount } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { mergeChange, removeChange, useCollection, useData, useUid } from '../../../data';
import { buildAddContactChanges, buildSetNoteChanges } from '../../contacts';

export const useReplies = () => useCollection(buildRepliesQuery({ ownerId: useUid() }));

/** The contact and its note take the id of `reply`, so accepting on two phones makes one of each. */
function buildAcceptChanges(uid, reply) {
  const { id, name, company, email, phone, message, createdAt } = reply;
  const fields = {
    name,
    company,
    emails: email ? [email] : [],
    phones: phone ? [phone] : [],
    metOn: dateIn(undefined, createdAt),
  };
  const note = { id, kind: 'note', text: `They wrote: ${message}`, notedAt: createdAt };
  return [
    ...buildAddContactChanges(uid, id, fields, Date.now()),
    ...(message ? buildSetNoteChanges(uid, { id, name }, note) : []),
    removeChange(getReplyPath(uid, id)),
  ];
}

export function useReplyActions() {
  const data = useData();
  const navigation = useNavigation();
  const { confirm } = useDialogs();

  async function acceptReply(reply) {
    await data.write(buildAcceptChanges(data.uid, reply), { label: `Saving ${reply.name}` });
    const openContact = () => navigation.navigate('Contact', { contactId: reply.id });
    toast.show(`${reply.name} is in your contacts.`, {
      action: { title: 'View', onPress: openContact },
    });
  }

  async function dismissReplies(replies) {
    const subject = replies.length === 1 ? replies[0].name : formatPeopleCount(replies.length);
    const isConfirmed = await confirm({
      title: `Dismiss ${subject}?`,
      message: "Their details are deleted, and they aren't told.",
      action: 'Dismiss',
      danger: true,
    });
    if (!isConfirmed) return;
    const changes = replies.map((reply) => removeChange(getReplyPath(data.uid, reply.id)));
    await data.write(changes, { label: `Dismissing ${subject}` });
  }

  function setAcceptsReplies(acceptsReplies) {
    const change = mergeChange(getCardSettingsPath(data.uid), { acceptsReplies });
    return data.write([change], { label: "Your card's web form" });
  }

  return {
    acceptReply: (reply) => acceptReply(reply).catch(toast.error),
    dismissReplies: (replies) => dismissReplies(replies).catch(toast.error),
    setAcceptsReplies: (value) => setAcceptsReplies(value).catch(toast.error),
  };
}
