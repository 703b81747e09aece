import { z } from 'zod';
import { isAffiliated } from '../../shared/membership.js';
import { membershipPath } from '../../shared/paths/core.js';
import { id } from '../../shared/schemas.js';
import { assertNotLastStaff, cancellationFields } from '../organizations/index.js';
import { affiliated, command, signedIn } from '../platform/index.js';

export const setRenewalReminders = command({
  input: z.object({ orgId: id, isEnabled: z.boolean() }),
  allow: affiliated,
  run: ({ orgId, isEnabled }, { store, uid }) =>
    store.update(membershipPath(orgId, uid), { autoReminder: isEnabled }),
});

/** Copies the caller's sign-in address to the membership, where staff can read it. */
export const setEmailSharing = command({
  input: z.object({ orgId: id, isEnabled: z.boolean() }),
  allow: affiliated,
  run: ({ orgId, isEnabled }, { store, uid, account }) =>
    store.update(membershipPath(orgId, uid), { email: isEnabled ? account.email : null }),
});

export const leaveOrganization = command({
  input: z.object({ orgId: id }),
  // Not `affiliated`, which would refuse a retry of a call that succeeded.
  allow: signedIn,
  run: ({ orgId }, { store, uid }) =>
    store.transaction(async (tx) => {
      const path = membershipPath(orgId, uid);
      const membership = await tx.get(path);
      if (!isAffiliated(membership)) return;
      await assertNotLastStaff(tx, membership);
      tx.update(path, { ...cancellationFields('self'), email: null });
    }),
});
