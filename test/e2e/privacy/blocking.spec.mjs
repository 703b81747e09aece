import { getThreadLink } from '../../../functions/shared/messages/index.js';
import { createCardOwner, createShownEntries, scanCard } from '../../server/card.mjs';
import { createGroup, openDirectChat, sendMessage } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { createMembers, createRoom } from '../messages/steps.mjs';
import { getButton, getVisibleText } from '../support/locators.mjs';

const CARD_EMAIL = 'ada@harbor.example';

/** Returns Ada, Mei, and the screens on which Mei can see Ada. */
async function createAcquaintances(world) {
  const { organization, orgId, ada, mei } = await createMembers(world);
  const settings = { emails: createShownEntries(CARD_EMAIL) };
  const [{ event, roomId }, chatId, groupId, cardOwner] = await Promise.all([
    createRoom(world, organization),
    openDirectChat(ada, mei),
    createGroup(ada, { orgId, members: [mei] }),
    createCardOwner(world, { person: ada, settings }),
  ]);
  await Promise.all([
    organization.changeMembership(mei, { eventIds: [event.eventId] }),
    scanCard(world, mei, cardOwner),
    sendMessage(world, ada, chatId, { text: 'Direct from Ada' }),
    sendMessage(world, ada, groupId, { text: 'Group from Ada' }),
    sendMessage(world, mei, groupId, { text: 'Group from Mei' }),
    sendMessage(world, ada, roomId, { text: 'Room from Ada' }),
    sendMessage(world, mei, roomId, { text: 'Room from Mei' }),
  ]);

  // `loadedText` is what the screen shows during the block, so an absence is never just loading.
  const screens = [
    {
      link: getThreadLink(chatId),
      text: 'Direct from Ada',
      loadedText: "This chat isn't available",
    },
    { link: getThreadLink(groupId), text: 'Group from Ada', loadedText: 'Group from Mei' },
    { link: getThreadLink(roomId), text: 'Room from Ada', loadedText: 'Room from Mei' },
    { link: `/people/${ada.uid}`, text: CARD_EMAIL, loadedText: 'Set a follow-up' },
    { link: '/community?pane=directory', text: /^Ada Okafor$/, loadedText: 'Nora Weiss' },
  ];
  return { ada, mei, screens };
}

test(
  'a block applies on every screen until it is removed from the blocked list',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { ada, mei, screens } = await createAcquaintances(world);
    const [adaPhone, meiPhone] = await Promise.all([
      openPhone(ada, { link: `/people/${mei.uid}` }),
      openPhone(mei),
    ]);

    await getButton(adaPhone, 'More options').click();
    await getButton(adaPhone, 'Block').click();
    await expect(getVisibleText(adaPhone, 'Block Mei Tanaka?')).toBeVisible();
    await getButton(adaPhone, 'Block').click();
    for (const { link, text, loadedText } of screens) {
      await meiPhone.openLink(link);
      await expect(getVisibleText(meiPhone, loadedText).first()).toBeVisible();
      await expect(getVisibleText(meiPhone, text)).toHaveCount(0);
    }

    await adaPhone.openLink('/me');
    await getButton(adaPhone, /^Blocked people/).click();
    await getButton(adaPhone, 'Unblock Mei Tanaka').click();
    await getButton(adaPhone, 'Unblock').click();
    await expect(getVisibleText(adaPhone, "You haven't blocked anyone")).toBeVisible();
    for (const { link, text } of screens) {
      await meiPhone.openLink(link);
      await expect(getVisibleText(meiPhone, text).first()).toBeVisible();
    }
  },
);
