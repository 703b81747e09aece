import { randomUUID } from 'node:crypto';
import { accountPath, membershipPath } from '../../../functions/shared/paths/core.js';
import { Refusal } from '../../../functions/shared/refusal.js';
import { buildTestMembership } from '../../memberships.mjs';

/** Writes `buyerCount` active members of `org` directly, which is much faster than signing up. */
export async function seedBuyers(world, org, buyerCount) {
  const buyers = Array.from({ length: buyerCount }, (_, index) => {
    const uid = randomUUID();
    return { uid, name: `Buyer ${index + 1}`, email: `${uid}@lapel.example` };
  });
  await world.quietStore.batch((writer) => {
    buyers.forEach(({ uid, name, email }, index) => {
      const membership = buildTestMembership('active', {
        org,
        user: { id: uid, name },
        tier: { id: 'free', name: 'Member' },
        memberNumber: `B${index}`,
        now: world.now,
      });
      writer.set(accountPath(uid), { email, hiddenIds: [] });
      writer.set(membershipPath(org.id, uid), membership);
    });
  });
  return buyers;
}

/** Resolves the `status` that `request` returns, its refusal's message, or "Error: …". */
export async function getOutcome(request) {
  try {
    return (await request).status;
  } catch (error) {
    return error instanceof Refusal ? error.message : `Error: ${error.message}`;
  }
}

export function countOutcomes(outcomes) {
  const counts = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
