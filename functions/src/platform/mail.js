import { PermanentFailure } from './failures.js';
import { startJob } from './jobs.js';
import { hashOf } from './tokens.js';

// The mail interface is `send({ id, to, subject, text, html, headers })`. Sending an id again is the
// same mail. It rejects when the mail wasn't accepted, with `permanent` set if it never will be.

/** About three days of retries. */
const MOST_FAILURES = 78;

/** Sends a mail if, and only if, `writer` commits. `userId` is the account that it concerns. */
export const queueMail = (writer, ctx, { userId, ...mail }) =>
  startJob(writer, ctx, {
    id: `mail-${mail.id}`,
    name: 'sendMail',
    input: { ...mail, html: mail.html && String(mail.html) },
    subjectKeys: [hashOf(mail.to), userId].filter(Boolean),
  });

export async function sendMail({ input, failures }, ctx) {
  if (failures >= MOST_FAILURES) throw new PermanentFailure('The mail was never accepted.');
  await ctx.mail.send(input);
  return null;
}
