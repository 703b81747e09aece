import { dateIn } from '../../functions/shared/dates.js';
import { getCardLinkPath, getCardSettingsPath } from '../../functions/shared/paths/cards.js';
import { getConnectionPath, getHeldCardPath } from '../../functions/shared/paths/contacts.js';
import { createCardLink } from '../../functions/src/cards/links.js';

export const createShownEntries = (...values) => values.map((value) => ({ value, isShown: true }));

export const readToken = async (world, { uid }) =>
  (await world.store.get(getCardLinkPath(uid))).token;

export const updateCardSettings = (world, { uid }, fields) =>
  world.store.merge(getCardSettingsPath(uid), fields);

export const readHeldCard = (world, holder, owner) =>
  world.store.get(getHeldCardPath(holder.uid, owner.uid));

export const readConnection = (world, holder, owner) =>
  world.store.get(getConnectionPath(holder.uid, owner.uid));

/**
 * Returns `person`, or a new person with the remaining options as their profile, with their card's
 * `token`. The link is created directly, so that callers needn't wait for its trigger.
 */
export async function createCardOwner(world, { person, settings, ...profile } = {}) {
  const owner = person ?? (await world.person(profile));
  await createCardLink({ params: { uid: owner.uid }, after: owner }, world.ctx);
  if (settings) await updateCardSettings(world, owner, settings);
  return { ...owner, token: await readToken(world, owner) };
}

/** Runs the command that the phone of `scanner` sends after scanning the code of `owner`. */
export function scanCard(world, scanner, owner, overrides) {
  return scanner.run('exchangeCards', {
    token: owner.token,
    ownerId: owner.uid,
    sendsCard: true,
    metOn: dateIn('UTC', world.now),
    ...overrides,
  });
}

/** Ada and Mei, who share no organization. */
export async function createCardOwners(world) {
  const [ada, mei] = await Promise.all([
    createCardOwner(world, {
      name: 'Ada Okafor',
      jobTitle: 'Transport Lead',
      company: 'Harbor Studio',
      settings: {
        emails: createShownEntries('ada@harbor.example'),
        phones: createShownEntries('+1 202 555 0142'),
      },
    }),
    createCardOwner(world, {
      name: 'Mei Tanaka',
      jobTitle: 'GIS Lead',
      settings: { emails: createShownEntries('mei@metro.example') },
    }),
  ]);
  return { ada, mei };
}
