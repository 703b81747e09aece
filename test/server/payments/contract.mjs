import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { paymentEventSchema } from '../../../functions/src/payments/paymentService.js';

/**
 * Registers the tests that every `PaymentService` must pass. `driver` acts on the provider's test
 * mode. Each of its functions takes the `createPayment` request merged with its result:
 *
 * - `approve(payment)` and `decline(payment)` resolve the resulting webhook, `{ rawBody, headers }`.
 * - `getNetAmount(payment)` resolves the amount charged less the amount refunded.
 */
export function testPaymentContract(name, { service, driver }) {
  async function createPayment(overrides) {
    const request = {
      paymentId: randomUUID(),
      orgId: 'contract-org',
      amount: 1999,
      currency: 'USD',
      description: 'Spring Forum: 1 × Standard',
      payerEmail: 'ada@lapel.example',
      ...overrides,
    };
    return { ...request, ...(await service.createPayment(request)) };
  }

  const verifyWebhook = async ({ rawBody, headers }) =>
    service.verifyWebhook({ rawBody: Buffer.from(rawBody), headers });

  const readEvent = async (webhook) => paymentEventSchema.parse(await verifyWebhook(webhook));

  describe(`PaymentService contract: ${name}`, () => {
    test('createPayment returns a providerRef and a checkout that survives JSON', async () => {
      const { providerRef, checkout } = await createPayment();
      assert.match(providerRef, /\S/);
      assert.ok(checkout);
      assert.deepEqual(JSON.parse(JSON.stringify(checkout)), checkout);
    });

    test('createPayment is idempotent on paymentId', async () => {
      const { paymentId, providerRef } = await createPayment();
      assert.equal((await createPayment({ paymentId })).providerRef, providerRef);
      assert.notEqual((await createPayment()).providerRef, providerRef);
    });

    for (const currency of ['USD', 'JPY']) {
      test(`an approval in ${currency} reports the payment's ids and its amount in minor units`, async () => {
        const payment = await createPayment({ amount: 5000, currency });
        const { paymentId, providerRef } = payment;
        const { id, ...event } = await readEvent(await driver.approve(payment));
        assert.deepEqual(event, { status: 'paid', paymentId, providerRef, amount: 5000, currency });
      });
    }

    test('a decline reports "failed" and charges nothing', async () => {
      const payment = await createPayment();
      assert.equal((await readEvent(await driver.decline(payment))).status, 'failed');
      assert.equal(await driver.getNetAmount(payment), 0);
    });

    test('a declined payment can be approved, for one charge', async () => {
      const payment = await createPayment();
      await driver.decline(payment);
      await driver.approve(payment);
      assert.equal(await driver.getNetAmount(payment), payment.amount);
    });

    test('an event id is stable across deliveries and distinct between events', async () => {
      const payment = await createPayment();
      const webhook = await driver.decline(payment);
      const { id } = await readEvent(webhook);
      assert.equal((await readEvent(webhook)).id, id);
      assert.notEqual((await readEvent(await driver.decline(payment))).id, id);
    });

    test('verifyWebhook rejects an unsigned request', async () => {
      const { rawBody } = await driver.approve(await createPayment());
      await assert.rejects(verifyWebhook({ rawBody, headers: {} }));
    });

    test('verifyWebhook rejects an altered body', async () => {
      const { rawBody, headers } = await driver.approve(await createPayment());
      await assert.rejects(
        verifyWebhook({ rawBody: String(rawBody).replaceAll('99', '00'), headers }),
      );
    });

    test('refundPayment returns the full amount, and can be repeated', async () => {
      const payment = await createPayment();
      await driver.approve(payment);
      await service.refundPayment(payment);
      await service.refundPayment(payment);
      assert.equal(await driver.getNetAmount(payment), 0);
    });

    test('refundPayment rejects for a payment that was never charged', async () => {
      await assert.rejects(service.refundPayment(await createPayment()));
    });
  });
}
