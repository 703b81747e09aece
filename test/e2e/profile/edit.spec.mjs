import { userPath } from '../../../functions/shared/paths/core.js';
import { expect, test } from '../fixtures.mjs';
import { expectProfile, openMe, saveHeadline } from './steps.mjs';

const tag = '@accounts';

test(
  'an edit made offline survives a restart and arrives',
  { tag },
  async ({ world, openPhone }) => {
    const ada = await world.person({ name: 'Ada Okafor' });
    const headline = 'Making streets work';
    const phone = await openPhone(ada);
    const { page } = phone;
    await openMe(phone, ada);

    await phone.setOffline(true);
    await saveHeadline(phone, headline);
    await phone.restart();
    await openMe(phone, ada);
    await expect(page.getByText(headline)).toBeVisible();
    await page.getByRole('button', { name: 'Unsent changes' }).click();
    await expect(page.getByText('Waiting to send', { exact: true })).toBeVisible();

    // Meanwhile, on her other phone.
    await world.store.update(userPath(ada.uid), { company: 'Harbor Studio' });
    await phone.setOffline(false);
    await expect(page.getByText('Everything is sent')).toBeVisible();
    await expectProfile(world, ada.uid, { headline, company: 'Harbor Studio' });
  },
);
