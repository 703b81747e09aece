import { test } from 'node:test';
import { eventPath, eventsPath } from '../../functions/shared/paths/core.js';
import { getEventSearchPath } from '../../functions/shared/paths/events.js';
import {
  buildDraftEventsQuery,
  buildPastEventsQuery,
  buildUpcomingEventsQuery,
} from '../../functions/shared/queries/events.js';
import { buildFirstMembershipsQuery } from '../../functions/shared/queries/home.js';
import {
  AFFILIATED,
  MEMBERS,
  NOBODY,
  ORG,
  createRules,
  list,
  membershipOf,
  read,
} from './support.mjs';

const rules = await createRules();

const GALA = eventPath(ORG, 'gala');
const PARTS = ['ticketTypes', 'sessions', 'speakers'];
const PUBLISHED = ['status', '==', 'published'];

const event = (fields) => ({
  orgId: ORG,
  title: 'Gala',
  status: 'published',
  openToGuests: false,
  ...fields,
});

async function seenOnlyBy(names, fields) {
  await rules.seed({ [GALA]: event(fields) });
  await rules.only(names, read(GALA));
  for (const part of PARTS) await rules.only(names, list({ path: `${GALA}/${part}` }));
}

for (const status of ['published', 'cancelled', 'ended']) {
  test(`members in any standing see an event that is ${status}`, () =>
    seenOnlyBy(MEMBERS, { status }));
}

test('only staff see a draft, even one open to guests', () =>
  seenOnlyBy(['staff'], { status: 'draft', openToGuests: true }));

test('guests see an open event', () => seenOnlyBy(AFFILIATED, { openToGuests: true }));

test('a ticket shows its event to a guest, but not to someone cancelled', async () => {
  await rules.seed({
    ...membershipOf('guest', { eventIds: ['gala'] }),
    ...membershipOf('cancelled', { eventIds: ['gala'] }),
  });
  await seenOnlyBy(AFFILIATED);
});

test('a ticket for another event shows a guest nothing', async () => {
  await rules.seed(membershipOf('guest', { eventIds: ['picnic'] }));
  await seenOnlyBy(MEMBERS);
});

test('a list must ask for no more than its reader may see', async () => {
  const events = (...where) => list({ path: eventsPath(ORG), where });
  await rules.only(['staff'], events());
  await rules.only(MEMBERS, events(PUBLISHED));
  await rules.only(MEMBERS, events(['status', 'in', ['published', 'cancelled', 'ended']]));
  await rules.only(AFFILIATED, events(PUBLISHED, ['openToGuests', '==', true]));
  await rules.only(NOBODY, list({ group: 'events', where: [PUBLISHED] }));
});

test('staff can watch an event that is not saved yet', () => rules.only(['staff'], read(GALA)));

test('nothing else under an event is readable', async () => {
  await rules.seed({ [GALA]: event() });
  await rules.only(NOBODY, list({ path: `${GALA}/anything` }));
});

test('only the server writes events and their parts', async () => {
  await rules.serverWritten(GALA, event());
  for (const part of PARTS) await rules.serverWritten(`${GALA}/${part}/one`, { name: 'One' });
});

for (const buildQuery of [buildUpcomingEventsQuery, buildPastEventsQuery]) {
  test(`${buildQuery.name} is allowed for guests only with openOnly`, async () => {
    const filter = { orgId: ORG, tagKeys: ['housing'] };
    await rules.only(MEMBERS, list(buildQuery(filter)));
    await rules.only(AFFILIATED, list(buildQuery({ ...filter, openOnly: true })));
  });
}

for (const buildQuery of [buildDraftEventsQuery, buildFirstMembershipsQuery]) {
  test(`${buildQuery.name} is allowed only for staff`, () =>
    rules.only(['staff'], list(buildQuery({ orgId: ORG }))));
}

test('no client reads the search index', () =>
  rules.only(NOBODY, list({ path: getEventSearchPath(ORG) })));
