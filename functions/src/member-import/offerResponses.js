import { z } from 'zod';
import { addMonths, dateIn } from '../../shared/dates.js';
import { membershipStatus } from '../../shared/membership.js';
import { pickPublicOrgFields } from '../../shared/organization.js';
import { membershipPath, orgPath, tierPath, userPath } from '../../shared/paths/core.js';
import { buildOffersByEmailQuery } from '../../shared/queries/member-import.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import {
  buildGuestMembership,
  buildMembershipFields,
  getStoredTerm,
  openNumbering,
  refuseIfAtMembershipLimit,
  refuseIfBarred,
} from '../organizations/index.js';
import { command, signedIn } from '../platform/index.js';
import { getOfferPathByEmail } from './offerStore.js';

// An offer is looked up by `account.email`, which only a sign-in code can have proved.

const orgInput = z.object({ orgId: id });

export const listMyMemberOffers = command({
  input: z.object({}),
  allow: signedIn,
  async run(_input, { store, account }) {
    const query = buildOffersByEmailQuery({ email: account.email, status: 'waiting' });
    const offers = await store.find(query);
    const orgs = await store.getAll(offers.map(({ orgId }) => orgPath(orgId)));

    return offers.flatMap(({ memberNumber, tier, periodMonths, expiryDate }, index) => {
      const org = orgs[index];
      if (!org || org.closed) return [];
      return { org: pickPublicOrgFields(org), memberNumber, tier, periodMonths, expiryDate };
    });
  },
});

/** A longer existing term survives, unless it is on a free tier and the offer is another, live one. */
function keepsExistingTerm({ existing, existingTier, offeredTerm, timezone, now }) {
  if (!existing?.expiryDate || existing.expiryDate <= offeredTerm.expiryDate) return false;
  const isUpgrade = existingTier?.price === 0 && existing.tierId !== offeredTerm.tier.id;
  const offeredStatus = membershipStatus({ expiryDate: offeredTerm.expiryDate, timezone, now });
  return !isUpgrade || offeredStatus !== 'active';
}

async function selectTerm(tx, { offer, existing, org, now }) {
  const { timezone } = org;
  const [offeredTier, existingTier] = await Promise.all([
    tx.get(tierPath(org.id, offer.tierId)),
    existing?.tierId && tx.get(tierPath(org.id, existing.tierId)),
  ]);
  const today = dateIn(timezone, now);
  const expiryDate = offer.expiryDate ?? addMonths(today, offer.periodMonths);
  const [startDate] = [today, addMonths(expiryDate, -offer.periodMonths)].sort();
  const offeredTerm = {
    tier: offeredTier ?? { id: null, name: offer.tier },
    startDate: existing?.startDate ?? startDate,
    expiryDate,
  };
  if (!keepsExistingTerm({ existing, existingTier, offeredTerm, timezone, now }))
    return offeredTerm;
  return getStoredTerm(existing);
}

async function issueMemberNumber(tx, orgId) {
  const numbering = await openNumbering(tx, orgId);
  const memberNumber = numbering.next();
  numbering.save();
  return memberNumber;
}

export const acceptMemberOffer = command({
  input: orgInput,
  allow: signedIn,
  async run({ orgId }, ctx) {
    const { store, uid, account, now } = ctx;
    const offerPath = getOfferPathByEmail(orgId, account.email);
    const path = membershipPath(orgId, uid);
    if (!(await store.get(path))) await refuseIfAtMembershipLimit(ctx);

    await store.transaction(async (tx) => {
      const [offer, org, user, existing] = await tx.getAll([
        offerPath,
        orgPath(orgId),
        userPath(uid),
        path,
      ]);
      if (offer?.status === 'accepted') return;
      if (offer?.status !== 'waiting' || !org || org.closed) {
        refuse('notFound', 'That membership is no longer on offer.');
      }
      refuseIfBarred(existing, org);

      const term = await selectTerm(tx, { offer, existing, org, now });
      const memberNumber =
        offer.memberNumber || existing?.memberNumber || (await issueMemberNumber(tx, orgId));
      const fields = {
        ...buildMembershipFields({ ...term, timezone: org.timezone, now }),
        memberNumber,
        email: account.email,
      };
      if (existing) tx.update(path, fields);
      else tx.set(path, { ...buildGuestMembership({ orgId, user, now }), ...fields });
      tx.update(offerPath, { status: 'accepted' });
    });
  },
});

/** The offer is kept as declined, so that importing the same file again doesn't renew it. */
export const declineMemberOffer = command({
  input: orgInput,
  allow: signedIn,
  run: ({ orgId }, { store, account }) =>
    store.transaction(async (tx) => {
      const offerPath = getOfferPathByEmail(orgId, account.email);
      const offer = await tx.get(offerPath);
      if (offer?.status === 'waiting') tx.update(offerPath, { status: 'declined' });
    }),
});
