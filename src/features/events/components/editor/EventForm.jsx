import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  FormError,
  Inline,
  MenuRow,
  Notice,
  Screen,
  Section,
  Stack,
} from '../../../../components';
import { useEventForm } from '../../hooks/useEventForm';
import DetailFields from './DetailFields';
import DiscardButton from './DiscardButton';
import PreviewSheet from './PreviewSheet';
import ScheduleFields from './ScheduleFields';
import TicketFields from './TicketFields';
import VenueFields from './VenueFields';

export default function EventForm({ stored, defaultValues, isOutdated, onReload }) {
  const editor = useEventForm({ stored, defaultValues });
  const { form, runningAction } = editor;
  const isDraft = !stored || stored.event.status === 'draft';
  const hasConflict = isOutdated && !runningAction;

  const footer = (
    <>
      {hasConflict ? (
        <Notice
          tone="warning"
          message="This event has changed since you opened it. Load the changes to save; your own edits stay."
          action={{ title: 'Load', label: 'Load the changes', onPress: onReload }}
        />
      ) : (
        <FormError form={form} />
      )}
      <Inline>
        <Button
          kind={isDraft ? 'tinted' : 'primary'}
          title={isDraft ? 'Save draft' : 'Save changes'}
          busy={runningAction === 'save'}
          disabled={hasConflict}
          onPress={editor.saveEvent}
          style={styles.button}
        />
        {isDraft && (
          <Button
            title="Publish"
            busy={runningAction === 'publish'}
            disabled={hasConflict}
            onPress={editor.publishEvent}
            style={styles.button}
          />
        )}
      </Inline>
    </>
  );

  return (
    <Screen
      scroll
      title={stored ? 'Edit event' : 'New event'}
      actions={
        <Button
          kind="plain"
          size="small"
          icon="eye-outline"
          title="Preview"
          onPress={editor.openPreview}
        />
      }
      offlineNote="Your edits are kept on this phone."
      footer={footer}
    >
      <Stack gap="xl">
        <DetailFields form={form} />
        <ScheduleFields form={form} isDraft={isDraft} />
        <VenueFields form={form} />
        <TicketFields
          form={form}
          currency={editor.currency}
          storedTypes={stored?.ticketTypes ?? []}
        />
        <Section title="Program">
          <Card divided>
            <MenuRow
              icon="list-outline"
              title="Sessions"
              hint="Times, rooms and presentations"
              onPress={() => editor.openAgendaRoute('Agenda')}
            />
            <MenuRow
              icon="mic-outline"
              title="Speakers"
              hint="Photos and biographies"
              onPress={() => editor.openAgendaRoute('Speakers')}
            />
          </Card>
        </Section>
        <DiscardButton form={form} />
      </Stack>
      <PreviewSheet preview={editor.preview} onClose={editor.closePreview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
