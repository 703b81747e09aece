import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { readSettings } from './src/platform/settings.js';
import { createSmtpMail } from './src/platform/smtpMail.js';

// Declared so that a deploy asks for whichever is missing. All reach an instance in its environment.
defineString('PUBLIC_URL', { description: "The web function's origin, or a domain mapped to it" });
defineString('MAIL_FROM', { description: 'The sender, such as Lapel <hello@example.org>' });
const region = defineString('REGION', { default: 'us-central1' });
const smtpUrl = defineSecret('SMTP_URL');

function createServices() {
  const { settings, smtp } = readSettings(process.env);
  return { settings, mail: createSmtpMail(smtp), push: null, payments: null };
}

export const { api, web, paymentWebhook, sweep, triggers } = createFunctions(createServices, {
  region,
  secrets: [smtpUrl],
});
