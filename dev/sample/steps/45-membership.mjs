import { addDays, addMonths, DAY, instantAt } from '../../../functions/shared/dates.js';
import { membershipPath } from '../../../functions/shared/paths/core.js';
import { getRosterLogEntryPath } from '../../../functions/shared/paths/roster.js';
import { describeRenewal } from '../../../functions/src/membership/index.js';
import { sendRenewalReminders } from '../../../functions/src/membership/reminders.js';
import { recordOfflinePayment } from '../../../functions/src/payments/index.js';
import { MEI_CARD_TOKEN, northshore } from '../organizations.mjs';
import { person } from '../people.mjs';

const PAYER_IDS = ['colm', 'ada', 'mei'];
const EMAIL_SHARER_IDS = ['ada', 'bea', 'colm', 'mei', 'nora'];
const ROLE_AND_STATUS_CHANGES = [
  { userId: 'tomas', actorId: 'nora', action: 'setRole', details: { role: 'staff' }, daysAgo: 140 },
  { userId: 'victor', actorId: 'nora', action: 'cancel', details: {}, daysAgo: 19 },
  { userId: 'sam', actorId: 'tomas', action: 'approve', details: {}, daysAgo: 0 },
];

function addLogEntry(writer, { userId, actorId, ...fields }) {
  writer.set(getRosterLogEntryPath(northshore.id, `${fields.action}-${userId}`), {
    orgId: northshore.id,
    userId,
    memberName: person(userId).name,
    actorId,
    actorName: person(actorId).name,
    ...fields,
  });
}

/** Records the cheque that paid for the current period of `membership`. */
function addDuesPayment(writer, ctx, membership, chequeNumber) {
  const { userId, expiryDate } = membership;
  const tier = northshore.tiers[membership.tierId];
  const { timezone, currency } = northshore;
  const date = addDays(addMonths(expiryDate, -tier.periodMonths), -3);
  const paidAt = instantAt({ date, time: '10:20', timezone });

  recordOfflinePayment(
    writer,
    { ...ctx, now: paidAt },
    {
      paymentId: `dues-${userId}`,
      org: northshore,
      userId,
      payerName: person(userId).name,
      payerEmail: person(userId).email,
      purpose: 'renewal',
      refId: membership.id,
      amount: tier.price,
      description: describeRenewal(tier),
    },
  );
  addLogEntry(writer, {
    userId,
    actorId: 'nora',
    action: 'recordPayment',
    details: {
      amount: tier.price,
      currency,
      method: 'cheque',
      reference: String(chequeNumber),
      tier: tier.name,
      expiryDate,
    },
    createdAt: paidAt,
  });
}

export default async function addMembershipHistory({ store, ctx, now }) {
  const getPath = (uid) => membershipPath(northshore.id, uid);
  const payers = await store.getAll(PAYER_IDS.map(getPath));

  await store.batch((writer) => {
    payers.forEach((membership, index) =>
      addDuesPayment(writer, ctx, membership, 1042 + index * 317),
    );
    for (const uid of EMAIL_SHARER_IDS) writer.update(getPath(uid), { email: person(uid).email });
    writer.update(getPath('mei'), { cardToken: MEI_CARD_TOKEN });
    for (const { daysAgo, ...change } of ROLE_AND_STATUS_CHANGES) {
      addLogEntry(writer, { ...change, createdAt: new Date(now - daysAgo * DAY) });
    }
  });
  await sendRenewalReminders(ctx);
}
