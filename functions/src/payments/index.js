// One payment flow for every purpose: checkout, the provider's webhook, refunds and receipts.
import { personalData } from './personalData.js';
import { issueReceipt } from './receipts.js';
import { sendRefund } from './refunds.js';
import { handlePaymentWebhook } from './webhook.js';

export { assertPaymentsAvailable, recordOfflinePayment, startPayment } from './checkout.js';
export { requestRefund } from './refunds.js';
export { pickStaffPaymentFields } from './staffView.js';

export const area = {
  webhooks: { payment: handlePaymentWebhook },
  jobs: { issueReceipt, sendRefund },
  personalData,
};
