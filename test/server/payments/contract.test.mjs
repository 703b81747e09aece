import { createLocalProvider } from '../../../dev/standIns/payments/provider.mjs';
import { createLocalPaymentService } from '../../../dev/standIns/payments/service.mjs';
import { testPaymentContract } from './contract.mjs';

const webhooks = [];
const provider = createLocalProvider({ deliverWebhook: (webhook) => webhooks.push(webhook) });

testPaymentContract('the local provider', {
  service: createLocalPaymentService(provider),
  driver: {
    async approve({ paymentId }) {
      await provider.approve(paymentId);
      return webhooks.at(-1);
    },
    async decline({ paymentId }) {
      await provider.decline(paymentId);
      return webhooks.at(-1);
    },
    async getNetAmount({ providerRef }) {
      const charge = provider
        .listCharges()
        .find((candidate) => candidate.providerRef === providerRef);
      return charge.status === 'paid' ? charge.amount : 0;
    },
  },
});
