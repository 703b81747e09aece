import { buildOpenReportsQuery } from '@lapel/functions/shared/queries/moderation';
import { groupReportsByMessage } from '@lapel/functions/shared/reports';
import { useCollection, useUid } from '../../../data';
import { useActiveOrg } from './useActiveOrg';

/** The number of messages on the first page of open reports. Always 0 for non-staff. */
export function useReportedMessageCount() {
  const { orgId, isStaff } = useActiveOrg();
  const viewerId = useUid();
  const query = isStaff ? buildOpenReportsQuery({ orgId, viewerId }) : null;
  const { data: reports = [] } = useCollection(query);
  return groupReportsByMessage(reports).length;
}
