import { StyleSheet } from 'react-native';
import { Divider, Section } from '../../../../components';
import { space } from '../../../../theme';
import { useLatestPosts } from '../../hooks/useLatestPosts';
import { useReaderState } from '../../hooks/useReaderState';
import PostRow from '../PostRow';

const POST_COUNT = 2;

/** Lists the posts that follow `post` in the feed. */
export default function MorePosts({ post }) {
  const { data: latestPosts = [] } = useLatestPosts();
  const { isUnread } = useReaderState(post.orgId);
  const olderPosts = latestPosts.filter(({ publishedAt }) => publishedAt < post.publishedAt);
  if (olderPosts.length === 0) return null;

  return (
    <>
      <Divider style={styles.divider} />
      <Section title="Keep reading">
        {olderPosts.slice(0, POST_COUNT).map((olderPost) => (
          <PostRow key={olderPost.id} post={olderPost} isUnread={isUnread(olderPost)} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: space.lg },
});
