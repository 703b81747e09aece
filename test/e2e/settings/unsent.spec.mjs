import { getThreadLink } from '../../../functions/shared/messages/index.js';
import { createGroup } from '../../server/message.mjs';
import { expect, test } from '../fixtures.mjs';
import { createMembers, getBubble, readTexts, sendText } from '../messages/steps.mjs';
import { expectText, getVisibleText } from '../support/locators.mjs';

const tag = '@accounts';

test(
  'a refused change can be copied, discarded or tried again',
  { tag },
  async ({ world, openPhone }) => {
    const { orgId, ada, mei } = await createMembers(world);
    const conversationId = await createGroup(mei, { orgId, members: [ada], name: 'Rowers' });
    const phone = await openPhone(ada, { link: getThreadLink(conversationId) });
    const pressFirst = (name) => phone.page.getByRole('button', { name }).first().click();
    await expectText(phone, 'Rowers');

    await test.step('two queued messages are refused', async () => {
      await phone.setOffline(true);
      await sendText(phone, 'First thought');
      await sendText(phone, 'Second thought');
      await expect(getBubble(phone, 'Second thought')).toBeVisible();
      await phone.openLink('/me');
      await mei.run('removeGroupMember', { conversationId, userId: ada.uid });
      await phone.setOffline(false);
      await pressFirst("Unsent changes 2 couldn't be saved");
      await expect(getVisibleText(phone, /^You're no longer in this group/)).toHaveCount(2);
    });

    await test.step('the first is copied and discarded', async () => {
      await pressFirst('Copy text');
      await expect.poll(() => phone.recorded('copied')).toEqual(['First thought']);
      await pressFirst('Discard');
      await pressFirst('Discard change');
      await expect(getVisibleText(phone, 'First thought')).toHaveCount(0);
    });

    await test.step('the second is sent once its sender is back in the group', async () => {
      await mei.run('addGroupMembers', { conversationId, userIds: [ada.uid] });
      await pressFirst('Try again');
      await expectText(phone, 'Everything is sent');
      expect(await readTexts(world, conversationId)).toEqual(['Second thought']);
    });
  },
);
