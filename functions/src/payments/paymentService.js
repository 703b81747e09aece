import { z } from 'zod';
import { id } from '../../shared/schemas.js';

/**
 * The server's half of the payment interface, passed to `createFunctions({ payments })`. The
 * phone's half is in src/device/paymentSheet.js. Amounts are integers in the currency's minor unit.
 *
 * @typedef {object} PaymentService
 * @property {(request: PaymentRequest) => Promise<{ providerRef: string, checkout: object }>} createPayment
 *   Idempotent on `paymentId`: every call returns the same `providerRef`, which can be charged at
 *   most once. `checkout` is JSON for the payment sheet, and is never stored.
 * @property {(request: { rawBody: Buffer, headers: object }) => Promise<?PaymentEvent>} verifyWebhook
 *   Rejects unless the provider signed `rawBody`. Resolves null for an unrelated event.
 * @property {(request: RefundRequest) => Promise<void>} refundPayment
 *   Refunds the full amount. Idempotent on `paymentId`. A rejection is retried.
 *
 * @typedef {{ paymentId: string, orgId: string, amount: number, currency: string,
 *   description: string, payerEmail: string }} PaymentRequest
 * @typedef {{ paymentId: string, orgId: string, providerRef: string, amount: number,
 *   currency: string }} RefundRequest
 * @typedef {z.infer<typeof paymentEventSchema>} PaymentEvent
 */

export const paymentEventSchema = z.object({
  // The provider's event id, which is the same on each redelivery.
  id: z.string().min(1),
  status: z.enum(['authorised', 'paid', 'failed', 'refunded']),
  paymentId: id,
  providerRef: z.string().min(1),
  amount: z.int(),
  currency: z.string().toUpperCase(),
});
