import { buildReceiptsQuery } from '@lapel/functions/shared/queries/payments';
import { usePagedCollection, useUid } from '../../../data';

/** The person's paid and refunded payments, newest first: to `orgId`, or to any organization. */
export function useMyPayments({ orgId } = {}) {
  const uid = useUid();
  return usePagedCollection(buildReceiptsQuery({ uid, orgId }));
}
