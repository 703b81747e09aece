import { membershipsOf } from '@lapel/functions/shared/queries/organizations';
import { useCollection, useUid } from '../../../data';

/** All of the person's memberships, guest and cancelled ones too. */
export function useMemberships() {
  const uid = useUid();
  return useCollection(uid ? membershipsOf({ uid }) : null, { keep: true });
}
