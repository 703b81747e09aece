import { listCardUrls } from '@lapel/functions/shared/cards/card';
import { useNavigation } from '@react-navigation/native';
import { Button, Sheet, toast } from '../../../components';
import { useUid } from '../../../data';
import { CardDetails } from '../../cards';
import { useContact, useContactActions } from '../../contacts';
import { restoreCard } from '../services/cardSnapshot';

/** Shows the card snapshot of `message`. A null `message` closes the sheet. */
export default function SharedCardSheet({ message, onClose }) {
  const uid = useUid();
  const card = message && restoreCard(message.card);
  const isIncoming = Boolean(message) && message.senderId !== uid;
  return (
    <Sheet
      visible={Boolean(message)}
      title="Business card"
      onClose={onClose}
      footer={
        isIncoming && <SaveContactButton card={card} userId={message.senderId} onDone={onClose} />
      }
    >
      {card && <CardDetails card={card} />}
    </Sheet>
  );
}

function SaveContactButton({ card, userId, onDone }) {
  const navigation = useNavigation();
  const contact = useContact(userId);
  const { addContact } = useContactActions();

  function openContact() {
    onDone();
    navigation.navigate('Contact', { contactId: userId });
  }

  async function saveContact() {
    const { name, jobTitle, company, photoUrl, emails, phones } = card;
    const urls = listCardUrls(card);
    await addContact({
      contactUserId: userId,
      name,
      jobTitle,
      company,
      photoUrl,
      emails,
      phones,
      urls,
    });
    toast.show(`${name} is in your contacts.`);
  }

  if (contact.data) return <Button kind="tinted" title="View contact" onPress={openContact} />;
  return (
    <Button
      title="Save to contacts"
      icon="person-add-outline"
      busy={contact.isLoading}
      onPress={() => saveContact().catch(toast.error)}
    />
  );
}
