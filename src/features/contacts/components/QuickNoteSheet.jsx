import { MAX_NOTE_LENGTH } from '@lapel/functions/shared/contacts/note';
import {
  DateField,
  FormField,
  Sheet,
  Stack,
  SubmitButton,
  useSchemaForm,
} from '../../../components';
import { useToday } from '../../../data';
import { useContactActions } from '../hooks/useContactActions';
import { useContact } from '../hooks/useContacts';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { getFollowUpPresets } from '../services/followUps';
import { quickNoteSchema } from '../services/formSchemas';
import ContactTagField from './ContactTagField';

/** Edits a note, tags and the follow-up date of `contactId`. Other props go to the `Sheet`. */
export default function QuickNoteSheet({ contactId, ...sheetProps }) {
  const contact = useContact(contactId).data;
  return contact ? <QuickNote key={contactId} contact={contact} {...sheetProps} /> : null;
}

function QuickNote({ contact, onClose, children, ...sheetProps }) {
  const actions = useContactActions();
  const today = useToday();
  // The profile's composer uses the same draft, so dismissing the sheet loses no text.
  const [draft, setDraft, clearDraft] = useNoteDraft(contact.id);
  const form = useSchemaForm({
    schema: quickNoteSchema,
    defaultValues: { text: draft.text, tags: contact.tags, followUpAt: contact.followUpAt },
  });

  const handleSave = form.submit(async ({ text, ...fields }) => {
    await actions.updateContact(contact, fields, form.formState.defaultValues);
    if (text) await actions.addNote(contact, { kind: draft.kind, text });
    clearDraft();
    form.reset({ ...fields, text: '' });
    onClose();
  });

  const footer = <SubmitButton form={form} title="Save" onPress={handleSave} />;
  return (
    <Sheet title={`Remember ${contact.name}`} footer={footer} onClose={onClose} {...sheetProps}>
      <Stack gap="lg">
        {children}
        <FormField
          form={form}
          name="text"
          label="Note"
          placeholder="What did you talk about?"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          onChange={(text) => setDraft({ ...draft, text })}
        />
        <FormField
          form={form}
          name="followUpAt"
          as={DateField}
          label="Follow up"
          min={today}
          presets={getFollowUpPresets(today)}
          clearable
        />
        <FormField form={form} name="tags" as={ContactTagField} label="Tags" />
      </Stack>
    </Sheet>
  );
}
