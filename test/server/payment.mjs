import { createLocalProvider } from '../../dev/standIns/payments/provider.mjs';
import { createLocalPaymentService } from '../../dev/standIns/payments/service.mjs';
import { createWorld } from './world.mjs';

/**
 * A world with the local payment provider in-process. `world.provider.approve(paymentId)` and
 * `decline(paymentId)` resolve once the server has handled the signed webhook.
 */
export async function createPaymentWorld(options) {
  const provider = createLocalProvider({
    deliverWebhook: (webhook) => world.webhook('payment', webhook),
  });
  const world = await createWorld({ payments: createLocalPaymentService(provider), ...options });
  return Object.assign(world, { provider });
}
