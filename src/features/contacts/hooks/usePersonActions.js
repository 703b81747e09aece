import { getCallUrl, getMailUrl, getSmsUrl } from '@lapel/functions/shared/contactUrls';
import { VCARD_MIME_TYPE, writeVCard } from '@lapel/functions/shared/vcard/writeVCard';
import { useNavigation } from '@react-navigation/native';
import { toast, useDialogs } from '../../../components';
import { useDevice } from '../../../data';

/** Actions that pass `person` to a chat or to another app. Each reports its own failure. */
export function usePersonActions(person) {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const { addressBook, links, share } = useDevice();
  const { id, name, photoUrl, jobTitle, company, emails, phones, urls } = person;
  const sharedFields = { name, jobTitle, company, emails, phones, urls };

  function showError(error) {
    const settingsAction = { title: 'Settings', onPress: links.openSettings };
    toast.error(error, { action: error.reason === 'permission' ? settingsAction : undefined });
  }

  const openUrl = (url) => links.open(url).catch(showError);

  async function openOneOf(values, title, getUrl) {
    const options = values.map((value) => ({ value, label: value }));
    const value = values.length === 1 ? values[0] : await choose({ title, options });
    if (value) await openUrl(getUrl(value));
  }

  function shareVCard() {
    const text = writeVCard(sharedFields);
    return share.file({ name: `${name}.vcf`, mimeType: VCARD_MIME_TYPE, text }).catch(showError);
  }

  return {
    shareVCard,
    openChat: () => navigation.navigate('DirectChat', { userId: id, name, photoUrl }),
    startCall: () => openOneOf(phones, 'Call', getCallUrl),
    composeText: () => openOneOf(phones, 'Text', getSmsUrl),
    composeEmail: () => openOneOf(emails, 'Email', getMailUrl),
    saveToAddressBook: () => addressBook.save(sharedFields).catch(showError),
  };
}
