import { statusOf } from '../../shared/membership.js';
import { awaitedStep, joinSchema, pickPublicOrgFields } from '../../shared/organization.js';
import { membershipPath, tierPath, userPath } from '../../shared/paths/core.js';
import { command, createBatchQueue, signedIn } from '../platform/index.js';
import {
  hasJoined,
  isBarred,
  membershipOnJoining,
  refuseIfAtMembershipLimit,
  refuseIfBarred,
} from './admission.js';
import { organizationWithCode } from './invites.js';
import { openNumbering } from './memberNumbers.js';

/** A whole hall may scan the code at once, and every joiner needs the same counter. */
const admitJoiner = createBatchQueue({
  batchSize: 100,
  processBatch(joiners) {
    const [{ store, org }] = joiners;
    const uids = joiners.map(({ uid }) => uid);

    return store.transaction(async (tx) => {
      const numbering = await openNumbering(tx, org.id);
      const users = await tx.getAll(uids.map(userPath));
      const stored = await tx.getAll(uids.map((uid) => membershipPath(org.id, uid)));
      const memberships = new Map(uids.map((uid, index) => [uid, stored[index]]));

      joiners.forEach(({ uid, ...joiner }, index) => {
        const [user, existing] = [users[index], memberships.get(uid)];
        if (!user || hasJoined(existing) || isBarred(existing)) return;
        const membership = membershipOnJoining({ ...joiner, user, existing });
        membership.memberNumber ??= numbering.next();
        memberships.set(uid, membership);
        tx.set(membershipPath(org.id, uid), membership);
      });
      numbering.save();
      return uids.map((uid) => memberships.get(uid));
    });
  },
});

async function invitationFor(ctx, code) {
  const { store, uid } = ctx;
  const org = await organizationWithCode(ctx, code);
  const [tier, existing] = await Promise.all([
    org.joinTierId && store.get(tierPath(org.id, org.joinTierId)),
    store.get(membershipPath(org.id, uid)),
  ]);
  refuseIfBarred(existing, org);
  if (!existing) await refuseIfAtMembershipLimit(ctx);
  return { org, tier, existing };
}

function outcomeOf(membership, { timezone }, now) {
  const status = statusOf({ membership, timezone, now });
  return { status, awaits: status === 'pending' ? awaitedStep(membership) : null };
}

/** What joining would do, so that the app can ask first. */
export const previewInvitation = command({
  input: joinSchema,
  allow: signedIn,
  async run({ code }, ctx) {
    const { uid, now } = ctx;
    const { org, tier, existing } = await invitationFor(ctx, code);
    const joined = hasJoined(existing);
    const membership = joined
      ? existing
      : membershipOnJoining({ org, tier, user: { id: uid }, existing, now });
    return {
      org: { ...pickPublicOrgFields(org), currency: org.currency },
      tier: joined || existing?.expiryDate ? null : tier,
      joined,
      ...outcomeOf(membership, org, now),
    };
  },
});

export const joinOrganization = command({
  input: joinSchema,
  allow: signedIn,
  async run({ code }, ctx) {
    const { store, uid, now } = ctx;
    const { org, tier } = await invitationFor(ctx, code);
    const membership = await admitJoiner(org.id, { store, org, tier, uid, now });
    refuseIfBarred(membership, org);
    return { orgId: org.id, name: org.name, ...outcomeOf(membership, org, now) };
  },
});
