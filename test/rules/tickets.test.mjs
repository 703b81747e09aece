import { test } from 'node:test';
import { REGISTRATIONS, registrationPath } from '../../functions/shared/paths/core.js';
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
