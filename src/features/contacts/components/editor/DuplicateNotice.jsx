import { extractDigits } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../../components';
import { useContacts } from '../../hooks/useContacts';

function getMatchKeys({ emails, phones }) {
  const emailKeys = emails.map((email) => email.trim().toLowerCase());
  return [...emailKeys, ...phones.map(extractDigits)].filter(Boolean);
}

/** Warns when an email or phone in `form` already belongs to a saved contact. */
export default function DuplicateNotice({ form }) {
  const navigation = useNavigation();
  const contacts = useContacts().data;
  const [emails, phones] = useWatch({ control: form.control, name: ['emails', 'phones'] });

  const contactsByKey = useMemo(() => {
    const index = new Map();
    for (const contact of contacts ?? []) {
      for (const key of getMatchKeys(contact)) index.set(key, contact);
    }
    return index;
  }, [contacts]);

  const matchedKey = getMatchKeys({ emails, phones }).find((key) => contactsByKey.has(key));
  // After submitting, the match is the new contact itself.
  if (!matchedKey || form.isSubmitting || form.formState.isSubmitSuccessful) return null;

  const { id, name } = contactsByKey.get(matchedKey);
  return (
    <Notice
      tone="warning"
      message={`${name} already has this ${matchedKey.includes('@') ? 'email' : 'number'}.`}
      action={{
        title: 'View',
        label: `View ${name}`,
        onPress: () => navigation.navigate('Contact', { contactId: id }),
      }}
    />
  );
}
