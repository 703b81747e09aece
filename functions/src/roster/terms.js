import { dateIn } from '../../shared/dates.js';
import { formatDate } from '../../shared/format.js';
import { accountPath } from '../../shared/paths/core.js';
import { getPaymentPath } from '../../shared/paths/payments.js';
import { refuse } from '../../shared/refusal.js';
import { membershipTermSchema, offlinePaymentSchema } from '../../shared/roster.js';
import { calendarDate } from '../../shared/schemas.js';
import { buildRenewalFields, describeRenewal } from '../membership/index.js';
import { buildMembershipFields, requireTier } from '../organizations/index.js';
import { recordOfflinePayment } from '../payments/index.js';
import { assertApproved } from './admission.js';
import { defineRosterCommand } from './rosterCommand.js';

const previousExpiryDate = calendarDate.nullable();

/** Prevents overwriting or doubling a renewal that committed while the form was open. */
function assertExpiryUnchanged(member, expectedExpiryDate) {
  if (member.expiryDate === expectedExpiryDate) return;
  refuse('conflict', 'This membership has just been renewed or changed. Go back and check it.');
}

const describeTerm = ({ tier, expiryDate }) =>
  `${tier}, with an expiry date of ${formatDate(expiryDate, { style: 'long' })}.`;

export const changeMemberTerm = defineRosterCommand({
  input: membershipTermSchema.extend({ previousExpiryDate }),
  async buildChange({ tx, member, input }, { org, now }) {
    assertApproved(member);
    assertExpiryUnchanged(member, input.previousExpiryDate);
    const { expiryDate } = input;
    const { timezone } = org;
    if (member.tierId === input.tierId && member.expiryDate === expiryDate) return null;

    const tier = await requireTier(tx, input);
    const firstDate = member.startDate ?? dateIn(timezone, now);
    const startDate = firstDate < expiryDate ? firstDate : expiryDate;
    const fields = buildMembershipFields({ tier, startDate, expiryDate, timezone, now });
    return {
      action: 'changeTerm',
      fields,
      details: {
        previousTier: member.tier,
        previousExpiryDate: member.expiryDate,
        tier: tier.name,
        expiryDate,
      },
      notification: { title: `${org.name} updated your membership`, body: describeTerm(fields) },
    };
  },
});

export const recordMemberPayment = defineRosterCommand({
  input: offlinePaymentSchema.extend({ previousExpiryDate }),
  async buildChange({ tx, member, input }, ctx) {
    assertApproved(member);
    assertExpiryUnchanged(member, input.previousExpiryDate);
    const { org, now } = ctx;
    const { changeId: paymentId, amount, method, reference } = input;
    const tier = await requireTier(tx, input);
    const [account, existingPayment] = await tx.getAll([
      accountPath(member.userId),
      getPaymentPath(paymentId),
    ]);
    if (existingPayment) {
      refuse('taken', "That payment couldn't be recorded. Go back and start again.");
    }

    recordOfflinePayment(tx, ctx, {
      paymentId,
      org,
      userId: member.userId,
      payerName: member.name,
      payerEmail: account?.email,
      purpose: 'renewal',
      refId: member.id,
      amount,
      description: describeRenewal(tier),
    });
    const { timezone } = org;
    const fields = buildRenewalFields({ membership: member, tier, timezone, now });
    return {
      action: 'recordPayment',
      fields,
      details: {
        amount,
        currency: org.currency,
        method,
        reference,
        tier: tier.name,
        expiryDate: fields.expiryDate,
      },
      notification: { title: `${org.name} received your payment`, body: describeTerm(fields) },
    };
  },
});
