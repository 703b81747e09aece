import { test } from 'node:test';
import {
  getDeliveryPath,
  getMailRecipientPath,
  getMailSubscriptionPath,
  getPostPath,
  getPostReadPath,
  getPostSearchPath,
  getPostsPath,
  getReaderStatePath,
} from '../../functions/shared/paths/news.js';
import {
  buildDraftsQuery,
  buildFeedQuery,
  buildMailRecipientsQuery,
  buildPostReadCountQuery,
  buildScheduledPostsQuery,
} from '../../functions/shared/queries/news.js';
import { accountPath } from '../../functions/shared/paths/core.js';
import {
  createRules,
  IN_STANDING,
  list,
  MEMBERS,
  membershipOf,
  NOBODY,
  ORG,
  OTHER_ORG,
  read,
  write,
} from './support.mjs';

const rules = await createRules();

const POST_IDS = { orgId: ORG, postId: 'spring' };
const POST_PATH = getPostPath(ORG, 'spring');
const STATE_PATH = getReaderStatePath('owner', ORG);
const READ_PATH = getPostReadPath('owner', ORG, 'spring');

const buildPost = (fields) => ({
  status: 'published',
  audience: 'everyone',
  publishedAt: new Date(),
  ...fields,
});
const listFeed = (audienceKeys, orgId = ORG) => list(buildFeedQuery({ orgId, audienceKeys }));
const createIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);

async function assertOnlyReaders(names, audience) {
  await rules.seed({ [POST_PATH]: buildPost({ audience }) });
  await rules.only(names, read(POST_PATH));
  await rules.only(names, listFeed([audience]));
}

test('"everyone" is members in any standing, without guests', () =>
  assertOnlyReaders(MEMBERS, 'everyone'));

test('"members" is active and grace memberships', () => assertOnlyReaders(IN_STANDING, 'members'));

test('a tier audience needs that tier and good standing', async () => {
  await rules.seed({
    ...membershipOf('member', { tierId: 'student' }),
    ...membershipOf('pending', { tierId: 'student' }),
    ...membershipOf('expired', { tierId: 'student' }),
  });
  await assertOnlyReaders(['member', 'staff'], 'tier:student');
});

test('an event audience needs a ticket and a membership that is not cancelled', async () => {
  await rules.seed({
    ...membershipOf('guest', { eventIds: ['gala'] }),
    ...membershipOf('expired', { eventIds: ['gala'] }),
    ...membershipOf('cancelled', { eventIds: ['gala'] }),
    ...membershipOf('otherStaff', { eventIds: ['gala'] }),
    ...membershipOf('member', { eventIds: ['picnic'] }),
  });
  await assertOnlyReaders(['guest', 'expired', 'staff'], 'event:gala');
});

for (const [status, buildQuery] of [
  ['draft', buildDraftsQuery],
  ['scheduled', buildScheduledPostsQuery],
]) {
  test(`only staff get or list a post whose status is "${status}"`, async () => {
    await rules.seed({ [POST_PATH]: buildPost({ status, isPublic: true }) });
    const query = buildQuery({ orgId: ORG });
    const narrowedQuery = { ...query, where: [...query.where, ['audience', '==', 'everyone']] };
    await rules.only(['staff'], read(POST_PATH));
    await rules.only(['staff'], list(query));
    await rules.only(['staff'], list(narrowedQuery));
  });
}

test("another organization's posts are unreadable, even public ones", async () => {
  const path = getPostPath(OTHER_ORG, 'spring');
  await rules.seed({ [path]: buildPost({ isPublic: true }) });
  await rules.only(['otherStaff'], read(path));
  await rules.only(['otherStaff'], listFeed(['everyone'], OTHER_ORG));
});

test('a list must filter on both status and audience', async () => {
  await rules.only(['staff'], listFeed(undefined));
  await rules.only(
    ['staff'],
    list({ path: getPostsPath(ORG), where: [['audience', '==', 'everyone']] }),
  );
});

test('one foreign key denies the whole list', () =>
  rules.only(['staff'], listFeed(['everyone', 'tier:student'])));

test('a list with 30 keys stays within the evaluation limits', async () => {
  const eventIds = createIds(27);
  await rules.seed(membershipOf('member', { eventIds }));
  const audienceKeys = ['everyone', 'members', 'tier:free', ...eventIds.map((id) => `event:${id}`)];
  await rules.allows(
    'member',
    list(buildFeedQuery({ orgId: ORG, audienceKeys, type: 'newsletter' })),
  );
});

test('no client lists posts across organizations', () =>
  rules.only(NOBODY, list({ group: 'posts', where: [['status', '==', 'published']] })));

test('no client reads the search entries', () =>
  rules.only(NOBODY, list({ path: getPostSearchPath(ORG) })));

test('no client reads an unsubscribe token', () =>
  rules.only(NOBODY, read(getMailSubscriptionPath(ORG, 'hash'))));

test('only the server writes posts and their delivery', async () => {
  await rules.serverWritten(POST_PATH, buildPost());
  await rules.serverWritten(getDeliveryPath(ORG, 'spring'), { notifiedCount: 1 });
  await rules.serverWritten(getMailRecipientPath(ORG, 'spring', 'owner'), { status: 'sent' });
});

test('only staff read a delivery', () =>
  rules.only(['staff'], read(getDeliveryPath(ORG, 'spring'))));

test('staff list failed recipients, but not who unsubscribed', async () => {
  const listRecipients = (status) => list(buildMailRecipientsQuery({ ...POST_IDS, status }));
  await rules.only(['staff'], listRecipients('failed'));
  await rules.only(NOBODY, listRecipients('unsubscribed'));
});

test('only its owner reads or writes a reader state', async () => {
  const readerState = {
    readIds: createIds(1000),
    readCursors: ['1800000000000'],
    savedIds: createIds(400),
  };
  await rules.only(['owner'], write(STATE_PATH, readerState));
  await rules.only(['owner'], read(STATE_PATH));
});

test('a malformed reader state is denied', async () => {
  for (const fields of [
    { role: 'staff' },
    { readIds: 'spring' },
    { readIds: [1] },
    { savedIds: createIds(401) },
  ]) {
    await rules.denies('owner', write(STATE_PATH, fields));
  }
});

test('only its owner writes a read record', () =>
  rules.only(['owner'], write(READ_PATH, POST_IDS)));

test('a reader cannot be counted twice for one post', () =>
  rules.denies('owner', write(getPostReadPath('owner', ORG, 'other'), POST_IDS)));

test('nobody can tell who read a post', async () => {
  await rules.seed({ [READ_PATH]: POST_IDS });
  await rules.only(NOBODY, read(READ_PATH));
  await rules.only(NOBODY, list(buildPostReadCountQuery(POST_IDS)));
});

test('a deleted account writes nothing', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', write(STATE_PATH, { readIds: [] }));
  await rules.denies('owner', write(READ_PATH, POST_IDS));
});
