import { z } from 'zod';
import { buildExpiredHoldsQuery } from '../../shared/queries/tickets.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { isHold } from '../../shared/tickets/registration.js';
import { command, signedIn } from '../platform/index.js';
import { endHolds, requireRegistration } from './registrationStore.js';

/** Cancels unpaid holds past their time: of one `event` (`{ orgId, eventId }`), or of all. */
export async function expireHolds({ store, now }, event) {
  const paths = await store.findPaths(buildExpiredHoldsQuery({ now, event }));
  if (paths.length === 0) return;
  await store.transaction(async (tx) => {
    const registrations = await tx.getAll(paths);
    endHolds(tx, registrations.filter(isHold), 'expired', now);
  });
}

export const releaseHold = command({
  input: z.object({ registrationId: id }),
  allow: signedIn,
  run: ({ registrationId }, { store, uid, now }) =>
    store.transaction(async (tx) => {
      const registration = await requireRegistration(tx, registrationId, 'userId', uid);
      if (registration.confirmedAt) refuse('confirmed', 'Your payment has already gone through.');
      if (!isHold(registration)) return;
      endHolds(tx, [registration], now < registration.holdExpiresAt ? 'released' : 'expired', now);
    }),
});
