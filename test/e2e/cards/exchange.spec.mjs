import { HOUR } from '../../../functions/shared/dates.js';
import { getNotesPath } from '../../../functions/shared/paths/contacts.js';
import { createCardOwner, createCardOwners, readHeldCard, scanCard } from '../../server/card.mjs';
import { createEvent } from '../../server/event.mjs';
import { foundOrganization } from '../../server/organization.mjs';
import { registerAttendee } from '../../server/ticket.mjs';
import { expect, test } from '../fixtures.mjs';
import { expectText, getVisibleText } from '../support/locators.mjs';
import {
  fillField,
  getExchangeCode,
  getExchangeUrl,
  openContactFromList,
  pressButton,
  pressSheetButton,
  tag,
} from './steps.mjs';

async function createMembers(world) {
  const organization = await foundOrganization(world);
  const { ada, mei } = await createCardOwners(world);
  await organization.member({ person: ada });
  await organization.member({ person: mei });
  return { organization, ada, mei };
}

/** Sets the server's clock back to register `person` for an event that has now begun. */
async function registerForCurrentEvent(world, organization, person) {
  const startAt = Number(world.now) - HOUR;
  world.advance(-2 * HOUR);
  const event = await createEvent(world, organization, { title: 'Spring Forum', startAt });
  await registerAttendee(world, person, event);
  world.advance(2 * HOUR);
}

test(
  'a scanned card connects both members, and a note and follow-up persist',
  { tag: [tag, '@check-8'] },
  async ({ world, openPhone }) => {
    const { organization, ada, mei } = await createMembers(world);
    await registerForCurrentEvent(world, organization, ada);
    const adaPhone = await openPhone(ada);
    const meiPhone = await openPhone(mei);

    await pressButton(meiPhone, 'Share my card');
    await expectText(adaPhone, 'Spring Forum');
    await pressButton(adaPhone, 'Scan a card');
    await adaPhone.showToCamera(getExchangeCode(meiPhone));
    await expectText(adaPhone, "You have each other's cards");
    await expectText(meiPhone, 'Just got your card');

    await fillField(adaPhone, 'Note', 'Has the bus boardings data.');
    await pressButton(adaPhone, /^Follow up/);
    await pressSheetButton(adaPhone, 'Next week');
    await pressSheetButton(adaPhone, 'Save');

    await pressButton(meiPhone, /^Back$/);
    await openContactFromList(meiPhone, 'Ada Okafor');
    await expectText(meiPhone, 'ada@harbor.example');

    await adaPhone.restart();
    await openContactFromList(adaPhone, 'Mei Tanaka');
    await expectText(adaPhone, 'Has the bus boardings data.');
    await expectText(adaPhone, /In [67] days/);
    await expectText(adaPhone, 'Met at Spring Forum');
  },
);

test(
  'offline scans keep their notes through a restart and settle online',
  { tag },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createCardOwners(world);
    const bea = await createCardOwner(world, { name: 'Bea Lindqvist' });
    const phone = await openPhone(mei, { link: '/card' });
    await expect(getExchangeCode(phone)).toBeVisible();

    await phone.setOffline(true);
    await pressButton(phone, 'Scan a card');
    for (const owner of [bea, ada]) {
      await phone.showToCamera(getExchangeUrl(owner));
      await expect(phone.page.getByRole('dialog', { name: owner.name })).toContainText(
        'Saved on this phone',
      );
      await fillField(phone, 'Note', `Call ${owner.name}.`);
      await pressSheetButton(phone, 'Save');
    }
    await bea.run('resetCardLink', { token: bea.token });

    await phone.restart({ link: `/people/${ada.uid}` });
    await expectText(phone, 'Call Ada Okafor.');
    await phone.setOffline(false);
    await expectText(phone, "Couldn't get Bea Lindqvist's card.");
    await expectText(phone, 'ada@harbor.example');
    expect(await readHeldCard(world, ada, mei)).toMatchObject({ emails: ['mei@metro.example'] });
    await expect.poll(() => world.store.count({ path: getNotesPath(mei.uid) })).toBe(2);

    await phone.openLink(`/people/${bea.uid}`);
    await expectText(phone, 'Call Bea Lindqvist.');
  },
);

test(
  'a held card follows its owner until they stop sharing',
  { tag },
  async ({ world, openPhone }) => {
    const { ada, mei } = await createCardOwners(world);
    await scanCard(world, mei, ada);
    const adaPhone = await openPhone(ada, { link: '/card' });
    const meiPhone = await openPhone(mei, { link: `/people/${ada.uid}` });
    await expectText(meiPhone, '+1 202 555 0142');

    await pressButton(adaPhone, 'Edit card');
    await fillField(adaPhone, 'Job title', 'Director');
    await adaPhone.page.getByRole('switch', { name: 'Show Phone' }).click();
    await pressButton(adaPhone, 'Save card');
    await expectText(meiPhone, 'Director · Harbor Studio');
    await expectText(meiPhone, 'New job title');
    await expect(getVisibleText(meiPhone, '+1 202 555 0142')).toHaveCount(0);

    await pressButton(adaPhone, 'Who has my card');
    await pressButton(adaPhone, 'Stop sharing with Mei Tanaka');
    await expectText(adaPhone, 'codes you have printed will stop working');
    await pressSheetButton(adaPhone, 'Stop sharing');
    await expect(getVisibleText(meiPhone, 'ada@harbor.example')).toHaveCount(0);

    await meiPhone.openLink(getExchangeUrl(ada));
    await expectText(meiPhone, 'This card is no longer shared.');
  },
);
