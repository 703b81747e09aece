import { openDirectChat, reportMessage, sendMessage } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { createMembers, createRoom, getBubble, getComposer } from '../messages/steps.mjs';
import { getButton } from '../support/locators.mjs';

test(
  'staff remove a reported message, and mute and unmute its sender',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { organization, ada, mei } = await createMembers(world);
    const { event, roomId, link } = await createRoom(world, organization);
    await organization.changeMembership(ada, { eventIds: [event.eventId] });
    await reportMessage(world, mei, await sendMessage(world, ada, roomId, { text: 'Buy now' }));
    const [staffPhone, adaPhone] = await Promise.all([
      openPhone(organization.staff, { link: '/manage' }),
      openPhone(ada, { link }),
    ]);

    await getButton(staffPhone, 'Reports 1 message to review').click();
    await getButton(staffPhone, 'Mute').click();
    await getButton(staffPhone, 'Mute and remove the message').click();
    await expect(staffPhone.page.getByText('Nothing to review')).toBeVisible();
    await expect(getBubble(adaPhone, 'Message deleted')).toBeVisible();
    await expect(adaPhone.page.getByText("You can't post in this room")).toBeVisible();

    await staffPhone.tab('Muted');
    await getButton(staffPhone, 'Unmute Ada Okafor').click();
    await expect(getComposer(adaPhone)).toBeVisible();
  },
);

test(
  'staff open a report from its notification, dismiss it, and correct the dismissal',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { organization, ada, mei } = await createMembers(world);
    const message = await sendMessage(world, ada, await openDirectChat(ada, mei), {
      text: 'Buy now',
    });
    const phone = await openPhone(organization.staff, { link: '/me' });
    const reportCard = phone.page.getByRole('article').filter({ hasText: 'Buy now' });
    await expect(getButton(phone, /^Manage Harbor Planners/)).toBeVisible();

    await reportMessage(world, mei, message);
    await phone.page.getByRole('button', { name: 'A message was reported' }).click();
    await reportCard.getByRole('button', { name: 'Dismiss' }).click();
    await phone.tab('Resolved');
    await expect(reportCard).toContainText('Dismissed by Nora Weiss');

    await getButton(phone, 'Remove').click();
    await getButton(phone, 'Remove message').click();
    await expect(reportCard).toContainText('Removed by Nora Weiss');
  },
);
