import { accountPath } from '../../../functions/shared/paths/core.js';
import { expect, test } from '../fixtures.mjs';
import { expectProfile, openMe, saveHeadline } from '../profile/steps.mjs';

const tag = '@accounts';

test(
  'a refused change can be copied, discarded or tried again',
  { tag },
  async ({ world, openPhone }) => {
    const ada = await world.person({ name: 'Ada Okafor' });
    const phone = await openPhone(ada);
    const { page } = phone;
    const pressFirst = (name) => page.getByRole('button', { name }).first().click();
    await openMe(phone, ada);

    // The rules deny every write by someone who has no account.
    const { id, ...account } = await world.store.get(accountPath(ada.uid));
    await world.store.remove(accountPath(ada.uid));
    await saveHeadline(phone, 'First thought');
    await saveHeadline(phone, 'Second thought');
    await pressFirst("Unsent changes 2 couldn't be saved");
    await expect(
      page.getByText("You're not allowed to make this change.", { exact: true }),
    ).toHaveCount(2);

    await pressFirst('Copy text');
    await expect.poll(() => phone.recorded('copied')).toEqual(['First thought']);
    await pressFirst('Discard');
    await pressFirst('Discard change');
    await expect(page.getByText('First thought')).toBeHidden();

    await world.store.set(accountPath(ada.uid), account);
    await pressFirst('Try again');
    await expect(page.getByText('Everything is sent')).toBeVisible();
    await expectProfile(world, ada.uid, { headline: 'Second thought' });
  },
);
