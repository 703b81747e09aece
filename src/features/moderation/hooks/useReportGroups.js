import {
  buildOpenReportsQuery,
  buildResolvedReportsQuery,
} from '@lapel/functions/shared/queries/moderation';
import { groupReportsByMessage } from '@lapel/functions/shared/reports';
import { useMemo } from 'react';
import { usePagedCollection, useUid } from '../../../data';
import { useActiveOrg } from '../../organizations';

/** The active organization's reports with `status`, as one `{ id, reports }` for each message. */
export function useReportGroups(status) {
  const { orgId } = useActiveOrg();
  const viewerId = useUid();
  const buildQuery = status === 'open' ? buildOpenReportsQuery : buildResolvedReportsQuery;
  const query = usePagedCollection(buildQuery({ orgId, viewerId }));
  return useMemo(
    () => ({ ...query, data: query.data && groupReportsByMessage(query.data) }),
    [query],
  );
}
