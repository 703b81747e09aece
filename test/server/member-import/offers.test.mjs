import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personalData } from '../../../functions/src/member-import/personalData.js';
import { loadMailSubscriptions } from '../../../functions/src/news/subscriptions.js';
import { cancellationFields } from '../../../functions/src/organizations/index.js';
import { MAIL_SUBSCRIPTIONS } from '../../../functions/shared/paths/news.js';
import { refused } from '../world.mjs';
import { MEI_ROW, setUpImport } from './support.mjs';

async function setUpOffer({ row = {}, orgSettings } = {}) {
  const context = await setUpImport(orgSettings);
  await context.importRows(row);
  const mei = await context.signInMei();

  async function acceptOffer() {
    await mei.run('acceptMemberOffer', { orgId: context.orgId });
    return context.org.membershipOf(mei);
  }
  return { ...context, mei, acceptOffer };
}

test('there is no membership until the offer is accepted', async () => {
  const { org, mei } = await setUpOffer();
  assert.equal((await mei.run('listMyMemberOffers')).length, 1);
  assert.equal(await org.membershipOf(mei), null);
});

test('accepting gives the imported membership without further approval', async () => {
  const { acceptOffer } = await setUpOffer({ orgSettings: { requiresApproval: true } });
  const { status, role, tier, memberNumber, expiryDate } = await acceptOffer();
  assert.deepEqual(
    [status, role, tier, memberNumber, expiryDate],
    ['active', 'member', 'Professional', '00123', '2027-09-30'],
  );
});

test('a row without a number or expiry gets the next number and a full term', async () => {
  const { acceptOffer } = await setUpOffer({ row: { memberNumber: '', expiryDate: null } });
  const { memberNumber, expiryDate } = await acceptOffer();
  assert.deepEqual([memberNumber, expiryDate], ['00002', '2028-02-01']);
});

test('a past expiry gives an expired membership', async () => {
  const { acceptOffer } = await setUpOffer({ row: { expiryDate: '2025-06-30' } });
  assert.equal((await acceptOffer()).status, 'expired');
});

test('another address can neither see nor accept the offer', async () => {
  const { world, orgId } = await setUpOffer();
  const namesake = await world.person({ name: MEI_ROW.name });
  assert.deepEqual(await namesake.run('listMyMemberOffers'), []);
  await refused(namesake.run('acceptMemberOffer', { orgId }), 'notFound');
});

test('a member of the free tier takes the imported tier and keeps their role', async () => {
  const { org, mei, acceptOffer } = await setUpOffer({ row: { expiryDate: '2027-02-10' } });
  await org.member({ person: mei, role: 'staff' });
  const { tier, role } = await acceptOffer();
  assert.deepEqual([tier, role], ['Professional', 'staff']);
});

test('accepting never shortens a paid term', async () => {
  const { org, mei, acceptOffer } = await setUpOffer({ row: { expiryDate: '2027-02-10' } });
  await org.member({ person: mei, tierId: 'professional' });
  const { expiryDate } = await org.membershipOf(mei);
  assert.equal((await acceptOffer()).expiryDate, expiryDate);
});

test('an accepted offer cannot be replayed to rejoin', async () => {
  const { org, mei, acceptOffer, importRows } = await setUpOffer();
  await acceptOffer();
  await org.changeMembership(mei, cancellationFields('self'));
  await importRows({});
  assert.equal((await acceptOffer()).status, 'cancelled');
});

test('a changed row for an accepted offer is rejected', async () => {
  const { acceptOffer, importRows } = await setUpOffer();
  await acceptOffer();
  assert.match((await importRows({ expiryDate: '2030-01-01' })).rejected[0].problem, /have joined/);
});

test('a membership that staff cancelled cannot be restored by accepting', async () => {
  const { org, mei, acceptOffer } = await setUpOffer();
  await org.member({ person: mei });
  await org.changeMembership(mei, cancellationFields('staff'));
  await refused(acceptOffer(), 'cancelled');
});

test("a closed organization's offer is hidden and refused", async () => {
  const { org, mei, acceptOffer } = await setUpOffer();
  await org.change({ closed: true });
  assert.deepEqual(await mei.run('listMyMemberOffers'), []);
  await refused(acceptOffer(), 'notFound');
});

test('a declined offer stays declined after a second run', async () => {
  const { orgId, mei, importRows } = await setUpOffer();
  await mei.run('declineMemberOffer', { orgId });
  await importRows({ expiryDate: '2030-01-01' });
  assert.deepEqual(await mei.run('listMyMemberOffers'), []);
});

test('a withdrawn offer cannot be accepted', async () => {
  const { orgId, staff, listOffers, acceptOffer } = await setUpOffer();
  const [offer] = await listOffers();
  await staff.run('withdrawMemberOffer', { orgId, offerId: offer.id });
  await refused(acceptOffer(), 'notFound');
});

test('an accepted offer cannot be withdrawn', async () => {
  const { orgId, staff, listOffers, acceptOffer } = await setUpOffer();
  const [offer] = await listOffers();
  await acceptOffer();
  await refused(staff.run('withdrawMemberOffer', { orgId, offerId: offer.id }), 'accepted');
});

test('importing and accepting leave an unsubscribe in force', async () => {
  const { world, orgId, importRows, acceptOffer } = await setUpOffer();
  const loadSubscriptions = () =>
    loadMailSubscriptions(world.ctx, { orgId, emails: [MEI_ROW.email] });
  await loadSubscriptions();
  const [subscriptionPath] = await world.store.findPaths({ path: MAIL_SUBSCRIPTIONS });
  await world.store.update(subscriptionPath, { isSubscribed: false });

  await importRows({ expiryDate: '2028-01-31' });
  await acceptOffer();
  await world.settle();
  assert.equal((await loadSubscriptions())[0].isSubscribed, false);
});

test('personal data includes the offers for the address', async () => {
  const { world, mei } = await setUpOffer();
  const { offers } = await personalData.collect(mei.uid, world.ctx);
  assert.deepEqual(
    offers.map(({ memberNumber }) => memberNumber),
    ['00123'],
  );
});

test('erasure removes the offer and its number reservation', async () => {
  const { world, mei, listOffers, importRows } = await setUpOffer();
  assert.equal(await personalData.erase(mei, world.ctx), true);
  assert.deepEqual(await listOffers(), []);
  assert.equal((await importRows({ email: 'jo@lapel.example' })).added, 1);
});
