import { eventLink } from '../../../functions/shared/links.js';
import { getConversationPath } from '../../../functions/shared/paths/messages.js';
import { buildGroupsQuery } from '../../../functions/shared/queries/messages.js';
import { sendMessage } from '../../server/message.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect, test } from '../fixtures.mjs';
import { getButton } from '../support/locators.mjs';
import {
  createMembers,
  createRoom,
  getBubble,
  getComposer,
  readTexts,
  sendText,
} from './steps.mjs';

test(
  'a group is created and changed, and outlives its creator',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { organization, orgId, ada, mei } = await createMembers(world);
    const phone = await openPhone(ada, { link: '/community?pane=groups' });
    const { page } = phone;

    await getButton(phone, 'New group').click();
    await page.getByRole('checkbox', { name: 'Mei Tanaka' }).click();
    await getButton(phone, 'Next').click();
    await getButton(phone, 'Add photo').click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(phone, 'Choose from library').click();
    await (await fileChooser).setFiles('assets/icon.png');
    await expect(getButton(phone, 'Change photo')).toBeVisible();
    await page.getByRole('textbox', { name: 'Group name' }).fill('Bike Committee');
    await getButton(phone, 'Create group').click();

    await getButton(phone, 'Bike Committee 2 members').click();
    await getButton(phone, 'Add people').click();
    await page.getByRole('checkbox', { name: organization.staff.name }).click();
    await getButton(phone, 'Add to group').click();
    await expect(page.getByRole('heading', { name: '3 members' })).toBeVisible();

    await getButton(phone, organization.staff.name).click();
    await getButton(phone, 'Remove from group').click();
    await getButton(phone, 'Remove').click();
    await expect(page.getByRole('heading', { name: '2 members' })).toBeVisible();

    await getButton(phone, 'Leave group').click();
    await getButton(phone, 'Leave').click();
    await expect(page.getByText('No groups yet')).toBeVisible();
    expect(await world.store.find(buildGroupsQuery({ uid: mei.uid, orgId }))).toMatchObject([
      {
        name: 'Bike Committee',
        photoUrl: expect.stringMatching(/^\/i\//),
        memberIds: [mei.uid],
        adminIds: [mei.uid],
      },
    ]);
  },
);

test(
  'an event room opens with a ticket, turns read-only, and closes with the ticket',
  { tag: '@messages' },
  async ({ world, openPhone }) => {
    const { organization, orgId, ada } = await createMembers(world);
    const { event, roomId } = await createRoom(world, organization);
    const registration = await registerAttendee(world, ada, event);
    await sendMessage(world, organization.staff, roomId, { text: 'Doors open at 8:15' });
    const phone = await openPhone(ada, { link: eventLink(orgId, event.eventId) });

    await getButton(phone, 'Event room').click();
    await expect(getBubble(phone, 'Doors open at 8:15')).toContainText('Nora Weiss');
    await sendText(phone, 'See you there');
    await expect
      .poll(() => readTexts(world, roomId))
      .toEqual(['Doors open at 8:15', 'See you there']);

    await world.store.update(getConversationPath(roomId), { closesAt: new Date(0) });
    await expect(phone.page.getByText('This room is read-only')).toBeVisible();
    await expect(getComposer(phone)).toBeHidden();

    await ada.run('cancelTicket', { registrationId: registration.id });
    await expect(phone.page.getByText('This room is for attendees')).toBeVisible();
    await expect(getBubble(phone, 'Doors open at 8:15')).toBeHidden();
  },
);
