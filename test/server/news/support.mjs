import { NOTIFICATIONS } from '../../../functions/shared/paths/notifications.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

export async function createNewsFixture(worldOptions) {
  const world = await createWorld(worldOptions);
  const organization = await foundOrganization(world);
  return { world, organization, ...organization };
}

export async function findPostNotifications(world) {
  const notifications = await world.store.find({ group: NOTIFICATIONS });
  return notifications.filter(({ kind }) => kind === 'post');
}

export async function listNotifiedUserIds(world) {
  const notifications = await findPostNotifications(world);
  return notifications.map(({ userId }) => userId).sort();
}

export const listUserIds = (people) => people.map(({ uid }) => uid).sort();
