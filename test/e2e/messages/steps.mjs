import { getRoomId, getThreadLink } from '../../../functions/shared/messages/index.js';
import { buildLatestMessagesQuery } from '../../../functions/shared/queries/messages.js';
import { createEvent } from '../../server/event.mjs';
import { readConversation } from '../../server/message.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';

export const getComposer = ({ page }) =>
  page.getByRole('textbox', { name: 'Message', exact: true });
export const getMessagesTab = ({ page }) => page.getByRole('tab', { name: 'Messages' });
export const getThread = ({ page }) => page.getByRole('log', { name: 'Messages' });
export const getBubble = (phone, text) =>
  getThread(phone).getByRole('article').filter({ hasText: text });

/** An organization with two active members, Ada and Mei. */
export async function createMembers(world) {
  const organization = await foundOrganization(world);
  const [ada, mei] = await Promise.all([
    organization.member({ name: 'Ada Okafor' }),
    organization.member({ name: 'Mei Tanaka' }),
  ]);
  return { organization, orgId: organization.orgId, ada, mei };
}

/** Publishes an event and waits until its trigger has created the room. */
export async function createRoom(world, organization) {
  const event = await createEvent(world, organization, { title: 'Spring Forum' });
  const roomId = getRoomId(event);
  await expect.poll(() => readConversation(world, roomId)).not.toBeNull();
  return { event, roomId, link: getThreadLink(roomId) };
}

export async function sendText(phone, text) {
  await getComposer(phone).fill(text);
  await getButton(phone, 'Send').click();
}

/** Long-presses `locator` until its menu opens, then chooses `optionName`. */
export async function chooseFromLongPress(phone, locator, optionName) {
  await locator.hover();
  await phone.page.mouse.down();
  await getButton(phone, optionName).waitFor();
  await phone.page.mouse.up();
  await getButton(phone, optionName).click();
}

/** Returns the stored texts, oldest first. */
export async function readTexts(world, conversationId) {
  const query = { ...buildLatestMessagesQuery({ conversationId }), limit: 200 };
  const messages = await world.store.find(query);
  return messages.map((message) => message.text).reverse();
}

export async function readPushBodies(world, { uid }) {
  const pushes = await world.push.sentTo(uid);
  return pushes.map(({ payload }) => payload.body);
}
