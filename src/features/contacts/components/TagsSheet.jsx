import { useState } from 'react';
import { FormField, Sheet, SubmitButton, useSchemaForm } from '../../../components';
import { useUndoableActions } from '../hooks/useUndoableActions';
import { describeContacts } from '../services/contactActions';
import { tagsSchema } from '../services/formSchemas';
import { applyTagChanges, diffTags, getCommonTags } from '../services/tags';
import ContactTagField from './ContactTagField';

/** Edits the tags common to `contacts`. Opens on mount; unmount it in `onClosed({ isSaved })`. */
export default function TagsSheet({ contacts, onClosed }) {
  const { updateContacts } = useUndoableActions();
  const [status, setStatus] = useState('open');
  const [initialTags] = useState(() => getCommonTags(contacts));
  const form = useSchemaForm({ schema: tagsSchema, defaultValues: { tags: initialTags } });
  const subject = describeContacts(contacts);

  const handleSave = form.submit(async ({ tags }) => {
    const tagChanges = diffTags(initialTags, tags);
    const getFields = (contact) => ({ tags: applyTagChanges(contact.tags, tagChanges) });
    if (await updateContacts(contacts, getFields, `Saved tags for ${subject}`)) setStatus('saved');
  });

  const footer = <SubmitButton form={form} title="Save tags" onPress={handleSave} />;
  return (
    <Sheet
      visible={status === 'open'}
      title={`Tag ${subject}`}
      footer={footer}
      onClose={() => setStatus('dismissed')}
      onClosed={() => onClosed({ isSaved: status === 'saved' })}
    >
      <FormField
        form={form}
        name="tags"
        as={ContactTagField}
        label="Tags"
        hint={
          contacts.length > 1 ? 'Tags that only some of them have stay as they are.' : undefined
        }
      />
    </Sheet>
  );
}
