import { isStaff } from '@lapel/functions/shared/membership';
import { listAudienceKeys } from '@lapel/functions/shared/news/audience';
import { useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';

const EMPTY_RESULT = { data: [], isLoading: false, error: null, isFresh: true };

/**
 * Returns the `{ orgId, audienceKeys }` that post queries need for the active organization, or null
 * if the user is in no audience: Firestore rejects an empty `in` filter.
 */
export function useFeedScope() {
  const { orgId, membership } = useActiveOrg();
  const now = useNow();
  if (isStaff(membership)) return { orgId };
  const audienceKeys = listAudienceKeys(membership, now);
  return audienceKeys.length > 0 ? { orgId, audienceKeys } : null;
}

/** A query that is disabled because `scope` is null has an empty result, not a pending one. */
export const resolveScopedResult = (scope, result) => (scope ? result : EMPTY_RESULT);
