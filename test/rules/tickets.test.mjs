import { test } from 'node:test';
import { eventPath, REGISTRATIONS, registrationPath } from '../../functions/shared/paths/core.js';
import { getSeatPath, getSeatsPath } from '../../functions/shared/paths/tickets.js';
import { NOBODY, ORG, createRules, list, read } from './support.mjs';

const rules = await createRules();

const TICKET = registrationPath('ticket');
const registration = (userId) => ({ orgId: ORG, eventId: 'gala', userId, status: 'confirmed' });

test('a registration is read only by its owner, whatever became of their membership', async () => {
  for (const uid of ['owner', 'guest', 'cancelled']) {
    await rules.seed({ [TICKET]: registration(uid) });
    await rules.only([uid], read(TICKET));
    await rules.only([uid], list({ path: REGISTRATIONS, where: [['userId', '==', uid]] }));
  }
});

test("an organization's registrations cannot be listed, as they hold QR tokens", () =>
  rules.only(NOBODY, list({ path: REGISTRATIONS, where: [['orgId', '==', ORG]] })));

test('only the server writes a registration', () =>
  rules.serverWritten(TICKET, registration('owner')));

const SEAT_PATH = getSeatPath(ORG, 'gala', 'ticket_0');
const SEAT = { userId: 'owner', tokenHash: 'hash', status: 'confirmed' };

test("only the organization's staff read its seat records", async () => {
  await rules.seed({ [SEAT_PATH]: SEAT, [eventPath(ORG, 'gala')]: { status: 'published' } });
  await rules.only(['staff'], read(SEAT_PATH));
  await rules.only(['staff'], list({ path: getSeatsPath(ORG, 'gala') }));
});

test('only the server writes a seat record', () => rules.serverWritten(SEAT_PATH, SEAT));
