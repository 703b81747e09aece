import { mergeContactDetails } from '@lapel/functions/shared/contacts/details';
import { sameText } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialogs, useSchemaForm } from '../../../components';
import { createContactFormSchema } from '../services/formSchemas';
import { useContactActions } from './useContactActions';
import { useMeetingSuggestions } from './useMeetingSuggestions';

const ensureOneRow = (values) => (values.length > 0 ? values : ['']);

function getDefaultValues({ name, jobTitle, company, metAt, metOn, emails, phones, urls }) {
  return {
    name,
    jobTitle,
    company,
    metAt,
    metOn,
    emails: ensureOneRow(emails),
    phones: ensureOneRow(phones),
    urls: ensureOneRow(urls),
    firstNote: '',
  };
}

/** Edits the Connection of `contact`, without its held card, or adds one when `contact` is null. */
export function useContactForm(contact) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { addContact, updateContact } = useContactActions();
  const meetingSuggestions = useMeetingSuggestions();
  // Changes are computed against this snapshot, so edits synced in meanwhile are not overwritten.
  const [initialFields] = useState(() => mergeContactDetails(contact?.connection));
  const form = useSchemaForm({
    schema: createContactFormSchema(initialFields),
    defaultValues: getDefaultValues(initialFields),
    draftKey: `contact:${contact?.id ?? 'new'}`,
  });

  function findEventId(metAt) {
    if (metAt === initialFields.metAt) return initialFields.metAtEventId;
    return meetingSuggestions.find(({ label }) => sameText(label, metAt))?.eventId ?? null;
  }

  const handleSave = form.submit(async ({ firstNote, ...values }) => {
    const fields = { ...values, metAtEventId: findEventId(values.metAt) };
    if (contact) {
      await updateContact(contact, fields, initialFields);
      navigation.goBack();
    } else {
      const contactId = await addContact(fields, { noteText: firstNote });
      navigation.replace('Contact', { contactId });
    }
  });

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      action: 'Discard changes',
      danger: true,
    });
    if (!isConfirmed) return;
    form.discard();
    navigation.goBack();
  }

  return { form, meetingSuggestions, handleSave, handleDiscard };
}
