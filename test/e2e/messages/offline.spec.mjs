import { getDirectChatId, getThreadLink } from '../../../functions/shared/messages/index.js';
import { getMessagesPath } from '../../../functions/shared/paths/messages.js';
import { createGroup, sendMessage } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import {
  createMembers,
  createRoom,
  getBubble,
  getComposer,
  getThread,
  readTexts,
  sendText,
} from './steps.mjs';

test(
  'offline messages and drafts survive a restart',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const groupId = await createGroup(mei, { orgId, members: [ada] });
    const chatId = getDirectChatId(ada.uid, mei.uid);
    await sendMessage(world, mei, groupId, { text: 'Who takes notes?' });
    const phone = await openPhone(ada, { link: getThreadLink(groupId) });
    await expect(getBubble(phone, 'Who takes notes?')).toBeVisible();

    await test.step('messages wait, also in a chat that does not exist yet', async () => {
      await phone.setOffline(true);
      await sendText(phone, 'I will');
      await phone.openLink(`/messages/to/${mei.uid}?name=Mei`);
      await expect(phone.page.getByText('Mei', { exact: true })).toBeVisible();
      await sendText(phone, 'On my way');
      await expect(getBubble(phone, 'On my way')).toContainText('Waiting to send');
      await getComposer(phone).fill('Half a thought');
      await phone.openLink('/messages');
      await expect(getButton(phone, /^Mei, Draft: Half a thought/)).toBeVisible();
    });

    await test.step('after a restart, the thread opens from the mirror', async () => {
      await phone.restart({ link: getThreadLink(groupId) });
      await expect(getBubble(phone, 'Who takes notes?')).toBeVisible();
      await expect(getBubble(phone, 'I will')).toContainText('Waiting to send');
    });

    await test.step('a refused message keeps its text and says why', async () => {
      await mei.run('removeGroupMember', { conversationId: groupId, userId: ada.uid });
      await phone.setOffline(false);
      await expect(getBubble(phone, 'I will')).toContainText('Not sent');
      await expect(getThread(phone)).toContainText("You're no longer in this group");
    });

    await test.step('the message behind it arrives, and the draft is kept', async () => {
      await expect.poll(() => readTexts(world, chatId)).toEqual(['On my way']);
      await phone.openLink(getThreadLink(chatId));
      await expect(getComposer(phone)).toHaveValue('Half a thought');
    });
  },
);

test(
  '100 messages arrive once each and in order through outages and restarts',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    test.slow();
    const BATCH_SIZE = 25;
    const { organization } = await createMembers(world);
    const { roomId, link } = await createRoom(world, organization);
    const phone = await openPhone(organization.staff, { link });
    await expect(phone.page.getByText('Attendees and staff can chat')).toBeVisible();
    const expectedTexts = Array.from({ length: 100 }, (_, index) => `Update ${index + 1}`);
    const countDelivered = () => world.store.count({ path: getMessagesPath(roomId) });
    const waitForDeliveryAfter = (deliveredCount) =>
      expect.poll(countDelivered, { intervals: [100] }).toBeGreaterThan(deliveredCount);

    for (let start = 0; start < expectedTexts.length; start += BATCH_SIZE) {
      await phone.setOffline(true);
      for (const text of expectedTexts.slice(start, start + BATCH_SIZE))
        await sendText(phone, text);
      await expect(getButton(phone, 'Send')).toBeDisabled();

      // Interrupts the outbox while it drains, when a write may lack its acknowledgement.
      const deliveredCount = await countDelivered();
      await phone.setOffline(false);
      await waitForDeliveryAfter(deliveredCount);
      await phone.setOffline(true);
      await phone.restart({ link });
    }
    await phone.setOffline(false);

    // One timeout per message, so that only a stalled outbox fails.
    for (const index of expectedTexts.keys()) await waitForDeliveryAfter(index);
    expect(await readTexts(world, roomId)).toEqual(expectedTexts);
    await expect(getThread(phone)).not.toContainText(/Waiting to send|Not sent/);
  },
);
