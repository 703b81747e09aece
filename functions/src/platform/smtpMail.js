import { PermanentFailure } from './failures.js';
import { hashOf } from './tokens.js';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
const SIGN_IN_REQUIRED = 530;

/** Only a verdict on this mail is final. A refused password or sender is a setting to mend. */
const isFinal = ({ command, responseCode }) =>
  ['RCPT TO', 'DATA'].includes(command) && responseCode >= 500 && responseCode !== SIGN_IN_REQUIRED;

async function openTransport(url) {
  // Loaded on first use, since most instances never send a mail.
  const { createTransport } = await import('nodemailer');
  return createTransport({ url, requireTLS: Boolean(new URL(url).password), ...TIMEOUTS });
}

/** The mail interface, over SMTP. */
export function createSmtpMail({ url, from }) {
  const [, domain] = from.match(/@([\w.-]+)>?$/);
  let transport;

  return {
    async send({ id, to, subject, text, html, headers }) {
      transport ??= await openTransport(url);
      try {
        await transport.sendMail({
          messageId: `<${hashOf(`${id} ${to}`).slice(0, 32)}@${domain}>`,
          from,
          // As an object, so that it can't be read as a list of addresses.
          to: { name: '', address: to },
          subject,
          text,
          html: html && String(html),
          headers,
        });
      } catch (error) {
        // Wrapped, because nodemailer marks a refused password or sender `permanent` too.
        if (!isFinal(error))
          throw new Error(`Mail wasn't sent: ${error.message}`, { cause: error });
        throw new PermanentFailure(`The mail server refused this mail (${error.responseCode}).`);
      }
    },
  };
}
