import { useNavigation } from '@react-navigation/native';
import { Badge, Cover, QueryView, Row, Section } from '../../../components';
import { useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useLatestPosts } from '../hooks/useLatestPosts';
import { useOfflinePosts } from '../hooks/useOfflinePosts';
import { useReaderState } from '../hooks/useReaderState';
import { formatAccessibilityLabel, formatRowSubtitle } from '../services/labels';

const POST_COUNT = 3;

export default function LatestNews() {
  const navigation = useNavigation();
  const { orgId, isStaff } = useActiveOrg();
  const latestPosts = useLatestPosts();
  const { isUnread, savedIds } = useReaderState(orgId);
  const now = useNow();
  useOfflinePosts({ orgId, posts: latestPosts.data, savedIds });

  const emptyState = {
    icon: 'newspaper-outline',
    title: 'No news yet',
    hint: 'Announcements and newsletters will appear here.',
    action: isStaff && { title: 'Write a post', onPress: () => navigation.navigate('ComposePost') },
  };

  const renderRow = (post) => (
    <Row
      key={post.id}
      leading={<Cover id={post.id} path={post.coverUrl} size={52} />}
      title={post.title}
      subtitle={formatRowSubtitle(post, now)}
      trailing={isUnread(post) && <Badge dot aria-hidden />}
      lines={2}
      label={formatAccessibilityLabel({ post, isUnread: isUnread(post), now })}
      onPress={() => navigation.navigate('Post', { orgId, postId: post.id })}
    />
  );

  return (
    <Section
      title="Latest news"
      action={{ title: 'See all', label: 'See all news', onPress: () => navigation.navigate('News') }}
    >
      <QueryView compact query={latestPosts} empty={emptyState}>
        {(posts) => posts.slice(0, POST_COUNT).map(renderRow)}
      </QueryView>
    </Section>
  );
}
