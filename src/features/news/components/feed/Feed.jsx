import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet, View } from 'react-native';
import { Button, Inline, Text, useAnnouncement } from '../../../../components';
import { space } from '../../../../theme';
import { ComingUpRail } from '../../../events';
import { useDeferredPosts } from '../../hooks/useDeferredPosts';
import { useFeed } from '../../hooks/useFeed';
import { usePinnedPosts } from '../../hooks/useLatestPosts';
import { addMonthHeadings, FEED_FILTERS } from '../../services/feedFilters';
import PostCard from './PostCard';
import PostList from './PostList';

export default function Feed({ filter, readerState, onMarkAllRead }) {
  const { isUnread } = readerState;
  const feed = useFeed(filter, readerState);
  const { data: allPinnedPosts = [] } = usePinnedPosts();
  const { listRef, isVisible, deferredCount, handleScroll, showDeferredPosts } = useDeferredPosts(
    feed.data,
  );

  useAnnouncement(deferredCount > 0 && countOf(deferredCount, 'new post'));

  let posts = feed.data?.filter(isVisible);
  let emptyState = FEED_FILTERS[filter].emptyState;
  let header = null;

  if (filter === 'all') {
    const pinnedPosts = allPinnedPosts.filter(isVisible);
    const pinnedIds = pinnedPosts.map((post) => post.id);
    posts = posts?.filter((post) => !pinnedIds.includes(post.id));
    if (pinnedPosts.length > 0) emptyState = null;
    header = (
      <>
        {pinnedPosts.map((post) => (
          <PostCard key={post.id} compact hasByline={false} post={post} isUnread={isUnread(post)} />
        ))}
        <ComingUpRail />
      </>
    );
  } else if (filter === 'newsletters') {
    posts = posts && addMonthHeadings(posts);
  } else if (filter === 'unread' && posts?.length > 0) {
    header = (
      <Inline justify="space-between" style={styles.unreadHeader}>
        <Text variant="secondary">{`${posts.length}${feed.hasMore ? '+' : ''} unread`}</Text>
        <Button
          kind="tinted"
          size="small"
          icon="checkmark-done"
          title="Mark all read"
          onPress={onMarkAllRead}
        />
      </Inline>
    );
  }

  return (
    <>
      <PostList
        ref={listRef}
        query={{ ...feed, data: posts }}
        isUnread={isUnread}
        header={header}
        empty={emptyState}
        onScroll={handleScroll}
      />
      {deferredCount > 0 && (
        <View style={styles.newPosts}>
          <Button
            size="small"
            icon="arrow-up"
            title={countOf(deferredCount, 'new post')}
            label={`Show ${countOf(deferredCount, 'new post')}`}
            onPress={showDeferredPosts}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unreadHeader: { marginVertical: -space.sm },
  newPosts: { position: 'absolute', top: space.xs, alignSelf: 'center' },
});
