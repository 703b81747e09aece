import { z } from 'zod';
import { dateIn } from '../../shared/dates.js';
import { isAffiliated, renewedExpiry } from '../../shared/membership.js';
import { membershipPath, orgPath } from '../../shared/paths/core.js';
import { buildTiersQuery } from '../../shared/queries/organizations.js';
import { refuse } from '../../shared/refusal.js';
import { getEarlyRenewalMessage, listRenewalTiers } from '../../shared/renewal.js';
import { amount, calendarDate, id } from '../../shared/schemas.js';
import { countOf } from '../../shared/text.js';
import { buildMembershipFields, getStoredTerm } from '../organizations/index.js';
import { startPayment } from '../payments/index.js';
import { affiliated, command } from '../platform/index.js';

export const describeRenewal = ({ name, periodMonths }) =>
  `${name} membership, ${countOf(periodMonths, 'month')}`;

/** The fields of `membership` after one more period of `tier`. */
export function buildRenewalFields({ membership, tier, timezone, now }) {
  const { periodMonths } = tier;
  const startDate = membership.startDate ?? dateIn(timezone, now);
  const expiryDate = renewedExpiry({ ...membership, periodMonths, timezone, now });
  return buildMembershipFields({ tier, startDate, expiryDate, timezone, now });
}

async function requireRenewalTier(reader, { membership, org, tierId, now }) {
  if (org.closed) refuse('closed', `${org.name} has closed.`);
  if (membership.guest) refuse('guest', `Join ${org.name} with its invite code first.`);
  if (!membership.approved) refuse('notApproved', 'Staff have to approve your membership first.');

  const tiers = await reader.find(buildTiersQuery({ orgId: org.id }));
  const tier = listRenewalTiers({ tiers, membership }).find((option) => option.id === tierId);
  if (!tier) refuse('tierUnavailable', "That tier isn't available. Choose another.");

  const { expiryDate } = membership;
  const earlyMessage = getEarlyRenewalMessage({ expiryDate, tier, timezone: org.timezone, now });
  if (earlyMessage) refuse('tooEarly', earlyMessage);
  return tier;
}

function assertPriceUnchanged(tier, expectedPrice) {
  if (tier.price === expectedPrice) return;
  refuse('priceChanged', `The price of ${tier.name} has changed. Check it and try again.`);
}

/** `previousExpiryDate` is the date that the caller saw, which makes a retry a no-op. */
export const renewFreeTier = command({
  input: z.object({ orgId: id, tierId: id, previousExpiryDate: calendarDate.nullable() }),
  allow: affiliated,
  run: ({ orgId, tierId, previousExpiryDate }, { store, org, uid, now }) =>
    store.transaction(async (tx) => {
      const path = membershipPath(orgId, uid);
      const membership = await tx.get(path);
      if (membership.expiryDate !== previousExpiryDate) return;

      const tier = await requireRenewalTier(tx, { membership, org, tierId, now });
      assertPriceUnchanged(tier, 0);
      tx.update(path, buildRenewalFields({ membership, tier, timezone: org.timezone, now }));
    }),
});

/** Creates the Payment only. The membership changes in `fulfillRenewal`. */
export const startRenewal = command({
  input: z.object({ orgId: id, tierId: id, expectedPrice: amount.min(1), paymentId: id }),
  allow: affiliated,
  async run({ tierId, expectedPrice, paymentId }, ctx) {
    const { store, membership, org, now } = ctx;
    const tier = await requireRenewalTier(store, { membership, org, tierId, now });
    assertPriceUnchanged(tier, expectedPrice);

    return startPayment(ctx, {
      paymentId,
      org,
      purpose: 'renewal',
      refId: membership.id,
      amount: tier.price,
      description: describeRenewal(tier),
      payerName: membership.name,
      details: {
        tier: { id: tier.id, name: tier.name, periodMonths: tier.periodMonths },
        previousTerm: getStoredTerm(membership),
      },
    });
  },
});

/** Runs in the webhook's transaction. A refusal refunds `payment` with the refusal's message. */
export async function fulfillRenewal(tx, { now }, payment) {
  const { id: paymentId, orgId, userId, details } = payment;
  const path = membershipPath(orgId, userId);
  const [membership, org] = await tx.getAll([path, orgPath(orgId)]);

  if (org.closed || !isAffiliated(membership) || !membership.approved) {
    refuse('cancelled', 'Your membership ended before the payment arrived.');
  }
  if (membership.expiryDate !== details.previousTerm.expiryDate) {
    refuse('alreadyRenewed', 'Your membership had already been renewed or changed.');
  }
  const { timezone } = org;
  const fields = buildRenewalFields({ membership, tier: details.tier, timezone, now });
  tx.update(path, { ...fields, lastPaidRenewal: { paymentId, expiryDate: fields.expiryDate } });
}

/** Restores the previous term after a refund, unless `expiryDate` has changed since `payment`. */
export async function revokeRenewal(tx, { now }, payment) {
  const path = membershipPath(payment.orgId, payment.userId);
  const [membership, org] = await tx.getAll([path, orgPath(payment.orgId)]);
  const renewal = membership?.lastPaidRenewal;
  if (renewal?.paymentId !== payment.id || renewal.expiryDate !== membership.expiryDate) return;

  const fields = buildMembershipFields({
    ...payment.details.previousTerm,
    timezone: org.timezone,
    now,
  });
  const { tierId, tier, startDate, expiryDate } = fields;
  const isCurrentMember = isAffiliated(membership) && membership.approved;
  const changes = isCurrentMember ? fields : { tierId, tier, startDate, expiryDate };
  tx.update(path, { ...changes, lastPaidRenewal: null });
}
