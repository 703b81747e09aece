import { useNavigation } from '@react-navigation/native';
import { QueryView, Section } from '../../../components';
import { useActiveOrg } from '../../organizations';
import { useLatestPosts } from '../hooks/useLatestPosts';
import { useOfflinePosts } from '../hooks/useOfflinePosts';
import { useReaderState } from '../hooks/useReaderState';
import { FEED_FILTERS } from '../services/feedFilters';
import PostRow from './PostRow';

const POST_COUNT = 3;

export default function LatestNews() {
  const navigation = useNavigation();
  const { orgId, isStaff } = useActiveOrg();
  const latestPosts = useLatestPosts();
  const { isUnread, savedIds } = useReaderState(orgId);
  useOfflinePosts({ orgId, posts: latestPosts.data, savedIds });

  const openFeed = () => navigation.navigate('News');
  const writeAction = { title: 'Write a post', onPress: () => navigation.navigate('ComposePost') };
  const emptyState = { ...FEED_FILTERS.all.emptyState, action: isStaff && writeAction };
  const renderRow = (post) => <PostRow key={post.id} post={post} isUnread={isUnread(post)} />;

  return (
    <Section
      title="Latest news"
      action={{ title: 'See all', label: 'See all news', onPress: openFeed }}
    >
      <QueryView compact query={latestPosts} empty={emptyState}>
        {(posts) => posts.slice(0, POST_COUNT).map(renderRow)}
      </QueryView>
    </Section>
  );
}
