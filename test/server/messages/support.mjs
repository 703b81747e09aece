import { countUnreadMessages } from '../../../functions/shared/messages/index.js';
import { notificationsOf } from '../../../functions/shared/queries/notifications.js';
import { readConversation } from '../message.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

/** A world with one organization and three active members. */
export async function createChatWorld() {
  const world = await createWorld();
  const organization = await foundOrganization(world);
  const [ada, mei, bea] = await Promise.all(
    ['Ada Okafor', 'Mei Tanaka', 'Bea Lindqvist'].map((name) => organization.member({ name })),
  );
  await world.settle();
  return { world, organization, orgId: organization.orgId, ada, mei, bea };
}

export async function countUnread(world, { uid }, conversationId) {
  const conversation = await readConversation(world, conversationId);
  return countUnreadMessages({ conversation, uid, hiddenIds: new Set() });
}

export async function listMessageNotifications(world, { uid }) {
  const notifications = await world.store.find(notificationsOf({ uid }));
  return notifications.filter((notification) => notification.kind === 'message');
}

export async function getImageStatus(world, imageUrl) {
  const response = await world.request('GET', imageUrl);
  return response.status;
}
