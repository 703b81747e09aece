import { parseAudience } from '@lapel/functions/shared/news/audience';
import { MAX_TITLE_LENGTH, POST_TYPE_LABELS } from '@lapel/functions/shared/news/post';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Cover,
  Field,
  Inline,
  Segments,
  Stack,
  Text,
  Touchable,
} from '../../../../components';
import { radius, space } from '../../../../theme';
import { EventPickerSheet, useEvent } from '../../../events';
import { usePostImagePicker } from '../../hooks/usePostImagePicker';
import EditorInput from './EditorInput';

const TYPE_OPTIONS = Object.entries(POST_TYPE_LABELS).map(([value, label]) => ({ value, label }));
const COUNTER_THRESHOLD = 0.8 * MAX_TITLE_LENGTH;

function TitleField({ value, error, onChange }) {
  const { length } = [...value];
  const counter = length >= COUNTER_THRESHOLD && (
    <Text variant="secondary" tone={length > MAX_TITLE_LENGTH ? 'danger' : 'secondary'}>
      {`${length} / ${MAX_TITLE_LENGTH}`}
    </Text>
  );
  return (
    <Field error={error} note={counter}>
      <EditorInput
        label="Title"
        placeholder="Title"
        variant="hero"
        aria-invalid={Boolean(error)}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={value}
        onChangeText={(title) => onChange(title.replace(/\n/g, ' '))}
      />
    </Field>
  );
}

function LinkedEventChip({ orgId, content, onChange }) {
  const { eventId, audience } = content;
  const { data: event } = useEvent({ orgId, eventId });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const title = event?.title ?? 'the event';

  // The audience determines the linked event, so it changes in the publish sheet.
  if (parseAudience(audience).eventId) {
    return <Text variant="secondary">{`For registrants of ${title}`}</Text>;
  }
  return (
    <>
      {eventId ? (
        <Chip
          icon="calendar-outline"
          trailingIcon="close"
          label={`About ${title}`}
          aria-label={`Unlink ${title}`}
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip icon="calendar-outline" label="Link an event" onPress={() => setPickerOpen(true)} />
      )}
      <EventPickerSheet
        visible={isPickerOpen}
        value={eventId}
        onChange={onChange}
        onClose={() => setPickerOpen(false)}
      />
    </>
  );
}

/** The fields above the body: type, cover, linked event and title. */
export default function PostFields({ orgId, postId, postEdit, titleError }) {
  const { content, status, updateContent } = postEdit;
  const pickImage = usePostImagePicker({
    orgId,
    onPicked: (coverUrl) => updateContent({ coverUrl }),
  });

  function changeCover() {
    const removeCover = () => updateContent({ coverUrl: null });
    pickImage({ title: 'Cover', onRemove: content.coverUrl ? removeCover : undefined });
  }

  return (
    <Stack gap="sm" style={styles.fields}>
      {status !== 'published' && (
        <Segments
          label="Type"
          options={TYPE_OPTIONS}
          value={content.type}
          onChange={(type) => updateContent({ type })}
        />
      )}
      {content.coverUrl ? (
        <Touchable label="Change cover" onPress={changeCover}>
          <Cover id={postId} path={content.coverUrl} style={styles.cover} />
        </Touchable>
      ) : null}
      <Inline wrap style={styles.chips}>
        {!content.coverUrl && <Chip icon="image-outline" label="Add cover" onPress={changeCover} />}
        <LinkedEventChip
          orgId={orgId}
          content={content}
          onChange={(eventId) => updateContent({ eventId })}
        />
      </Inline>
      <TitleField
        value={content.title}
        error={titleError}
        onChange={(title) => updateContent({ title })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen's gap, because the title and body inputs have their own padding.
  fields: { marginBottom: -space.lg },
  cover: { marginTop: space.xs, borderRadius: radius.card },
  chips: { rowGap: 0 },
});
