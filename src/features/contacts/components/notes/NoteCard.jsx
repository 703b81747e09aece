import { formatDay } from '@lapel/functions/shared/format';
import { Icon, Inline, Text, Touchable } from '../../../../components';
import { useDraft, useOnline } from '../../../../data';
import { radius, themedStyles } from '../../../../theme';
import { getEditDraftKey, getNoteKind } from '../../services/notes';

function getStatusLabel({ isConflicting, hasDraft, isUnsent }) {
  if (isConflicting) return 'Edited on two devices';
  if (hasDraft) return 'Unsaved edit';
  return isUnsent ? 'Waiting to sync' : null;
}

export default function NoteCard({ note, now, isConflicting, onPress }) {
  const styles = useStyles();
  const isOnline = useOnline();
  const [draft] = useDraft(getEditDraftKey(note), null);
  const kind = getNoteKind(note);
  const statusLabel = getStatusLabel({
    isConflicting,
    hasDraft: draft !== null,
    isUnsent: note.isPending && !isOnline,
  });

  return (
    <Touchable accessibilityHint="Edit or delete this note" onPress={onPress} style={styles.card}>
      <Inline gap="xs" wrap>
        <Icon name={kind.icon} size={13} />
        <Text variant="secondary" style={styles.heading}>
          {`${formatDay(note.notedAt, now)} · ${kind.label}`}
        </Text>
        {statusLabel && (
          <Text variant="caption" weight="medium" tone="warning">
            {statusLabel}
          </Text>
        )}
      </Inline>
      <Text>{note.text}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  heading: { flexGrow: 1 },
}));
