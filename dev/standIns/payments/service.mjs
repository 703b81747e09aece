import { hasValidSignature } from './signature.mjs';

/** Implements `PaymentService` on the local `provider`, which is in-process or reached over HTTP. */
export const createLocalPaymentService = (provider) => ({
  async createPayment(request) {
    const { providerRef, status, ...checkout } = await provider.createCharge(request);
    return { providerRef, checkout };
  },

  async verifyWebhook(request) {
    if (!hasValidSignature(request)) throw new Error('The webhook signature is missing or wrong.');
    return JSON.parse(request.rawBody);
  },

  async refundPayment({ paymentId }) {
    await provider.refundCharge(paymentId);
  },
});
