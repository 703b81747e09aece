import { randomUUID } from 'node:crypto';
import { SIGNATURE_HEADER, signBody } from './signature.mjs';

function buildSignedWebhook(event) {
  const rawBody = JSON.stringify(event);
  return { rawBody, headers: { [SIGNATURE_HEADER]: signBody(rawBody) } };
}

/**
 * An in-memory payment provider that approves or declines on request. It reports each outcome
 * through `deliverWebhook({ rawBody, headers })`.
 */
export function createLocalProvider({ deliverWebhook }) {
  const charges = new Map();

  function getCharge(paymentId) {
    if (!charges.has(paymentId)) throw new Error(`Unknown paymentId "${paymentId}".`);
    return charges.get(paymentId);
  }

  function buildWebhook(paymentId, status, overrides) {
    const { providerRef, amount, currency } = getCharge(paymentId);
    const event = { id: randomUUID(), status, paymentId, providerRef, amount, currency };
    return buildSignedWebhook({ ...event, ...overrides });
  }

  /** A charge that has succeeded ignores further attempts. */
  async function attemptCharge(paymentId, status) {
    const charge = getCharge(paymentId);
    if (charge.status === 'paid' || charge.status === 'refunded') return;
    charge.status = status;
    await deliverWebhook(buildWebhook(paymentId, status));
  }

  return {
    buildWebhook,
    listCharges: () => [...charges.values()],
    approve: (paymentId) => attemptCharge(paymentId, 'paid'),
    decline: (paymentId) => attemptCharge(paymentId, 'failed'),

    async createCharge({ paymentId, amount, currency, description }) {
      if (!charges.has(paymentId)) {
        const fields = { paymentId, amount, currency, description };
        charges.set(paymentId, { ...fields, providerRef: `local-${paymentId}`, status: 'created' });
      }
      return getCharge(paymentId);
    },

    async refundCharge(paymentId) {
      // The database outlives this process, so an unknown charge is one from an earlier run.
      if (!charges.has(paymentId)) return;
      const charge = getCharge(paymentId);
      if (charge.status !== 'paid' && charge.status !== 'refunded') {
        throw new Error(`Cannot refund paymentId "${paymentId}" with status "${charge.status}".`);
      }
      charge.status = 'refunded';
    },
  };
}
