import express from 'express';
import { functionUrl } from '../../stack/addresses.mjs';
import { createLocalProvider } from './provider.mjs';

const RETRY_DELAY_MS = 2000;
const MAX_ATTEMPTS = 5;

/** Retries on a network error or a 5xx status, as a hosted provider does. */
async function postWebhook(webhook, attempt = 1) {
  try {
    const response = await fetch(functionUrl('paymentWebhook'), {
      method: 'POST',
      headers: { ...webhook.headers, 'content-type': 'application/json', connection: 'close' },
      body: webhook.rawBody,
    });
    if (response.status >= 500) throw new Error(`HTTP status ${response.status}`);
  } catch (error) {
    if (attempt < MAX_ATTEMPTS) setTimeout(postWebhook, RETRY_DELAY_MS, webhook, attempt + 1);
    else console.error(`[payments] Webhook delivery failed ${attempt} times: ${error.message}`);
  }
}

const createHandler = (operation) => async (request, response) => {
  try {
    response.json((await operation(request)) ?? null);
  } catch (error) {
    response.status(400).json({ error: error.message });
  }
};

export function createPaymentRoutes() {
  // Not awaited: the sheet closes before the webhook arrives, as with a hosted provider.
  const provider = createLocalProvider({ deliverWebhook: (webhook) => void postWebhook(webhook) });
  const operations = {
    '/': ({ body }) => provider.createCharge(body),
    '/:paymentId/approve': ({ params }) => provider.approve(params.paymentId),
    '/:paymentId/decline': ({ params }) => provider.decline(params.paymentId),
    '/:paymentId/refund': ({ params }) => provider.refundCharge(params.paymentId),
  };
  const router = express.Router();
  for (const [path, operation] of Object.entries(operations)) {
    router.post(path, createHandler(operation));
  }
  return router;
}
