import { useState } from 'react';
import { ChipBar, Screen, toast } from '../../../components';
import { useActiveOrg } from '../../organizations';
import Feed from '../components/feed/Feed';
import NewsOptionsSheet from '../components/feed/NewsOptionsSheet';
import SavedPosts from '../components/feed/SavedPosts';
import { useLatestPosts } from '../hooks/useLatestPosts';
import { useNewPostMenu } from '../hooks/useNewPostMenu';
import { useReaderState } from '../hooks/useReaderState';
import { FEED_FILTER_OPTIONS } from '../services/feedFilters';

export default function NewsScreen({ navigation, route }) {
  const { orgId, isStaff } = useActiveOrg();
  const readerState = useReaderState(orgId);
  const newestPost = useLatestPosts().data?.[0];
  const newPostButton = useNewPostMenu({ includeDrafts: true });
  const [isOptionsOpen, setOptionsOpen] = useState(false);

  const isKnownFilter = FEED_FILTER_OPTIONS.some(({ value }) => value === route.params?.filter);
  const filter = isKnownFilter ? route.params.filter : 'all';
  const setFilter = (nextFilter) => navigation.setParams({ filter: nextFilter });
  const isSavedFilter = filter === 'saved';

  function markAllRead() {
    if (newestPost) readerState.markReadThrough(newestPost.publishedAt).catch(toast.error);
  }

  return (
    <Screen
      title={isSavedFilter ? 'Saved posts' : 'News'}
      offlineNote="Recent and saved posts still open."
      actions={[
        {
          icon: 'search-outline',
          label: 'Search news',
          onPress: () => navigation.navigate('SearchPosts'),
        },
        {
          icon: isSavedFilter ? 'bookmark' : 'bookmark-outline',
          tone: isSavedFilter ? 'accent' : 'icon',
          label: 'Saved posts',
          onPress: () => setFilter(isSavedFilter ? 'all' : 'saved'),
        },
        { icon: 'ellipsis-vertical', label: 'News options', onPress: () => setOptionsOpen(true) },
      ]}
      top={
        <ChipBar label="Show" options={FEED_FILTER_OPTIONS} value={filter} onChange={setFilter} />
      }
      fab={isStaff && newPostButton}
    >
      {isSavedFilter ? (
        <SavedPosts orgId={orgId} readerState={readerState} />
      ) : (
        <Feed key={filter} filter={filter} readerState={readerState} onMarkAllRead={markAllRead} />
      )}
      <NewsOptionsSheet
        visible={isOptionsOpen}
        onMarkAllRead={markAllRead}
        onClose={() => setOptionsOpen(false)}
      />
    </Screen>
  );
}
