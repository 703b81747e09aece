import { foundOrganization } from '../../server/organization.mjs';
import { expect, signInByCode, test } from '../fixtures.mjs';
import { expectProfile, openMe, saveHeadline } from '../profile/steps.mjs';

const tag = '@accounts';

const storedOn = async ({ context }) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

test(
  'a relaunch opens signed in with no network, or one that hangs',
  { tag },
  async ({ world, openPhone }) => {
    const ada = await world.person({ name: 'Ada Okafor' });
    const phone = await openPhone(ada);
    await openMe(phone, ada);
    await expect.poll(() => storedOn(phone)).toContain(ada.email);

    await phone.setOffline(true);
    await phone.restart();
    await openMe(phone, ada);

    phone.setHanging(true);
    await phone.setOffline(false);
    await phone.restart();
    await openMe(phone, ada);
    await expect(phone.page.getByText('Ada Okafor')).toBeVisible();
  },
);

test(
  "the next person on a phone sees nothing of the last one's",
  { tag },
  async ({ world, openPhone }) => {
    const { orgId, member } = await foundOrganization(world);
    const ada = await member({ name: 'Ada Okafor' });
    const mei = await world.person({ name: 'Mei Tanaka' });
    const adasTraces = new RegExp([ada.uid, orgId, 'Okafor', 'Never sent', 'Half typed'].join('|'));
    const phone = await openPhone(ada);
    const { page } = phone;
    const press = (name) => page.getByRole('button', { name }).click();

    await openMe(phone, ada);
    await phone.setOffline(true);
    await saveHeadline(phone, 'Never sent');
    await press('Edit profile');
    await page.getByRole('textbox', { name: 'Bio' }).fill('Half typed');
    await press('Back');
    await expect.poll(() => storedOn(phone)).toContain('Half typed');

    await press('Sign out');
    await expect(page.getByText("1 change hasn't been sent")).toBeVisible();
    await press('Sign out anyway');
    await expect(page.getByText("You're offline. Sign-in needs a connection.")).toBeVisible();
    await expect.poll(() => storedOn(phone)).not.toMatch(adasTraces);

    await phone.setOffline(false);
    await signInByCode(phone, world, mei.email);
    await openMe(phone, mei);
    await saveHeadline(phone, 'Maps that settle arguments');
    await expectProfile(world, mei.uid, { headline: 'Maps that settle arguments', bio: '' });
    await expectProfile(world, ada.uid, { headline: '' });
    await expect(page.locator('body')).not.toContainText(adasTraces);
    expect(await storedOn(phone)).not.toMatch(adasTraces);
  },
);
