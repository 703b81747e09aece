import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBrowserLink } from '../../../functions/shared/cards/links.js';
import { MAX_WAITING_REPLIES } from '../../../functions/shared/cards/reply.js';
import { cardLink } from '../../../functions/shared/links.js';
import { getReplyPath } from '../../../functions/shared/paths/cards.js';
import { buildRepliesQuery } from '../../../functions/shared/queries/cards.js';
import { HOURLY_REPLIES_PER_CARD } from '../../../functions/src/cards/replies.js';
import { createCardOwner } from '../card.mjs';
import { createWorld } from '../world.mjs';

const world = await createWorld();

const REPLY = { name: 'Imani Brooks', email: 'imani@alder.example' };

const postReply = ({ token }, body, address = '192.0.2.1') =>
  world.request('POST', getBrowserLink(token), { body, headers: { 'x-forwarded-for': address } });

const listReplies = ({ uid }) => world.store.find(buildRepliesQuery({ ownerId: uid }));

test('a reply is stored with single-line fields trimmed', async () => {
  const owner = await createCardOwner(world);
  const { body } = await postReply(owner, {
    ...REPLY,
    name: ' Imani\r\nBrooks ',
    message: 'One\r\nTwo',
  });
  const [{ name, email, message }] = await listReplies(owner);

  assert.match(body, /Details sent/);
  assert.deepEqual({ name, email, message }, { ...REPLY, message: 'One\nTwo' });
});

test('a reply notifies the owner', async () => {
  const owner = await createCardOwner(world);
  await postReply(owner, REPLY);
  await world.settle();

  const { payload } = world.push.sent.find(({ userId }) => userId === owner.uid);
  assert.equal(payload.title, 'Imani Brooks sent you their details');
});

test('a resubmitted form is stored once', async () => {
  const owner = await createCardOwner(world);
  await postReply(owner, REPLY);
  await postReply(owner, REPLY);

  assert.equal((await listReplies(owner)).length, 1);
});

for (const [fields, expected] of [
  [{ name: '  ' }, 'Enter your name.'],
  [{ email: '' }, 'Enter an email address or a phone number.'],
  [{ email: 'imani@' }, 'Enter a valid email address.'],
  [{ phone: 'call me' }, 'Enter a valid phone number.'],
  [{ message: 'x'.repeat(501) }, 'Use at most 500 characters.'],
  [{ company: ['a', 'b'] }, 'Enter this as text.'],
]) {
  test(`an invalid reply is rejected with "${expected}"`, async () => {
    const owner = await createCardOwner(world);
    const { status, body } = await postReply(owner, { ...REPLY, ...fields });

    assert.equal(status, 400);
    assert.ok(body.includes(expected));
    assert.deepEqual(await listReplies(owner), []);
  });
}

test('a rejected form keeps the typed values, escaped', async () => {
  const owner = await createCardOwner(world);
  const { body } = await postReply(owner, { name: '"><b>', message: '</textarea><script>' });

  assert.ok(body.includes('value="&quot;&gt;&lt;b&gt;"'));
  assert.ok(body.includes('>&lt;/textarea&gt;&lt;script&gt;</textarea>'));
});

test('with acceptsReplies off the page has no form', async () => {
  const owner = await createCardOwner(world, { settings: { acceptsReplies: false } });
  assert.doesNotMatch((await world.request('GET', cardLink(owner.token))).body, /<form/);
});

test('with acceptsReplies off a reply is refused', async () => {
  const owner = await createCardOwner(world, { settings: { acceptsReplies: false } });
  assert.equal((await postReply(owner, REPLY)).status, 403);
});

test('the hourly limit applies to one network address only', async () => {
  const owner = await createCardOwner(world);
  for (let count = 0; count < HOURLY_REPLIES_PER_CARD; count += 1) await postReply(owner, REPLY);

  assert.equal((await postReply(owner, REPLY)).status, 429);
  assert.equal((await postReply(owner, REPLY, '192.0.2.2')).status, 200);
});

test('a full list refuses a reply and keeps its text in the form', async () => {
  const owner = await createCardOwner(world);
  await world.quietStore.batch((writer) => {
    for (let index = 0; index < MAX_WAITING_REPLIES; index += 1) {
      writer.set(getReplyPath(owner.uid, `reply-${index}`), { name: 'Sam', createdAt: world.now });
    }
  });
  const { status, body } = await postReply(owner, REPLY);

  assert.equal(status, 429);
  assert.ok(body.includes('value="Imani Brooks"'));
});
