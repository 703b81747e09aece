// Every cell of the access table in docs/membership.md. `otherStaff` is the outsider.
import { describe, test } from 'node:test';
import { getCardSettingsPath } from '../../functions/shared/paths/cards.js';
import { getConnectionsPath } from '../../functions/shared/paths/contacts.js';
import {
  eventPath,
  invitePath,
  membershipPath,
  orgPath,
  ticketTypesPath,
  tierPath,
} from '../../functions/shared/paths/core.js';
import { getConversationPath } from '../../functions/shared/paths/messages.js';
import { getDeliveryPath, getPostPath } from '../../functions/shared/paths/news.js';
import { getRosterLogEntryPath } from '../../functions/shared/paths/roster.js';
import { getSeatPath } from '../../functions/shared/paths/tickets.js';
import { buildDirectoryQuery } from '../../functions/shared/queries/directory.js';
import {
  buildUpcomingEventsQuery,
  buildUserRegistrationsQuery,
} from '../../functions/shared/queries/events.js';
import { buildLatestMessagesQuery } from '../../functions/shared/queries/messages.js';
import { buildFeedQuery } from '../../functions/shared/queries/news.js';
import { buildReceiptsQuery } from '../../functions/shared/queries/payments.js';
import {
  AFFILIATED,
  createRules,
  IN_STANDING,
  list,
  MEMBERS,
  membershipOf,
  ORG,
  own,
  read,
  remove,
  SIGNED_IN,
  update,
} from './support.mjs';

const EVENT_ID = 'forum';
const ROOM_ID = `room_${ORG}_${EVENT_ID}`;

const rules = await createRules();

const listPosts = (audience) => list(buildFeedQuery({ orgId: ORG, audienceKeys: [audience] }));
const listMessages = (conversationId) => list(buildLatestMessagesQuery({ conversationId }));
const seedForEveryUser = (buildDocuments) =>
  rules.seed(Object.assign({}, ...SIGNED_IN.map(buildDocuments)));

describe('in any status, a user reads their', () => {
  const actions = {
    card: (uid) => read(getCardSettingsPath(uid)),
    contacts: (uid) => list({ path: getConnectionsPath(uid) }),
    tickets: (uid) => list(buildUserRegistrationsQuery({ uid })),
    receipts: (uid) => list(buildReceiptsQuery({ uid, orgId: ORG })),
  };
  for (const [title, buildAction] of Object.entries(actions)) {
    test(title, () => rules.only(SIGNED_IN, own(buildAction)));
  }
});

describe('active, grace, pending and expired members read', () => {
  test('published events', () =>
    rules.only(MEMBERS, list(buildUpcomingEventsQuery({ orgId: ORG }))));

  test('ticket types', async () => {
    await rules.seed({ [eventPath(ORG, EVENT_ID)]: { status: 'published', openToGuests: false } });
    await rules.only(MEMBERS, list({ path: ticketTypesPath(ORG, EVENT_ID) }));
  });

  test('posts for everyone', () => rules.only(MEMBERS, listPosts('everyone')));
});

test('guests also read open events', () =>
  rules.only(AFFILIATED, list(buildUpcomingEventsQuery({ orgId: ORG, openOnly: true }))));

describe("an event's", () => {
  const actions = {
    updates: listPosts(`event:${EVENT_ID}`),
    'room messages': listMessages(ROOM_ID),
  };
  for (const [title, action] of Object.entries(actions)) {
    test(`${title} are read by ticket holders who are not cancelled`, async () => {
      await seedForEveryUser((uid) => membershipOf(uid, { eventIds: [EVENT_ID] }));
      await rules.only(AFFILIATED, action);
    });

    test(`${title} are read without a ticket only by staff`, () => rules.only(['staff'], action));
  }
});

describe('only active and grace members read', () => {
  test('member posts', () => rules.only(IN_STANDING, listPosts('members')));

  test("their tier's posts", () => rules.only(IN_STANDING, listPosts('tier:free')));

  test('the directory', () => rules.only(IN_STANDING, list(buildDirectoryQuery({ orgId: ORG }))));

  test('their direct chats', async () => {
    const getChatId = (uid) => `direct_${uid}_zoe`;
    await seedForEveryUser((uid) => ({
      [getConversationPath(getChatId(uid))]: {
        kind: 'direct',
        orgId: ORG,
        memberIds: [uid, 'zoe'],
      },
    }));
    await rules.only(
      IN_STANDING,
      own((uid) => listMessages(getChatId(uid))),
    );
  });

  test('their group chats', async () => {
    const group = { kind: 'group', orgId: ORG, memberIds: SIGNED_IN };
    await rules.seed({ [getConversationPath('committee')]: group });
    await rules.only(IN_STANDING, listMessages('committee'));
  });
});

describe("another organization's staff cannot read, update or delete", () => {
  const paths = [
    orgPath(ORG),
    invitePath(ORG),
    tierPath(ORG, 'free'),
    membershipPath(ORG, 'member'),
    getRosterLogEntryPath(ORG, 'change'),
    eventPath(ORG, EVENT_ID),
    getSeatPath(ORG, EVENT_ID, 'seat'),
    getPostPath(ORG, 'post'),
    getDeliveryPath(ORG, 'post'),
    getConversationPath(ROOM_ID),
  ];
  for (const path of paths) {
    test(path, async () => {
      await rules.seed({ [path]: { orgId: ORG, status: 'published', audience: 'everyone' } });
      await rules.allows('staff', read(path));
      for (const action of [read(path), update(path, { status: 'draft' }), remove(path)]) {
        await rules.denies('otherStaff', action);
      }
    });
  }
});
