import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../../shared/dates.js';
import { emailCodePath } from '../../shared/paths/auth.js';
import { Refusal, refuse } from '../../shared/refusal.js';
import { CODE_LENGTH, CODE_MINUTES } from '../../shared/signIn.js';
import { countOf } from '../../shared/text.js';
import { hashOf, limit, randomToken } from '../platform/index.js';
import { CODE_PURPOSES, codeMail } from './codeMail.js';

const MAX_TRIES = 5;

// A venue's Wi-Fi makes everyone in the building one caller.
const PEOPLE_PER_CALLER = 600;

/** Mails a fresh code, which replaces any earlier one. `purpose` is a key of CODE_PURPOSES. */
export async function issueCode(ctx, { email, purpose }) {
  await limit(ctx, { key: `code-from:${ctx.callerKey}`, max: 3 * PEOPLE_PER_CALLER, per: HOUR });
  await limit(ctx, { key: `code-to:${email}`, max: 10, per: HOUR });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomToken(20);
  await ctx.store.set(emailCodePath(purpose, email), {
    salt,
    hash: hashOf(salt + code),
    triesLeft: MAX_TRIES,
    used: false,
    expiresAt: new Date(ctx.now.getTime() + CODE_MINUTES * MINUTE),
  });
  const mail = { id: `code-${randomToken(20)}`, to: email, ...codeMail({ code, purpose }) };
  await ctx.mail.send(mail).catch((error) => {
    if (!error.permanent) throw error;
    refuse('undeliverable', "We couldn't send mail to that address.", { field: 'email' });
  });
}

/** Uses the code up, or refuses. The transaction makes parallel guesses take turns. */
export async function redeemCode(ctx, { email, purpose, code }) {
  await limit(ctx, { key: `try-from:${ctx.callerKey}`, max: 5 * PEOPLE_PER_CALLER, per: HOUR });
  await limit(ctx, { key: `try-hourly:${email}`, max: 20, per: HOUR });
  await limit(ctx, { key: `try-daily:${email}`, max: 50, per: DAY });

  const path = emailCodePath(purpose, email);
  // Returned, not thrown: a throw would roll the spent try back.
  const refusal = await ctx.store.transaction(async (tx) => {
    const issued = await tx.get(path);
    if (!issued || issued.expiresAt <= ctx.now) return expired();
    if (issued.used) return used();
    if (issued.triesLeft === 0) return outOfTries();

    const isRight = hashOf(issued.salt + code) === issued.hash;
    const triesLeft = issued.triesLeft - 1;
    tx.update(path, { used: isRight, triesLeft });
    if (isRight) return null;
    return triesLeft > 0 ? wrong(triesLeft) : outOfTries();
  });
  if (refusal) throw refusal;
}

export const removeCodesFor = (store, email) =>
  Promise.all(
    Object.keys(CODE_PURPOSES).map((purpose) => store.remove(emailCodePath(purpose, email))),
  );

const codeRefusal = (reason, message) => new Refusal(reason, message, { field: 'code' });
const expired = () => codeRefusal('codeExpired', 'That code has expired. Send a new one.');
const used = () => codeRefusal('codeUsed', 'That code was already used. Send a new one.');
const outOfTries = () => codeRefusal('codeLocked', 'Too many wrong tries. Send a new code.');
const wrong = (triesLeft) =>
  codeRefusal('codeWrong', `That code isn't right. ${countOf(triesLeft, 'try', 'tries')} left.`);
