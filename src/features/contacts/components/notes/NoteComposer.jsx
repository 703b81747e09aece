import { MAX_NOTE_LENGTH, noteSchema } from '@lapel/functions/shared/contacts/note';
import { countCharacters, formatCount } from '@lapel/functions/shared/text';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { ChipBar, IconButton, Inline, Text, TextInput, toast } from '../../../../components';
import { fonts, radius, space, themedStyles, type } from '../../../../theme';
import { useContactActions } from '../../hooks/useContactActions';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { NOTE_KIND_OPTIONS } from '../../services/notes';

const COUNTER_THRESHOLD = 0.8 * MAX_NOTE_LENGTH;

/** The input for a new note. Its draft is cleared only after the outbox has persisted the note. */
export default function NoteComposer({ contact }) {
  const styles = useStyles();
  const { addNote } = useContactActions();
  const [draft, setDraft, clearDraft] = useNoteDraft(contact.id);
  const isSaving = useRef(false);
  const parsedNote = noteSchema.safeParse(draft);
  const characterCount = countCharacters(draft.text.trim());

  async function handleSave() {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await addNote(contact, parsedNote.data);
      clearDraft();
      Keyboard.dismiss();
    } catch (error) {
      toast.error(error);
    }
    isSaving.current = false;
  }

  return (
    <>
      {characterCount > 0 && (
        <ChipBar
          label="Kind of note"
          options={NOTE_KIND_OPTIONS}
          value={draft.kind}
          onChange={(kind) => setDraft({ ...draft, kind })}
        />
      )}
      <Inline align="flex-end">
        <TextInput
          multiline
          aria-label="Add a note"
          placeholder="Add a note…"
          value={draft.text}
          onChangeText={(text) => setDraft({ ...draft, text })}
          style={styles.input}
        />
        <IconButton
          filled
          icon="arrow-up"
          label="Save note"
          disabled={!parsedNote.success}
          onPress={handleSave}
        />
      </Inline>
      {characterCount >= COUNTER_THRESHOLD && <LengthCounter characterCount={characterCount} />}
    </>
  );
}

function LengthCounter({ characterCount }) {
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  const counter = `${formatCount(characterCount)} / ${formatCount(MAX_NOTE_LENGTH)}`;
  return (
    <Text
      variant="secondary"
      tone={isTooLong ? 'danger' : 'secondary'}
      role={isTooLong ? 'alert' : undefined}
    >
      {isTooLong ? `${counter}. Shorten this note, or save it as two.` : counter}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radius.sheet,
    outlineColor: colors.accent,
    backgroundColor: colors.field,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
    fieldSizing: 'content',
  },
}));
