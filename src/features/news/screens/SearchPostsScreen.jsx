import { useState } from 'react';
import { EmptyState, Notice, Screen, SearchBar } from '../../../components';
import { useActiveOrg } from '../../organizations';
import PostList from '../components/feed/PostList';
import { usePostSearch } from '../hooks/usePostSearch';
import { useReaderState } from '../hooks/useReaderState';

const NO_RESULTS = {
  icon: 'search-outline',
  title: 'No posts match',
  hint: 'Check the spelling, or try fewer words.',
};

export default function SearchPostsScreen({ route }) {
  const { orgId } = useActiveOrg();
  const [text, setText] = useState(String(route.params?.text ?? ''));
  const { searchText, isLocal, results } = usePostSearch({ orgId, text });
  const { isUnread } = useReaderState(orgId);

  const localNotice = (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message="With no connection, only the latest posts are searched."
    />
  );

  return (
    <Screen
      header={<SearchBar autoFocus value={text} onChange={setText} placeholder="Search news" />}
    >
      {searchText ? (
        <PostList
          compact
          query={results}
          searchText={searchText}
          isUnread={isUnread}
          header={isLocal && localNotice}
          empty={NO_RESULTS}
          keyboardDismissMode="on-drag"
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title="Search the archive"
          hint="Find any announcement or newsletter by a word in its title or text."
        />
      )}
    </Screen>
  );
}
