import { test } from 'node:test';
import {
  getPaymentPath,
  getReceiptCounterPath,
  PAYMENTS,
} from '../../functions/shared/paths/payments.js';
import { buildReceiptsQuery } from '../../functions/shared/queries/payments.js';
import { createRules, list, NOBODY, ORG, read } from './support.mjs';

const rules = await createRules();

const PAYMENT_PATH = getPaymentPath('payment');
const buildPayment = (userId) => ({ orgId: ORG, userId, status: 'paid', paidAt: new Date(0) });

test('only the payer reads a payment, whatever their membership status', async () => {
  for (const uid of ['owner', 'cancelled']) {
    await rules.seed({ [PAYMENT_PATH]: buildPayment(uid) });
    await rules.only([uid], read(PAYMENT_PATH));
    await rules.only([uid], list(buildReceiptsQuery({ uid })));
  }
});

test("an organization's payments cannot be listed", () =>
  rules.only(NOBODY, list({ path: PAYMENTS, where: [['orgId', '==', ORG]] })));

test('only the server writes a payment', () =>
  rules.serverWritten(PAYMENT_PATH, buildPayment('owner')));

test('only the server writes the receipt counter', () =>
  rules.serverWritten(getReceiptCounterPath(ORG), { lastSequence: 1 }));
