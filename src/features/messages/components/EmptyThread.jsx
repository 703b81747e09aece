import { ROOM_OPEN_DAYS } from '@lapel/functions/shared/messages';
import { QueryView, Spinner, Stack } from '../../../components';

const HINTS = {
  direct: 'This chat is between the two of you. Staff see a message only if it is reported.',
  group: 'This chat is for the people in this group. Staff see a message only if it is reported.',
  eventRoom: `Attendees and staff can chat here until ${ROOM_OPEN_DAYS} days after the event.`,
};

/** The loading, failed, offline and empty states of a thread that has no visible message. */
export default function EmptyThread({ conversation, query }) {
  // `query.data` can hold messages that a block hides.
  const visibleQuery = { ...query, data: query.data && [] };
  const loadOlderAction = { title: 'Show older messages', onPress: () => query.loadMore() };
  return (
    <QueryView
      query={visibleQuery}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'Say hello',
        hint: HINTS[conversation.kind],
        action: query.hasMore ? loadOlderAction : null,
      }}
      skeleton={
        <Stack fill justify="center">
          <Spinner label="Loading messages" />
        </Stack>
      }
    />
  );
}
