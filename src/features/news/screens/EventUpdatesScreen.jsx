import { Screen } from '../../../components';
import { EventCard } from '../../events';
import { useActiveOrg } from '../../organizations';
import PostList from '../components/feed/PostList';
import { useEventPosts } from '../hooks/useEventPosts';
import { useReaderState } from '../hooks/useReaderState';

const NO_UPDATES = {
  icon: 'megaphone-outline',
  title: 'No updates yet',
  hint: 'News about this event will appear here.',
};

export default function EventUpdatesScreen({ navigation, route }) {
  const { orgId, eventId } = route.params;
  const { isStaff } = useActiveOrg();
  const posts = useEventPosts(eventId);
  const { isUnread } = useReaderState(orgId);
  const openComposer = () => navigation.navigate('ComposePost', { eventId });

  return (
    <Screen
      title="Updates"
      fab={isStaff && { icon: 'create', label: 'Write an update', onPress: openComposer }}
    >
      <PostList
        compact
        query={posts}
        isUnread={isUnread}
        header={<EventCard orgId={orgId} eventId={eventId} />}
        empty={NO_UPDATES}
      />
    </Screen>
  );
}
