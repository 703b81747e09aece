import { createHmac, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-payment-signature';

// Shared by the two halves of the stand-in. It protects nothing outside a development machine.
const WEBHOOK_SECRET = 'local-webhook-secret';

export const signBody = (rawBody) =>
  createHmac('sha256', WEBHOOK_SECRET).update(rawBody).digest('hex');

export function hasValidSignature({ rawBody = '', headers }) {
  const expected = Buffer.from(signBody(rawBody));
  const actual = Buffer.from(headers[SIGNATURE_HEADER] ?? '');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
