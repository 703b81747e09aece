import { roleLine } from '@lapel/functions/shared/profile';
import { StyleSheet } from 'react-native';
import { Avatar, Icon, Inline, Stack, Text } from '../../../../components';
import { useToday } from '../../../../data';
import { space } from '../../../../theme';
import { formatShortDate } from '../../services/followUps';

function formatMeeting({ metAt, metOn }, today) {
  const date = metOn && formatShortDate(metOn, today);
  if (metAt && date) return `Met at ${metAt}, ${date}`;
  if (metAt) return `Met at ${metAt}`;
  return date ? `Met on ${date}` : null;
}

export default function ProfileHeader({ person }) {
  const role = roleLine(person);
  const meeting = formatMeeting(person, useToday());
  return (
    <Stack gap={2} align="center" style={styles.header}>
      <Avatar id={person.id} name={person.name} photoUrl={person.photoUrl} size={88} />
      <Text role="heading" variant="hero" align="center" style={styles.name}>
        {person.name}
      </Text>
      {person.pronouns ? <Text variant="secondary">{person.pronouns}</Text> : null}
      {role ? (
        <Text tone="secondary" align="center">
          {role}
        </Text>
      ) : null}
      {meeting && (
        <Inline gap="xs" style={styles.meeting}>
          <Icon name="location-outline" size={14} />
          <Text variant="secondary" align="center" style={styles.meetingText}>
            {meeting}
          </Text>
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -space.sm },
  name: { marginTop: space.sm },
  meeting: { maxWidth: '100%', marginTop: 2 },
  meetingText: { flexShrink: 1 },
});
