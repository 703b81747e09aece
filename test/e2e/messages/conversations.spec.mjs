import { getThreadLink } from '../../../functions/shared/messages/index.js';
import { getConversationStatePath } from '../../../functions/shared/paths/messages.js';
import { buildReportsByUserQuery } from '../../../functions/shared/queries/moderation.js';
import { createGroup, openDirectChat, sendMessage } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import {
  chooseFromLongPress,
  createMembers,
  getBubble,
  getComposer,
  getMessagesTab,
  readPushBodies,
  sendText,
} from './steps.mjs';

test(
  'a direct message brings a push and an unread badge, and can be reported',
  { tag: ['@check-9', '@messages'] },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const [adaPhone, meiPhone] = await Promise.all([
      openPhone(ada, { link: `/people/${mei.uid}` }),
      openPhone(mei),
    ]);

    await getButton(adaPhone, 'Message').click();
    await sendText(adaPhone, 'Cheap tickets, ask me how');

    await expect.poll(() => readPushBodies(world, mei)).toEqual(['Cheap tickets, ask me how']);
    await expect(getMessagesTab(meiPhone)).toContainText('1');

    await meiPhone.tab('Messages');
    await getButton(meiPhone, /^Ada Okafor, .*, 1 unread/).click();
    await chooseFromLongPress(meiPhone, getBubble(meiPhone, 'Cheap tickets'), 'Report');
    await meiPhone.page.getByRole('radio', { name: 'Spam or advertising' }).click();
    await getButton(meiPhone, 'Send report').click();

    await expect
      .poll(() => world.store.find(buildReportsByUserQuery({ uid: mei.uid })))
      .toMatchObject([
        {
          orgId,
          reason: 'spam',
          message: { senderId: ada.uid, text: 'Cheap tickets, ask me how' },
        },
      ]);
  },
);

test(
  'the list counts, filters, searches and mutes',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const chatId = await openDirectChat(mei, ada);
    const groupId = await createGroup(ada, { orgId, members: [mei] });
    await sendMessage(world, mei, chatId, { text: 'Lunch?' });
    await sendMessage(world, mei, chatId, { text: 'The café at noon' });
    await sendMessage(world, mei, groupId, { text: 'Minutes attached' });
    const phone = await openPhone(ada, { link: '/messages' });
    const { page } = phone;
    const chatRow = getButton(phone, /^Mei Tanaka, The café at noon.*, 2 unread/);
    const groupRow = getButton(phone, /^Transit Committee, Mei: Minutes attached.*, 1 unread/);

    await expect(getMessagesTab(phone)).toContainText('3');
    await page.getByRole('radio', { name: 'Groups' }).click();
    await expect(groupRow).toBeVisible();
    await expect(chatRow).toBeHidden();

    await chooseFromLongPress(phone, groupRow, 'Mute');
    await expect(getMessagesTab(phone)).toContainText('2');

    await page.getByRole('radio', { name: 'All' }).click();
    await page.getByRole('searchbox', { name: 'Search conversations' }).fill('cafe');
    await expect(getButton(phone, /^Transit Committee, .*, 1 unread/)).toBeHidden();

    await chatRow.click();
    await expect(page.getByText('2 unread messages')).toBeVisible();
    await getButton(phone, 'Back').click();
    await expect(getMessagesTab(phone)).not.toContainText(/\d/);
  },
);

test(
  'a message notifies unless its thread is open or muted',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const chatId = await openDirectChat(mei, ada);
    const groupId = await createGroup(ada, { orgId, members: [mei] });
    const readChatState = () => world.store.get(getConversationStatePath(ada.uid, chatId));
    const phone = await openPhone(ada, { link: '/messages' });
    const banner = phone.page.getByRole('status', { name: 'New notification' });
    await expect(getButton(phone, /^Transit Committee/)).toBeVisible();

    await sendMessage(world, mei, chatId, { text: 'While closed' });
    await banner.getByRole('button', { name: 'Mei Tanaka' }).click();
    await expect.poll(readChatState).toMatchObject({ activeAt: expect.any(Date) });
    await sendMessage(world, mei, chatId, { text: 'While open' });
    await expect(getBubble(phone, 'While open')).toBeVisible();

    await getButton(phone, 'Chat options').click();
    await getButton(phone, 'Mute').click();
    await getButton(phone, 'Back').click();
    await expect.poll(readChatState).toMatchObject({ muted: true, activeAt: null });
    await sendMessage(world, mei, chatId, { text: 'While muted' });
    await expect(getButton(phone, /^Mei Tanaka, .*, 1 unread, muted/)).toBeVisible();

    await sendMessage(world, mei, groupId, { text: 'In the group' });
    await expect
      .poll(() => readPushBodies(world, ada))
      .toEqual(['While closed', 'Mei Tanaka: In the group']);
  },
);

test(
  'a block hides both users from each other until it is removed',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const chatId = await openDirectChat(mei, ada);
    const groupId = await createGroup(ada, { orgId, members: [mei] });
    await sendMessage(world, mei, chatId, { text: 'Hello again' });
    await sendMessage(world, ada, groupId, { text: 'From Ada' });
    await sendMessage(world, mei, groupId, { text: 'From Mei' });
    const [adaPhone, meiPhone] = await Promise.all([
      openPhone(ada, { link: getThreadLink(chatId) }),
      openPhone(mei, { link: getThreadLink(groupId) }),
    ]);
    await expect(getBubble(meiPhone, 'From Ada')).toBeVisible();

    await getButton(adaPhone, 'Chat options').click();
    await getButton(adaPhone, 'Block Mei Tanaka').click();
    await getButton(adaPhone, 'Block').click();
    await expect(adaPhone.page.getByText('You blocked Mei Tanaka')).toBeVisible();

    await expect(getBubble(meiPhone, 'From Ada')).toBeHidden();
    await meiPhone.openLink(getThreadLink(chatId));
    await expect(meiPhone.page.getByText("This chat isn't available")).toBeVisible();
    await expect(getComposer(meiPhone)).toBeHidden();

    await adaPhone.openLink(getThreadLink(groupId));
    await expect(getBubble(adaPhone, 'From Ada')).toBeVisible();
    await expect(getBubble(adaPhone, 'From Mei')).toBeHidden();

    await getButton(adaPhone, 'Back').click();
    await getButton(adaPhone, 'Unblock').click();
    await expect(getBubble(adaPhone, 'Hello again')).toBeVisible();
    await expect(getComposer(meiPhone)).toBeVisible();
  },
);
