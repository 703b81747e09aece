import { DAY, HOUR } from '../../../functions/shared/dates.js';
import { buildMessage, getThreadLink } from '../../../functions/shared/messages/index.js';
import { getMessagePath } from '../../../functions/shared/paths/messages.js';
import { withoutTriggers } from '../../../dev/stack/emulatorControls.mjs';
import { openDirectChat, sendMessage } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import {
  chooseFromLongPress,
  createMembers,
  getBubble,
  getComposer,
  getThread,
  readTexts,
  sendText,
} from './steps.mjs';

async function swipeRight({ page }, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 120, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test(
  'a thread replies, copies, edits and deletes',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createMembers(world);
    const chatId = await openDirectChat(mei, ada);
    await sendMessage(world, mei, chatId, { text: 'When do we meet?' });
    const phone = await openPhone(ada, { link: getThreadLink(chatId) });
    const replyText = getThread(phone)
      .getByText(/^At (nine|ten)$/)
      .last();

    await swipeRight(phone, getBubble(phone, 'When do we meet?'));
    await expect(phone.page.getByText('Replying to Mei Tanaka')).toBeVisible();
    await sendText(phone, 'At nine');
    await expect(getBubble(phone, 'At nine')).toContainText('When do we meet?');

    await chooseFromLongPress(phone, replyText, 'Edit');
    await expect(getComposer(phone)).toHaveValue('At nine');
    await getComposer(phone).fill('At ten');
    await getButton(phone, 'Save changes').click();
    await expect(getBubble(phone, 'At ten')).toContainText('Edited');

    await chooseFromLongPress(phone, replyText, 'Delete');
    await getButton(phone, 'Delete message').click();
    await expect(getBubble(phone, 'Message deleted')).toBeVisible();
    await expect.poll(() => readTexts(world, chatId)).toEqual(['When do we meet?', '']);

    await chooseFromLongPress(phone, getBubble(phone, 'When do we meet?'), 'Copy');
    await expect.poll(() => phone.recorded('copied')).toEqual(['When do we meet?']);

    await getButton(phone, 'Back').click();
    await phone.openLink('/messages');
    await expect(getButton(phone, /^Mei Tanaka, Message deleted/)).toBeVisible();
  },
);

test(
  'a thread carries links, photos and business cards',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createMembers(world);
    const link = getThreadLink(await openDirectChat(ada, mei));
    const [adaPhone, meiPhone] = await Promise.all([
      openPhone(ada, { link }),
      openPhone(mei, { link }),
    ]);

    await getButton(adaPhone, 'Attach a photo or card').click();
    const fileChooser = adaPhone.page.waitForEvent('filechooser');
    await getButton(adaPhone, 'Choose from library').click();
    await (await fileChooser).setFiles('assets/icon.png');
    await expect(getButton(adaPhone, 'Remove photo')).toBeVisible();
    await sendText(adaPhone, 'More at https://harbor.example/logo.');

    await getThread(meiPhone).getByRole('link').click();
    await expect.poll(() => meiPhone.recorded('opened')).toEqual(['https://harbor.example/logo']);
    await meiPhone.page.keyboard.press('Escape');
    await getButton(meiPhone, 'Open photo').click();
    await expect(meiPhone.page.getByRole('img', { name: 'Photo' })).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
    await getButton(meiPhone, 'Close').click();

    await getButton(adaPhone, 'Attach a photo or card').click();
    await getButton(adaPhone, 'My business card').click();
    await getButton(adaPhone, 'Send').click();

    await getButton(meiPhone, "Open Ada Okafor's business card").click();
    await getButton(meiPhone, 'Save to contacts').click();
    await expect(getButton(meiPhone, 'View contact')).toBeVisible();
  },
);

/** Writes "Note 1" to "Note 100", an hour apart. Their triggers would only slow the test. */
function seedHistory(world, { conversationId, person }) {
  const sender = { id: person.uid, name: person.name };
  const firstSentAt = world.now - 10 * DAY;
  return withoutTriggers(() =>
    world.quietStore.batch((writer) => {
      for (let number = 1; number <= 100; number += 1) {
        const sentAt = new Date(firstSentAt + number * HOUR);
        const content = { text: `Note ${number}` };
        writer.set(
          getMessagePath(conversationId, `note-${number}`),
          buildMessage({ conversationId, sender, sentAt, content }),
        );
      }
    }),
  );
}

test(
  'a long thread pages in place and jumps to a quote',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createMembers(world);
    const conversationId = await openDirectChat(ada, mei);
    await seedHistory(world, { conversationId, person: ada });
    await sendMessage(world, ada, conversationId, { text: 'About this', replyToId: 'note-3' });
    const phone = await openPhone(ada, { link: getThreadLink(conversationId) });
    const thread = getThread(phone);
    const getNote = (number) => thread.getByText(`Note ${number}`, { exact: true });
    await expect(getButton(phone, 'You Note 3')).toBeVisible();

    await test.step('an older page leaves the visible messages where they are', async () => {
      phone.setHanging(true);
      await expect(async () => {
        await thread.evaluate((element) => element.scrollBy(0, element.scrollHeight));
        await expect(thread.getByLabel('Loading older messages')).toBeInViewport({ timeout: 500 });
      }).toPass();
      const expectedBox = await getNote(65).boundingBox();
      phone.setHanging(false);
      await expect(getNote(60)).toBeAttached();
      expect(await getNote(65).boundingBox()).toEqual(expectedBox);
    });

    await test.step('a quote loads its source and scrolls to it', async () => {
      await getButton(phone, 'Go to the latest message').click();
      await getButton(phone, 'You Note 3').click();
      await expect(getNote(4)).toBeInViewport();
    });
  },
);
