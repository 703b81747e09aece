import { test } from 'node:test';
import { accountPath } from '../../functions/shared/paths/core.js';
import { getStarPath } from '../../functions/shared/paths/events.js';
import { buildEventStarsQuery } from '../../functions/shared/queries/agenda.js';
import { ORG, createRules, list, remove, write } from './support.mjs';

const rules = await createRules();

const STAR = { orgId: ORG, eventId: 'gala', sessionId: 'keynote' };
const STAR_PATH = getStarPath('owner', STAR.eventId, STAR.sessionId);

test('only the owner writes a star', () => rules.only(['owner'], write(STAR_PATH, STAR)));

test('only the owner lists their stars', () =>
  rules.only(['owner'], list(buildEventStarsQuery({ uid: 'owner', eventId: STAR.eventId }))));

test('only the owner deletes a star', async () => {
  await rules.seed({ [STAR_PATH]: STAR });
  await rules.only(['owner'], remove(STAR_PATH));
});

test('a star with an unknown field is denied', () =>
  rules.denies('owner', write(STAR_PATH, { ...STAR, note: 'Front row' })));

test('a star whose id does not match its sessionId is denied', () =>
  rules.denies('owner', write(STAR_PATH, { ...STAR, sessionId: 'lunch' })));

test('a deleted account cannot write a star', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', write(STAR_PATH, STAR));
});
