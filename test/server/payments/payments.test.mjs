import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../functions/shared/dates.js';
import { PermanentFailure } from '../../../functions/src/platform/index.js';
import { buyTicket, registerAttendee, startCheckout } from '../ticket.mjs';
import { createPaidSale } from '../tickets/support.mjs';
import { refused } from '../world.mjs';

test('a paid registration offers no second checkout', async () => {
  const { world, ada, event } = await createPaidSale();
  const { id: registrationId } = await buyTicket(world, ada, event);
  assert.equal((await ada.run('startTicketPayment', { registrationId })).checkout, null);
});

test('a provider outage at checkout is a refusal', async (t) => {
  const { world, ada, event } = await createPaidSale({ expectsErrors: true });
  const { id: registrationId } = await registerAttendee(world, ada, event);
  t.mock.method(world.payments, 'createPayment', () => Promise.reject(new Error('Timeout')));
  await refused(ada.run('startTicketPayment', { registrationId }), 'providerUnavailable');
});

test('a failed refund is retried, even when the provider calls the failure permanent', async (t) => {
  const { world, ada, event, organization, readPayment, listChargeStatuses } = await createPaidSale(
    { expectsErrors: true },
  );
  const ticket = await buyTicket(world, ada, event);
  const refundPayment = t.mock.method(world.payments, 'refundPayment');
  refundPayment.mock.mockImplementationOnce(() =>
    Promise.reject(new PermanentFailure('No balance')),
  );

  await organization.staff.run('revokeTicket', { orgId: event.orgId, registrationId: ticket.id });
  await world.settle();
  assert.equal((await readPayment(ticket)).status, 'paid');

  world.advance(MINUTE);
  await world.sweep();
  assert.equal((await readPayment(ticket)).status, 'refunded');
  assert.deepEqual(listChargeStatuses(), ['refunded']);
});

test('concurrent receipt jobs assign consecutive numbers', async () => {
  const { world, ada, event, readPayment } = await createPaidSale();
  const tickets = [];
  for (let index = 0; index < 4; index += 1) tickets.push(await buyTicket(world, ada, event));

  await Promise.all(tickets.map(({ paymentId }) => world.server.runJob(`receipt-${paymentId}`)));
  const payments = await Promise.all(tickets.map(readPayment));
  assert.deepEqual(payments.map(({ receiptNumber }) => receiptNumber).sort(), [
    'R-00001',
    'R-00002',
    'R-00003',
    'R-00004',
  ]);
});

async function readReceiptMail(overrides) {
  const { world, ada, event } = await createPaidSale();
  await buyTicket(world, ada, event, overrides);
  await world.settle();
  return { ada, mail: world.mail.sent.find(({ subject }) => subject.startsWith('Receipt')) };
}

test('the receipt mail lists the number, the order and the total', async () => {
  const { mail } = await readReceiptMail({ quantity: 2 });
  assert.match(mail.text, /^Receipt number: R-00001$/m);
  assert.match(mail.text, /^For: Spring Forum: 2 × Standard$/m);
  assert.match(mail.text, /^Total: \$80\.00 USD$/m);
});

test("the receipt goes to the payer's sign-in address, not the attendee's", async () => {
  const { ada, mail } = await readReceiptMail({ attendeeEmail: 'colleague@lapel.example' });
  assert.equal(mail.to, ada.email);
});

test("markup in the payer's name stays text in the receipt", async () => {
  const { mail } = await readReceiptMail({ attendeeName: '<b>Ada</b>' });
  assert.ok(mail.html.includes('&lt;b&gt;Ada&lt;/b&gt;'));
});

test('a retry is refused when the provider opens a second charge for one payment', async (t) => {
  const { world, ada, event } = await createPaidSale();
  const { id: registrationId } = await startCheckout(world, ada, event);
  t.mock.method(world.payments, 'createPayment', async () => ({
    providerRef: 'second',
    checkout: {},
  }));
  await refused(ada.run('startTicketPayment', { registrationId }), 'paymentExpired');
});
