import { countOf } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { Button, Icon, Inline, Section, Stack, Text } from '../../../../components';
import { useNow } from '../../../../data';
import { findConflictingNoteIds } from '../../services/notes';
import EditNoteSheet from './EditNoteSheet';
import NoteCard from './NoteCard';

const INITIAL_NOTE_COUNT = 4;
const PAGE_SIZE = 20;

export default function NotesSection({ contact }) {
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  const [editedNote, setEditedNote] = useState(null);
  const { notes } = contact;
  const conflictingIds = findConflictingNoteIds(notes);
  const nextPageCount = Math.min(PAGE_SIZE, notes.length - visibleCount);

  const privacyLabel = (
    <Inline gap="xs">
      <Icon name="lock-closed" size={13} />
      <Text variant="secondary">Only you see these</Text>
    </Inline>
  );
  return (
    <Section title="Notes" action={privacyLabel}>
      <Stack gap="sm">
        {notes.length === 0 && (
          <Text tone="secondary">No notes yet. Write down what you talked about, or promised.</Text>
        )}
        {notes.slice(0, visibleCount).map((note) => (
          <NoteCard
            key={note.id}
            note={note}
            now={now}
            isConflicting={conflictingIds.has(note.id)}
            onPress={() => setEditedNote(note)}
          />
        ))}
        {nextPageCount > 0 && (
          <Button
            kind="plain"
            size="small"
            title={`Show ${countOf(nextPageCount, 'earlier note')}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Stack>
      {editedNote && (
        <EditNoteSheet contact={contact} note={editedNote} onClosed={() => setEditedNote(null)} />
      )}
    </Section>
  );
}
