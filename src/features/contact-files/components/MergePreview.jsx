import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { formatDate } from '@lapel/functions/shared/format';
import { roleLine } from '@lapel/functions/shared/profile';
import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Inline, Pill, Stack, Text } from '../../../components';
import { useTheme } from '../../../theme';

/** Returns the `{ icon, text }` lines under the merged contact's name. */
function listDetails({ primary, fields, movedNotes, overflowNotes }) {
  const noteCount = primary.notes.length + movedNotes.length + overflowNotes.length;
  const details = [
    ...fields.emails.map((text) => ({ icon: 'mail-outline', text })),
    ...fields.phones.map((text) => ({ icon: 'call-outline', text })),
    ...fields.urls.map((text) => ({ icon: 'globe-outline', text })),
  ];
  if (fields.metAt) details.push({ icon: 'location-outline', text: `Met at ${fields.metAt}` });
  if (fields.followUpAt) {
    details.push({ icon: 'alarm-outline', text: `Follow up on ${formatDate(fields.followUpAt)}` });
  }
  if (noteCount > 0)
    details.push({ icon: 'document-text-outline', text: countOf(noteCount, 'note') });
  return details;
}

export default function MergePreview({ plan }) {
  const { primary, fields } = plan;
  const position = roleLine(fields);
  const { isLargeText } = useTheme();
  const stagePill = <Pill label={STAGE_LABELS[fields.stage]} />;
  return (
    <Card role="group" aria-label="Merged contact">
      <Stack gap="md">
        <Inline gap="md" align="center">
          <Avatar id={primary.id} name={fields.name} photoUrl={primary.photoUrl} />
          <Stack fill gap={1}>
            <Text variant="rowTitle">{fields.name}</Text>
            {position ? <Text variant="secondary">{position}</Text> : null}
            {isLargeText && stagePill}
          </Stack>
          {!isLargeText && stagePill}
        </Inline>
        {listDetails(plan).map(({ icon, text }, index) => (
          <Inline key={index} gap="md" align="center">
            <Icon name={icon} size={18} />
            <Text style={styles.detail}>{text}</Text>
          </Inline>
        ))}
        {fields.tags.length > 0 && (
          <Inline wrap gap={6}>
            {fields.tags.map((tag) => (
              <Pill key={tag} label={tag} tone="neutral" />
            ))}
          </Inline>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
});
