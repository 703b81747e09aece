import { MAX_NOTE_LENGTH } from '@lapel/functions/shared/contacts/note';
import {
  Button,
  DateField,
  FormError,
  FormField,
  Sheet,
  Stack,
  useSchemaForm,
} from '../../../components';
import { useContactActions } from '../hooks/useContactActions';
import { useContact } from '../hooks/useContacts';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { useToday } from '../hooks/useToday';
import { followUpPresets } from '../services/followUps';
import { quickNoteForm } from '../services/forms';
import ContactTagField from './ContactTagField';

/** A note, tags and a follow-up while the meeting is fresh. Other props go to the sheet. */
export default function QuickNoteSheet({ contactId, ...sheet }) {
  const contact = useContact(contactId).data;
  return contact ? <QuickNote key={contactId} contact={contact} {...sheet} /> : null;
}

function QuickNote({ contact, onClose, children, ...sheet }) {
  const actions = useContactActions();
  const today = useToday();
  // Shared with the profile, where a note that was dismissed half-typed is waiting.
  const [draft, setDraft, clearDraft] = useNoteDraft(contact.id);
  const form = useSchemaForm({
    schema: quickNoteForm,
    defaultValues: { text: draft.text, tags: contact.tags, followUpAt: contact.followUpAt },
  });

  const save = form.submit(async ({ text, ...fields }) => {
    await actions.update(contact, fields, form.formState.defaultValues);
    if (text) await actions.addNote(contact, { kind: draft.kind, text });
    clearDraft();
    form.reset({ ...fields, text: '' });
    onClose();
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button title="Save" busy={form.isSubmitting} onPress={save} />
    </>
  );
  return (
    <Sheet title={`Remember ${contact.name}`} footer={footer} onClose={onClose} {...sheet}>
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
        <FormField form={form} name="tags" as={ContactTagField} label="Tags" />
        <FormField
          form={form}
          name="followUpAt"
          as={DateField}
          label="Follow up"
          min={today}
          presets={followUpPresets(today)}
          clearable
        />
      </Stack>
    </Sheet>
  );
}
