import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../../../functions/shared/dates.js';
import { isLiveRegistration } from '../../../functions/shared/events/status.js';
import { buildEventRegistrationsQuery } from '../../../functions/shared/queries/tickets.js';
import { Refusal } from '../../../functions/shared/refusal.js';
import { countSeats, occupiesSeats } from '../../../functions/shared/tickets/registration.js';
import { expireHolds } from '../../../functions/src/tickets/holds.js';
import { startCheckout } from '../ticket.mjs';
import { createPaidSale, readSoldCount } from './support.mjs';

const SEAT_COUNT = 5;

const getCharge = (world, { paymentId }) =>
  world.provider.listCharges().find((charge) => charge.paymentId === paymentId);

// Each takes the sale and `{ buyer, quantity, hold }`, where `hold` is one of the earlier checkouts.
const OPERATIONS = {
  async hold({ world, event, holds }, { buyer, quantity }) {
    holds.unshift(await startCheckout(world, buyer, event, { quantity }));
  },
  approve: ({ world }, { hold }) => world.provider.approve(hold.paymentId),
  decline: ({ world }, { hold }) => world.provider.decline(hold.paymentId),
  release: ({ world }, { hold }) =>
    world.as(hold.userId).run('releaseHold', { registrationId: hold.id }),
  revoke: ({ organization }, { hold }) =>
    organization.staff.run('revokeTicket', { orgId: hold.orgId, registrationId: hold.id }),
  async expire({ world }) {
    world.advance(16 * MINUTE);
    await expireHolds(world.ctx);
  },
  advanceClock: ({ world }) => world.advance(8 * MINUTE),
  runJobs: ({ world }) => world.settle(),
  async redeliver({ world }, { hold }) {
    if (!['paid', 'refunded'].includes(getCharge(world, hold).status)) return;
    for (const status of ['paid', 'failed', 'authorised']) {
      await world.webhook('payment', world.provider.buildWebhook(hold.paymentId, status));
    }
  },
  async refundAtProvider({ world }, { hold }) {
    if (getCharge(world, hold).status !== 'paid') return;
    await world.provider.refundCharge(hold.paymentId);
    await world.webhook('payment', world.provider.buildWebhook(hold.paymentId, 'refunded'));
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('hold', 'approve'), fc.constantFrom(...Object.keys(OPERATIONS))),
  index: fc.nat({ max: 3 }),
  quantity: fc.integer({ min: 1, max: 3 }),
});

async function runStep(sale, { name, index, quantity }) {
  const { buyers, holds } = sale;
  const operation = holds.length === 0 ? OPERATIONS.hold : OPERATIONS[name];
  try {
    await operation(sale, {
      buyer: buyers[index % buyers.length],
      hold: holds[index % holds.length],
      quantity,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

const readRegistrations = ({ world, event }) =>
  world.store.find(buildEventRegistrationsQuery(event));

async function assertSoldEqualsOccupiedSeats(sale) {
  const [registrations, soldCount] = await Promise.all([
    readRegistrations(sale),
    readSoldCount(sale.event),
  ]);
  assert.equal(soldCount, countSeats(registrations.filter(occupiesSeats)));
  assert.ok(soldCount <= SEAT_COUNT, `sold is ${soldCount} of ${SEAT_COUNT}`);
}

async function assertChargesEndAsTicketsOrRefunds(sale) {
  for (const registration of await readRegistrations(sale)) {
    const charge = getCharge(sale.world, registration);
    assert.equal(isLiveRegistration(registration), charge.status === 'paid');
    assert.equal((await sale.readPayment(registration)).status, charge.status);
  }
}

async function assertAccessFollowsTickets(sale) {
  const tickets = (await readRegistrations(sale)).filter(isLiveRegistration);
  assert.equal((await sale.readSeats()).filter(isLiveRegistration).length, countSeats(tickets));
  for (const buyer of sale.buyers) {
    const { eventIds } = await sale.organization.membershipOf(buyer);
    assert.equal(
      eventIds.length > 0,
      tickets.some(({ userId }) => userId === buyer.uid),
    );
  }
}

test('seats and money stay consistent under holds, payments, expiries and refunds in any order', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }), async (steps) => {
      const sale = { ...(await createPaidSale({ quantity: SEAT_COUNT })), holds: [] };
      sale.buyers = [sale.ada, sale.organization.staff, await sale.organization.member()];

      for (const step of steps) {
        await runStep(sale, step);
        await assertSoldEqualsOccupiedSeats(sale);
      }
      await sale.world.settle();
      await assertChargesEndAsTicketsOrRefunds(sale);
      await assertAccessFollowsTickets(sale);
    }),
    // Shrinking would replay hundreds of sequences against the emulator.
    { seed: Number(process.env.SEED ?? 1), numRuns: 8, endOnFailure: true },
  ));
