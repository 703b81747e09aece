import { getContactLink } from '../../../functions/shared/contacts/connection.js';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { preferencesPath } from '../../../functions/shared/paths/core.js';
import { sendFollowUpReminders } from '../../../functions/src/contacts/reminders.js';
import { saveContacts } from '../../server/contact.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { expect, test } from '../fixtures.mjs';
import { CONTACTS_TAG, getRow, pressButtons, submitSheet } from './steps.mjs';

/** Returns a zone in which `now` is about noon, so that the test is independent of the hour. */
function getNoonTimeZone(now) {
  const hoursBehindUtc = now.getUTCHours() - 12;
  if (hoursBehindUtc === 0) return 'UTC';
  return hoursBehindUtc > 0 ? `Etc/GMT+${hoursBehindUtc}` : `Etc/GMT${hoursBehindUtc}`;
}

test(
  'a follow-up notifies, shows on Home, and is snoozed and completed',
  CONTACTS_TAG,
  async ({ world, openPhone }) => {
    const { staff: owner } = await foundOrganization(world);
    const [contactId] = await saveContacts(world, owner, [{ name: 'Mei Tanaka' }]);
    const timezone = getNoonTimeZone(world.now);
    const phone = await openPhone(owner, { link: getContactLink(contactId), timezone });

    await test.step('a follow-up for today shows on Home', async () => {
      await getRow(phone, 'Set a follow-up').click();
      await submitSheet(phone, 'Today');
      await pressButtons(phone, 'Back');
      await expect(getRow(phone, '1 follow-up due')).toContainText('Mei Tanaka');
    });

    await test.step('the sweep sends its push', async () => {
      const readConnection = () => world.store.get(getConnectionPath(owner.uid, contactId));
      await expect.poll(readConnection).toMatchObject({ followUpAt: expect.any(String) });
      await expect
        .poll(() => world.store.get(preferencesPath(owner.uid)))
        .toMatchObject({ timezone });
      await sendFollowUpReminders(world.ctx);
      await expect
        .poll(() => world.push.sentTo(owner.uid))
        .toMatchObject([{ payload: { title: 'Follow up with Mei Tanaka today' } }]);
    });

    await test.step('Snooze moves the date and Done clears it', async () => {
      await getRow(phone, '1 follow-up due').click();
      await pressButtons(phone, 'Snooze');
      await submitSheet(phone, 'In 3 days');
      await expect(getRow(phone, /^Follow up .* In 3 days/)).toBeVisible();
      await pressButtons(phone, 'Done');
      await expect(getRow(phone, 'Set a follow-up')).toBeVisible();
    });

    await test.step('an interval schedules the next follow-up', async () => {
      await getRow(phone, 'Keep in touch').click();
      await submitSheet(phone, 'Every 2 weeks');
      await expect(getRow(phone, /^Follow up .* In 14 days/)).toBeVisible();
    });
  },
);
