import { MAX_DETAIL_LENGTH } from '@lapel/functions/shared/contacts/connection';
import { MAX_NOTE_LENGTH } from '@lapel/functions/shared/contacts/note';
import {
  Button,
  FallbackScreen,
  FormField,
  Notice,
  Screen,
  SubmitButton,
} from '../../../components';
import DuplicateNotice from '../components/editor/DuplicateNotice';
import MeetingFields from '../components/editor/MeetingFields';
import TextListField from '../components/editor/TextListField';
import { useContactForm } from '../hooks/useContactForm';
import { useContact } from '../hooks/useContacts';

const DELETED_STATE = {
  icon: 'person-outline',
  tone: 'neutral',
  title: 'This contact was deleted',
};

/** Edits the contact named by the `contactId` param, or adds a contact without it. */
export default function EditContactScreen({ route }) {
  const contactId = route.params?.contactId;
  const query = useContact(contactId);

  if (!contactId) return <ContactForm contact={null} />;
  if (query.data) return <ContactForm key={contactId} contact={query.data} />;
  return <FallbackScreen title="Edit contact" query={query} empty={DELETED_STATE} />;
}

function ContactForm({ contact }) {
  const { form, meetingSuggestions, handleSave, handleDiscard } = useContactForm(contact);

  const discardButton = form.formState.isDirty && (
    <Button kind="plain" size="small" title="Discard" onPress={handleDiscard} />
  );
  const footer = (
    <>
      {!contact && <DuplicateNotice form={form} />}
      <SubmitButton form={form} title="Save contact" onPress={handleSave} />
    </>
  );
  return (
    <Screen
      scroll
      title={contact ? 'Edit contact' : 'New contact'}
      actions={discardButton}
      footer={footer}
    >
      {contact?.card ? (
        <Notice
          icon="id-card-outline"
          title={contact.name}
          message="Their card keeps their name, job and details up to date. Only you see what you add here."
        />
      ) : (
        <IdentityFields form={form} />
      )}
      <TextListField form={form} name="phones" label="Phone" icon="call-outline" inputMode="tel" />
      <TextListField
        form={form}
        name="emails"
        label="Email"
        icon="mail-outline"
        inputMode="email"
      />
      <TextListField form={form} name="urls" label="Link" icon="link-outline" inputMode="url" />
      <MeetingFields form={form} suggestions={meetingSuggestions} />
      {!contact && (
        <FormField
          form={form}
          name="firstNote"
          label="Note"
          placeholder="What did you talk about?"
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      )}
    </Screen>
  );
}

function IdentityFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={80}
      />
      <FormField
        form={form}
        name="jobTitle"
        label="Job title"
        icon="briefcase-outline"
        autoCapitalize="words"
        maxLength={MAX_DETAIL_LENGTH}
      />
      <FormField
        form={form}
        name="company"
        label="Company"
        icon="business-outline"
        autoCapitalize="words"
        maxLength={MAX_DETAIL_LENGTH}
      />
    </>
  );
}
