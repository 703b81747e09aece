import { MAX_NOTE_LENGTH } from '@lapel/functions/shared/contacts/note';
import { dateIn, instantAt, timeIn } from '@lapel/functions/shared/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  DateField,
  FormError,
  FormField,
  Inline,
  Segments,
  Sheet,
  Stack,
  useSchemaForm,
} from '../../../../components';
import { useToday } from '../../../../data';
import { useContactActions } from '../../hooks/useContactActions';
import { useUndoableActions } from '../../hooks/useUndoableActions';
import { noteEditSchema } from '../../services/formSchemas';
import { getEditDraftKey, NOTE_KIND_OPTIONS } from '../../services/notes';

/** Edits or deletes `note`. Opens on mount; unmount it in `onClosed`. */
export default function EditNoteSheet({ contact, note, onClosed }) {
  const today = useToday();
  const { editNote } = useContactActions();
  const { deleteNote } = useUndoableActions();
  const [isVisible, setIsVisible] = useState(true);
  const initialDate = dateIn(undefined, note.notedAt);
  const form = useSchemaForm({
    schema: noteEditSchema,
    defaultValues: { kind: note.kind, text: note.text, date: initialDate },
    draftKey: getEditDraftKey(note),
  });

  function getNotedAt(date) {
    if (date === initialDate) return note.notedAt;
    return Number(instantAt({ date, time: timeIn(undefined, note.notedAt) }));
  }

  const handleSave = form.submit(async ({ kind, text, date }) => {
    const isChanged = kind !== note.kind || text !== note.text || date !== initialDate;
    if (isChanged) await editNote(contact, note, { kind, text, notedAt: getNotedAt(date) });
    setIsVisible(false);
  });

  function handleDiscard() {
    form.discard();
    setIsVisible(false);
  }

  async function handleDelete() {
    if (await deleteNote(contact, note)) setIsVisible(false);
  }

  const secondaryButtonProps = form.formState.isDirty
    ? { kind: 'neutral', title: 'Discard changes', onPress: handleDiscard }
    : { kind: 'danger', title: 'Delete note', onPress: handleDelete };
  const footer = (
    <>
      <FormError form={form} />
      <Inline>
        <Button {...secondaryButtonProps} style={styles.button} />
        <Button title="Save" busy={form.isSubmitting} onPress={handleSave} style={styles.button} />
      </Inline>
    </>
  );
  return (
    <Sheet
      visible={isVisible}
      title="Edit note"
      footer={footer}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    >
      <Stack gap="lg">
        <FormField
          form={form}
          name="kind"
          as={Segments}
          label="Kind of note"
          options={NOTE_KIND_OPTIONS}
        />
        <FormField form={form} name="text" label="Note" multiline maxLength={MAX_NOTE_LENGTH} />
        <FormField form={form} name="date" as={DateField} label="Date" max={today} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
