import { findMatchingTags } from '@lapel/functions/shared/events/recommendations';
import { StyleSheet } from 'react-native';
import { Cover, Inline, Pill, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { useInterests } from '../hooks/useRecommendedEvents';
import EventDescription from './EventDescription';
import EventFacts from './EventFacts';
import EventStatusNotice from './EventStatusNotice';

/** Shared by the detail screen and the editor's preview. `children` go above the description. */
export default function EventOverview({ event, hostName, now, children }) {
  const matchingTags = findMatchingTags(event, useInterests());
  return (
    <Stack gap="lg">
      <Cover
        id={event.id}
        path={event.coverUrl}
        height={event.coverUrl ? 200 : 156}
        style={styles.cover}
      />
      <Stack gap="sm">
        {hostName ? (
          <Text variant="label" tone="accent">
            Hosted by {hostName}
          </Text>
        ) : null}
        <Text role="heading" variant="hero">
          {event.title}
        </Text>
        {event.tags.length > 0 && (
          <Inline wrap gap={6}>
            {event.tags.map((tag) => (
              <Pill
                key={tag}
                label={tag}
                tone={matchingTags.includes(tag) ? 'accent' : 'neutral'}
              />
            ))}
          </Inline>
        )}
      </Stack>
      <EventStatusNotice event={event} now={now} />
      <EventFacts event={event} now={now} />
      {children}
      {event.description ? <EventDescription text={event.description} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -space.gutter, marginTop: -space.sm },
});
