import { getPaymentPhase } from '../../../src/features/payments/services/paymentPhase';

const SUBMITTED = { isSubmitted: true, webhookEventCount: 0 };

const buildRecord = (status, fields) => ({ status, webhookEventIds: ['first'], ...fields });

test('a submitted sheet is confirming until the record has an outcome', () => {
  for (const record of [undefined, buildRecord('created'), buildRecord('authorised')]) {
    expect(getPaymentPhase({ record, attempt: SUBMITTED })).toBe('confirming');
  }
});

test('a closed sheet returns to idle', () => {
  const attempt = { ...SUBMITTED, isSubmitted: false };
  expect(getPaymentPhase({ record: buildRecord('created'), attempt })).toBe('idle');
});

test.each(['paid', 'failed', 'refunded'])('a %s record gives that phase', (status) => {
  expect(getPaymentPhase({ record: buildRecord(status), attempt: SUBMITTED })).toBe(status);
});

test("the previous attempt's failure does not fail a retry", () => {
  const attempt = { ...SUBMITTED, webhookEventCount: 1 };
  expect(getPaymentPhase({ record: buildRecord('failed'), attempt })).toBe('confirming');
});

test('a paid record with a pending refund is not reported as paid', () => {
  const record = buildRecord('paid', { refundRequestedAt: 1 });
  expect(getPaymentPhase({ record, attempt: SUBMITTED })).toBe('refunded');
});
