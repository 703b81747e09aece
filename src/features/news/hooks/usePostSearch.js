import { searchLocalPosts } from '@lapel/functions/shared/news/search';
import { useMemo } from 'react';
import { useDebouncedValue, useOnline, usePagedCommand } from '../../../data';
import { useLatestPosts } from './useLatestPosts';

/** Searches the archive on the server, or the latest posts on the device if that is unreachable. */
export function usePostSearch({ orgId, text }) {
  const searchText = useDebouncedValue(text.trim());
  const isOnline = useOnline();
  const { data: latestPosts } = useLatestPosts();
  const input = searchText && isOnline ? { orgId, text: searchText } : null;
  const serverResults = usePagedCommand('searchPosts', input);

  const isLocal = !isOnline || Boolean(serverResults.error);
  const localPosts = useMemo(
    () => (isLocal && searchText ? searchLocalPosts(latestPosts ?? [], searchText) : []),
    [isLocal, latestPosts, searchText],
  );
  return { searchText, isLocal, results: isLocal ? { data: localPosts } : serverResults };
}
