import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../functions/shared/dates.js';
import { PermanentFailure } from '../../../functions/src/platform/index.js';
import { buildEdit, createPost, seedMembers } from '../post.mjs';
import { refused } from '../world.mjs';
import { createNewsFixture } from './support.mjs';

const NEWSLETTER = { type: 'newsletter', sendEmail: true };
const SILENT_LOG = { info() {}, warn() {}, error() {} };

/** `mail.beforeSend(message)` may throw to fail that send. */
async function createMailFixture() {
  const mail = {
    sent: [],
    beforeSend() {},
    async send(message) {
      mail.beforeSend(message);
      mail.sent.push(message);
    },
  };
  const fixture = await createNewsFixture({ mail, push: null, log: SILENT_LOG });
  async function sendNewsletter(fields) {
    const post = await createPost(fixture.world, fixture.organization, {
      ...NEWSLETTER,
      ...fields,
    });
    await fixture.world.settle();
    return post;
  }
  const countMailTo = ({ email }) => mail.sent.filter(({ to }) => to === email).length;
  return { ...fixture, mail, sendNewsletter, countMailTo };
}

function failFor({ email }, error) {
  return ({ to }) => {
    if (to === email) throw error;
  };
}

const getUnsubscribeUrl = ({ headers }) => headers['List-Unsubscribe'].slice(1, -1);

test('a mailing stopped after 700 of 2,000 resumes with the other 1,300', async () => {
  const { world, organization, mail, sendNewsletter } = await createMailFixture();
  await seedMembers(world, organization, 1999);
  mail.beforeSend = () => {
    if (mail.sent.length >= 700) throw new Error('Connection refused');
  };
  const post = await sendNewsletter();
  const { mailStatus, mailCounts } = await post.readDelivery();
  assert.deepEqual([mailStatus, mailCounts.sent, mailCounts.queued], ['waiting', 700, 1300]);

  mail.beforeSend = () => {};
  world.advance(MINUTE);
  await world.sweep();

  assert.equal(mail.sent.length, 2000);
  assert.equal(new Set(mail.sent.map(({ to }) => to)).size, 2000);
  assert.equal((await post.readDelivery()).mailStatus, 'done');
});

test('a crash repeats only the send in flight, under the same id', async () => {
  const { world, organization, mail, member } = await createMailFixture();
  const ada = await member();
  const { update } = world.store;
  world.store.update = (path, fields) =>
    path.endsWith(`/mailRecipients/${ada.uid}`)
      ? Promise.reject(new Error('Crash'))
      : update(path, fields);
  await createPost(world, organization, NEWSLETTER);
  await world.settle();

  world.store.update = update;
  world.advance(MINUTE);
  await world.sweep();

  const repeatedIds = mail.sent.filter(({ to }) => to === ada.email).map(({ id }) => id);
  assert.deepEqual(repeatedIds, [repeatedIds[0], repeatedIds[0]]);
  assert.equal(mail.sent.length, 3);
});

test('a rejected address does not stop the mailing', async () => {
  const { mail, member, sendNewsletter } = await createMailFixture();
  mail.beforeSend = failFor(await member(), new PermanentFailure('550'));
  await member();
  const { mailCounts } = await (await sendNewsletter()).readDelivery();
  assert.deepEqual(mailCounts, { queued: 0, sent: 2, failed: 1, unsubscribed: 0 });
});

test('an address that is deferred 12 times fails', async () => {
  const { world, mail, member, sendNewsletter } = await createMailFixture();
  mail.beforeSend = failFor(await member(), new Error('452'));
  const post = await sendNewsletter();
  for (let hour = 0; hour < 11; hour += 1) {
    world.advance(HOUR);
    await world.sweep();
  }
  const { mailCounts } = await post.readDelivery();
  assert.deepEqual(mailCounts, { queued: 0, sent: 1, failed: 1, unsubscribed: 0 });
});

test('retryPostMail sends only to the failed recipients', async () => {
  const { world, mail, staff, member, sendNewsletter, countMailTo } = await createMailFixture();
  const ada = await member();
  mail.beforeSend = failFor(ada, new PermanentFailure('550'));
  const post = await sendNewsletter();

  mail.beforeSend = () => {};
  await staff.run('retryPostMail', post.ids);
  await world.settle();
  assert.deepEqual([countMailTo(staff), countMailTo(ada)], [1, 1]);
});

test('withdrawing a post stops its mailing', async () => {
  const { world, mail, staff, sendNewsletter } = await createMailFixture();
  mail.beforeSend = failFor(staff, new Error('421'));
  const post = await sendNewsletter();

  mail.beforeSend = () => {};
  await post.withdrawPost();
  world.advance(HOUR);
  await world.sweep();
  assert.deepEqual(mail.sent, []);
});

test('a member who is cancelled during a mailing is skipped', async () => {
  const { world, mail, member, changeMembership, sendNewsletter, countMailTo } =
    await createMailFixture();
  const ada = await member();
  mail.beforeSend = failFor(ada, new Error('421'));
  await sendNewsletter();

  mail.beforeSend = () => {};
  await changeMembership(ada, { status: 'cancelled' });
  world.advance(HOUR);
  await world.sweep();
  assert.equal(countMailTo(ada), 0);
});

test('republishing mails nobody twice', async () => {
  const { world, staff, sendNewsletter, countMailTo } = await createMailFixture();
  const post = await sendNewsletter();
  await post.withdrawPost();
  await post.publishPost();
  await world.settle();
  assert.equal(countMailTo(staff), 1);
});

test('an announcement is never mailed', async () => {
  const { mail, sendNewsletter } = await createMailFixture();
  await sendNewsletter({ type: 'announcement' });
  assert.deepEqual(mail.sent, []);
});

test('a test mail goes only to the caller', async () => {
  const { orgId, mail, staff, member } = await createMailFixture();
  await member();
  await staff.run('sendPostTestMail', buildEdit({ orgId, ...NEWSLETTER, title: 'March' }));
  assert.deepEqual(
    mail.sent.map(({ to, subject }) => [to, subject]),
    [[staff.email, '[Test] March']],
  );
});

test('a failed test mail is a refusal, so the app does not retry it', async () => {
  const { orgId, mail, staff } = await createMailFixture();
  mail.beforeSend = failFor(staff, new Error('421'));
  await refused(staff.run('sendPostTestMail', buildEdit({ orgId, ...NEWSLETTER })), 'mailFailed');
});

test('one-click unsubscribe', async (context) => {
  const { world, orgId, mail, staff, sendNewsletter, countMailTo } = await createMailFixture();
  await sendNewsletter();
  const [message] = mail.sent;
  const url = getUnsubscribeUrl(message);
  const isSubscribed = async () => (await staff.run('getMailSubscription', { orgId })).isSubscribed;

  await context.test('the mail has the RFC 8058 headers', () => {
    assert.match(url, /^https:\/\/lapel\.example\/u\/\w{32}$/);
    assert.equal(message.headers['List-Unsubscribe-Post'], 'List-Unsubscribe=One-Click');
  });
  await context.test('a GET changes nothing', async () => {
    assert.equal((await world.request('GET', url)).status, 200);
    assert.equal(await isSubscribed(), true);
  });
  await context.test('a POST stops the next newsletter', async () => {
    await world.request('POST', url, { body: { 'List-Unsubscribe': 'One-Click' } });
    await sendNewsletter();
    assert.equal(countMailTo(staff), 1);
  });
  await context.test('the confirmation page can undo it', async () => {
    await world.request('POST', `${url}/undo`);
    assert.equal(await isSubscribed(), true);
  });
  await context.test('setMailSubscription changes the same record', async () => {
    await staff.run('setMailSubscription', { orgId, isSubscribed: false });
    assert.match((await world.request('GET', url)).body, /Subscribe again/);
  });
  await context.test('an unknown token is a 404', async () => {
    assert.equal((await world.request('POST', '/u/unknown')).status, 404);
  });
});
