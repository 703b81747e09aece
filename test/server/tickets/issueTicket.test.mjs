import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { rateHitsPath } from '../../../functions/shared/paths/platform.js';
import { hashOf } from '../../../functions/src/platform/index.js';
import { MAX_ISSUED_PER_DAY } from '../../../functions/src/tickets/staffCommands.js';
import { buildRegistrationInput, readRegistration } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createPaidSale, PRICE, readSoldCount } from './support.mjs';

const WALK_IN = { name: 'Walter Inman', email: '' };

async function issueTicket({ world, organization, event }, overrides) {
  const input = buildRegistrationInput(WALK_IN, event, { source: 'complimentary', ...overrides });
  await organization.staff.run('issueTicket', input);
  await world.settle();
  return readRegistration(world, { id: input.registrationId });
}

test('a complimentary ticket reaches the chosen member, with no payment', async () => {
  const sale = await createPaidSale();
  const { userId, status, amount, paymentId } = await issueTicket(sale, { userId: sale.ada.uid });

  assert.deepEqual([userId, status, amount, paymentId], [sale.ada.uid, 'confirmed', 0, null]);
  assert.deepEqual(sale.listPushTitles(sale.ada), ['You have a ticket for Spring Forum']);
});

test("a member's sign-in address links the ticket to their account", async () => {
  const sale = await createPaidSale();
  const ticket = await issueTicket(sale, { attendeeEmail: sale.ada.email.toUpperCase() });
  assert.equal(ticket.userId, sale.ada.uid);
});

test("an outsider's sign-in address does not link the ticket", async () => {
  const sale = await createPaidSale();
  const outsider = await sale.world.person();
  assert.equal((await issueTicket(sale, { attendeeEmail: outsider.email })).userId, null);
});

test("an outsider's userId is refused", async () => {
  const sale = await createPaidSale();
  const outsider = await sale.world.person();
  await refused(issueTicket(sale, { userId: outsider.uid }), 'notMember');
});

test('a door sale gets a numbered receipt without a payment provider', async () => {
  const sale = await createPaidSale({ worldOptions: { payments: null } });
  const ticket = await issueTicket(sale, { source: 'door', quantity: 2 });
  const { status, method, amount, receiptNumber } = await sale.readPayment(ticket);
  assert.deepEqual(
    [status, method, amount, receiptNumber],
    ['paid', 'offline', 2 * PRICE, 'R-00001'],
  );
});

test('a door sale is refunded without a payment provider', async () => {
  const sale = await createPaidSale({ worldOptions: { payments: null } });
  const ticket = await issueTicket(sale, { source: 'door' });
  await sale.organization.staff.run('revokeTicket', {
    orgId: ticket.orgId,
    registrationId: ticket.id,
  });
  assert.equal((await sale.readPayment(ticket)).status, 'refunded');
});

test('a retry issues one ticket', async () => {
  const sale = await createPaidSale();
  await issueTicket(sale, { registrationId: 'retried' });
  await issueTicket(sale, { registrationId: 'retried' });
  assert.equal(await readSoldCount(sale.event), 1);
});

test('staff cannot oversell', async () => {
  const sale = await createPaidSale({ quantity: 1 });
  await refused(issueTicket(sale, { quantity: 2 }), 'tooFewLeft');
});

test('a member cannot issue a ticket', async () => {
  const { ada, event } = await createPaidSale();
  await refused(
    ada.run('issueTicket', buildRegistrationInput(ada, event, { source: 'complimentary' })),
    'forbidden',
  );
});

test("tickets issued for other organizations count toward a user's daily limit", async () => {
  const sale = await createPaidSale();
  const hitsPath = rateHitsPath(hashOf(`${DAY}:issueTicketBy/${sale.organization.staff.uid}`));
  const expiresAt = new Date(Number(sale.world.now) + DAY);
  await sale.world.quietStore.batch((writer) => {
    for (let index = 0; index < MAX_ISSUED_PER_DAY; index += 1) {
      writer.set(`${hitsPath}/${index}`, { expiresAt });
    }
  });
  await refused(issueTicket(sale), 'rateLimited');
});
