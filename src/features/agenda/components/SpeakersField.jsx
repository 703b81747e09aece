import { compareText, joinLabels } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { Avatar, Button, Field, IconButton, Inline, PickerSheet, Row } from '../../../components';
import { newId } from '../../../data';

const renderAvatar = ({ id, name, photoUrl }) => (
  <Avatar id={id} name={name} photoUrl={photoUrl} size={36} />
);

const buildOption = (speaker) => ({
  value: speaker.id,
  label: speaker.name,
  hint: joinLabels(speaker.jobTitle, speaker.company),
  leading: renderAvatar(speaker),
});

/** `value` is a list of speaker ids. `onCreate(speakerId)` opens the form for a new speaker. */
export default function SpeakersField({ label, value, onChange, error, speakers, onCreate }) {
  const [isPickerOpen, setPickerOpen] = useState(false);
  const selected = value
    .map((speakerId) => speakers.find(({ id }) => id === speakerId))
    .filter(Boolean);
  const selectedIds = selected.map(({ id }) => id);
  const available = speakers
    .filter(({ id }) => !selectedIds.includes(id))
    .sort((a, b) => compareText(a.name, b.name));

  // The id is selected up front. If the speaker is never saved, the server drops it.
  function createSpeaker() {
    const speakerId = newId();
    onChange([...selectedIds, speakerId]);
    onCreate(speakerId);
  }

  return (
    <Field label={label} error={error}>
      {selected.map((speaker) => (
        <Row
          key={speaker.id}
          leading={renderAvatar(speaker)}
          title={speaker.name}
          trailing={
            <IconButton
              icon="close"
              size={20}
              label={`Remove ${speaker.name}`}
              onPress={() => onChange(selectedIds.filter((id) => id !== speaker.id))}
            />
          }
        />
      ))}
      <Inline wrap>
        {available.length > 0 && (
          <Button
            kind="tinted"
            size="small"
            icon="people-outline"
            title="Choose a speaker"
            onPress={() => setPickerOpen(true)}
          />
        )}
        <Button kind="tinted" size="small" icon="add" title="New speaker" onPress={createSpeaker} />
      </Inline>
      <PickerSheet
        visible={isPickerOpen}
        title="Choose a speaker"
        options={available.map(buildOption)}
        onChange={(speakerId) => onChange([...selectedIds, speakerId])}
        onClose={() => setPickerOpen(false)}
      />
    </Field>
  );
}
