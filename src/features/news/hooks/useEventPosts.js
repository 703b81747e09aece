import { parseAudience } from '@lapel/functions/shared/news/audience';
import { buildEventPostsQuery } from '@lapel/functions/shared/queries/news';
import { usePagedCollection } from '../../../data';
import { resolveScopedResult, useFeedScope } from './useFeedScope';
import { useLatestPostsFallback } from './useLatestPosts';

/** Drops other events' keys, so that the key for `eventId` always fits in the `in` filter. */
function narrowScope(scope, eventId) {
  if (!scope?.audienceKeys) return scope;
  const audienceKeys = scope.audienceKeys.filter((key) => {
    const audience = parseAudience(key);
    return audience.kind !== 'event' || audience.eventId === eventId;
  });
  return audienceKeys.length > 0 ? { ...scope, audienceKeys } : null;
}

/** The posts that link to `eventId` and that the user may read. */
export function useEventPosts(eventId) {
  const scope = narrowScope(useFeedScope(), eventId);
  const posts = usePagedCollection(scope && buildEventPostsQuery({ ...scope, eventId }));
  const isLinked = (post) => post.eventId === eventId;
  return useLatestPostsFallback(resolveScopedResult(scope, posts), isLinked);
}
