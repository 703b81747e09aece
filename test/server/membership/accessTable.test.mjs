// Every cell of the access table in docs/membership.md, for what commands serve.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { Refusal } from '../../../functions/shared/refusal.js';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPost } from '../post.mjs';
import { registerAttendee } from '../ticket.mjs';
import { createWorld } from '../world.mjs';

const IN_STANDING = ['active', 'grace'];
const MEMBERS = [...IN_STANDING, 'pending', 'expired'];
const EVERYONE = [...MEMBERS, 'cancelled', 'outsider'];

const world = await createWorld();
const org = await foundOrganization(world);
const { orgId, staff } = org;
const startAt = Number(world.now) + 60 * DAY;
const openEvent = await createEvent(world, org, { startAt, openToGuests: true });
const memberEvent = await createEvent(world, org, {
  startAt,
  ticketTypes: [{ membersOnly: true }],
});

// Everyone but the outsider holds a ticket for `openEvent`.
const callers = {};
const registrationIds = {};
for (const status of [...MEMBERS, 'cancelled']) {
  const caller = await org.member({ status: status === 'cancelled' ? 'active' : status });
  callers[status] = caller;
  registrationIds[caller.uid] = (await registerAttendee(world, caller, openEvent)).id;
}
await staff.run('cancelMember', { orgId, userId: callers.cancelled.uid, changeId: randomUUID() });
callers.outsider = (await foundOrganization(world)).staff;

await createPost(world, org, { title: 'General', audience: 'everyone' });
await createPost(world, org, { title: 'Restricted', audience: 'members' });
await createPost(world, org, {
  title: 'Attendees',
  audience: `event:${openEvent.eventId}`,
  eventId: openEvent.eventId,
});

/** Returns the keys of `callers` for whom `attempt` is not refused and does not return false. */
async function listAllowedCallers(attempt) {
  const allowedCallers = [];
  for (const [name, caller] of Object.entries(callers)) {
    try {
      if ((await attempt(caller)) !== false) allowedCallers.push(name);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return allowedCallers;
}

async function canFindPost(caller, text) {
  const { items } = await caller.run('searchPosts', { orgId, text });
  return items.length > 0;
}

const STANDING_ACTIONS = {
  'member posts': (caller) => canFindPost(caller, 'Restricted'),
  'members-only tickets': (caller) => registerAttendee(world, caller, memberEvent),
  'the directory': (caller) => caller.run('searchDirectory', { orgId, text: 'nora' }),
  'direct chats': (caller) => caller.run('openDirectChat', { userId: staff.uid }),
  'group chats': (caller) =>
    caller.run('createGroup', {
      orgId,
      conversationId: randomUUID(),
      name: 'Committee',
      photoUrl: null,
      userIds: [staff.uid],
    }),
};

const MEMBER_ACTIONS = {
  'published events': (caller) => caller.run('searchEvents', { orgId, text: 'forum' }),
  'open tickets': (caller) => registerAttendee(world, caller, openEvent),
  'posts for everyone': (caller) => canFindPost(caller, 'General'),
  "a ticketed event's updates": (caller) => canFindPost(caller, 'Attendees'),
};

describe('only active and grace members access', () => {
  for (const [title, attempt] of Object.entries(STANDING_ACTIONS)) {
    test(title, async () => assert.deepEqual(await listAllowedCallers(attempt), IN_STANDING));
  }
});

describe('pending and expired members also access', () => {
  for (const [title, attempt] of Object.entries(MEMBER_ACTIONS)) {
    test(title, async () => assert.deepEqual(await listAllowedCallers(attempt), MEMBERS));
  }
});

describe('in any status, a user', () => {
  test("views an open event's public details", async () => {
    const { eventId } = openEvent;
    const canViewEvent = async (caller) =>
      (await caller.run('viewOpenEvent', { orgId, eventId })) !== null;
    assert.deepEqual(await listAllowedCallers(canViewEvent), EVERYONE);
  });

  test('manages a ticket that they hold', async () => {
    const cancelTicket = (caller) =>
      caller.run('cancelTicket', { registrationId: registrationIds[caller.uid] });
    assert.deepEqual(await listAllowedCallers(cancelTicket), [...MEMBERS, 'cancelled']);
  });
});

describe('when grace ends before the sweep runs, the member loses', () => {
  const afterGraceEnd = Number(world.now) + 21 * DAY;
  for (const [title, attempt] of Object.entries(STANDING_ACTIONS)) {
    test(title, async () => {
      world.setNow(afterGraceEnd);
      assert.deepEqual(await listAllowedCallers(attempt), ['active']);
    });
  }
});
