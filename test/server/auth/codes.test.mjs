import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR, MINUTE } from '../../../functions/shared/dates.js';
import { emailCodePath } from '../../../functions/shared/paths/auth.js';
import { issueCode, redeemCode } from '../../../functions/src/auth/index.js';
import { createWorld, refused } from '../world.mjs';
import { lastCode, otherThan, requestCode, signIn, verifyCode } from './support.mjs';

const email = 'ada@lapel.example';
let world;
const request = () => requestCode(world, email);
const verify = (code) => verifyCode(world, email, code);

async function guessWrong(code, times) {
  for (let step = 1; step <= times; step += 1) await refused(verify(otherThan(code, step)));
}

beforeEach(async () => {
  world = await createWorld();
});

test('the code is mailed, and stored only as a hash', async () => {
  const code = await request();
  const [mail] = world.mail.sent;
  assert.equal(mail.to, email);
  assert.equal(mail.subject, `${code} is your Lapel sign-in code`);
  assert.ok(mail.text.includes(code) && mail.html.includes(code));
  const stored = await world.store.get(emailCodePath('signIn', email));
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(`\\b${code}\\b`));
});

test('a wrong code says how many tries are left, and the fifth try may be right', async () => {
  const code = await request();
  await guessWrong(code, 3);
  const { message } = await refused(verify(otherThan(code)), 'codeWrong');
  assert.equal(message, "That code isn't right. 1 try left.");
  assert.ok((await verify(code)).token);
});

test('a sixth try is refused even when right, until a new code is sent', async () => {
  const code = await request();
  await guessWrong(code, 5);
  await refused(verify(code), 'codeLocked');
  assert.ok((await verify(await request())).token);
});

test('parallel guesses get five tries between them', async () => {
  const code = await request();
  const guesses = Array.from({ length: 8 }, (_, index) => verify(otherThan(code, index + 1)));
  const outcomes = await Promise.allSettled(guesses);
  const judged = outcomes.filter(({ reason: error }) => error.reason === 'codeWrong');
  assert.deepEqual(judged.map(({ reason: error }) => error.message.match(/\d/)[0]).sort(), [
    '1',
    '2',
    '3',
    '4',
  ]);
  await refused(verify(code), 'codeLocked');
});

test('a code works once, even for two at the same moment', async () => {
  const code = await request();
  const outcomes = await Promise.allSettled([verify(code), verify(code)]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await refused(verify(code), 'codeUsed');
});

test('a code lasts ten minutes', async () => {
  const inTime = await request();
  world.advance(10 * MINUTE - 1);
  assert.ok((await verify(inTime)).token);

  const late = await request();
  world.advance(10 * MINUTE);
  await refused(verify(late), 'codeExpired');
});

test('a code works only for its own address and purpose', async () => {
  await issueCode(world.ctx, { email, purpose: 'deleteAccount' });
  const answer = { email, purpose: 'deleteAccount', code: lastCode(world) };
  assert.match(world.mail.sent[0].subject, /delete your Lapel account/);
  await refused(verify(answer.code), 'codeExpired');
  await refused(redeemCode(world.ctx, { ...answer, email: 'mei@lapel.example' }), 'codeExpired');
  await redeemCode(world.ctx, answer);
});

test('malformed input is refused with a sentence, and sends nothing', async () => {
  for (const address of ['', 'ada', 'a@b.example, c@d.example', `${email}\nBcc: x@y.example`]) {
    const { message } = await refused(requestCode(world, address), 'invalid');
    assert.equal(message, 'Enter a valid email address.');
  }
  await refused(verify('12345'), 'invalid');
  assert.deepEqual(world.mail.sent, []);
});

test('an address that the mail server rejects is refused, and an outage is not', async () => {
  world.mail.send = () => Promise.reject(Object.assign(new Error('550'), { permanent: true }));
  await refused(request(), 'undeliverable');
  world.mail.send = () => Promise.reject(new Error('Connection lost'));
  await assert.rejects(request(), /Connection lost/);
});

test('an address gets ten codes an hour, whoever asks', async () => {
  for (let count = 0; count < 10; count += 1) await request();
  const stranger = world.anonymousAt('203.0.113.9');
  await refused(stranger.run('requestSignInCode', { email: email.toUpperCase() }), 'rateLimited');
  assert.equal(world.mail.sent.length, 10);
  world.advance(HOUR);
  assert.ok(await signIn(world, email));
});

test("new codes don't buy more than twenty tries an hour, or lock the neighbours out", async () => {
  for (let count = 0; count < 4; count += 1) await guessWrong(await request(), 5);
  await refused(verify(await request()), 'rateLimited');
  assert.ok(await signIn(world, 'mei@lapel.example'));
});
