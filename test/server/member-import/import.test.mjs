import assert from 'node:assert/strict';
import { test } from 'node:test';
import { membershipPath } from '../../../functions/shared/paths/core.js';
import { foundOrganization } from '../organization.mjs';
import { refused } from '../world.mjs';
import { MEI_ROW, setUpImport } from './support.mjs';

const JO_ROW = { name: 'Jo Åberg', email: 'jo@lapel.example', memberNumber: '00124' };

test('a second run changes nothing', async () => {
  const { importRows } = await setUpImport();
  await importRows({}, JO_ROW);
  assert.deepEqual(await importRows({}, JO_ROW), {
    added: 0,
    updated: 0,
    unchanged: 2,
    rejected: [],
  });
});

test('a corrected row updates the waiting offer', async () => {
  const { importRows, listOffers } = await setUpImport();
  await importRows({});
  await importRows({ expiryDate: '2028-01-31' });
  assert.deepEqual(
    (await listOffers()).map(({ expiryDate }) => expiryDate),
    ['2028-01-31'],
  );
});

test('rows with a taken number or a missing tier are rejected, and the rest are added', async () => {
  const { importRows } = await setUpImport();
  const result = await importRows(
    {},
    { email: 'a@lapel.example' },
    { email: 'b@lapel.example', memberNumber: '00001' },
    { email: 'c@lapel.example', memberNumber: '', tierId: 'deleted' },
  );
  assert.equal(result.added, 1);
  assert.deepEqual(
    result.rejected.map(({ problem }) => problem),
    [
      'member number 00123 belongs to Mei Tanaka',
      'member number 00001 belongs to Nora Weiss',
      'their tier no longer exists',
    ],
  );
});

test('a taken number is found among more memberships than one range query returns', async () => {
  const { world, orgId, importRows } = await setUpImport();
  await world.quietStore.batch((writer) => {
    for (let number = 100; number <= 210; number += 1) {
      writer.set(membershipPath(orgId, `u${number}`), {
        orgId,
        name: 'Sam',
        memberNumber: `00${number}`,
      });
    }
  });
  const { rejected } = await importRows(
    { memberNumber: '00050' },
    { ...JO_ROW, memberNumber: '00210' },
  );
  assert.deepEqual(rejected, [
    { email: JO_ROW.email, problem: 'member number 00210 belongs to Sam' },
  ]);
});

test('the importing staff member may list their own number', async () => {
  const { importRows, staff } = await setUpImport();
  assert.equal((await importRows({ email: staff.email, memberNumber: '00001' })).added, 1);
});

test('changing the number of an offer releases the previous one', async () => {
  const { importRows } = await setUpImport();
  await importRows({});
  await importRows({ memberNumber: 'A/7' });
  assert.equal((await importRows({ ...JO_ROW, memberNumber: '00123' })).added, 1);
});

test('later joiners are numbered above the imported numbers', async () => {
  const { world, org, importRows } = await setUpImport();
  await importRows({});
  const joiner = await world.person();
  await joiner.run('joinOrganization', { code: org.inviteCode });
  assert.equal((await org.membershipOf(joiner)).memberNumber, '00124');
});

test('an existing account is notified once and nobody is emailed', async () => {
  const { world, importRows, signInMei } = await setUpImport();
  const mei = await signInMei();
  await importRows({}, JO_ROW);
  await importRows({}, JO_ROW);
  await world.settle();
  assert.deepEqual(
    world.push.sent.map(({ userId }) => userId),
    [mei.uid],
  );
  assert.deepEqual(world.mail.sent, []);
});

test('offers are searched by folded name', async () => {
  const { importRows, listOffers } = await setUpImport();
  await importRows({}, JO_ROW);
  assert.deepEqual(
    (await listOffers({ searchText: 'aber' })).map(({ name }) => name),
    ['Jo Åberg'],
  );
});

test('paging returns each namesake once', async () => {
  const { orgId, staff, importRows, listOffers } = await setUpImport();
  const emails = Array.from({ length: 35 }, (_, index) => `m${index}@lapel.example`);
  await importRows(...emails.map((email) => ({ email, memberNumber: '' })));
  const firstPage = await staff.run('listMemberOffers', { orgId, status: 'waiting' });
  const offers = [...firstPage.items, ...(await listOffers({ cursor: firstPage.nextCursor }))];
  assert.deepEqual(offers.map(({ email }) => email).sort(), emails.sort());
});

test("only the organization's staff can import, list or withdraw", async () => {
  const { world, org, orgId } = await setUpImport();
  const otherOrg = await foundOrganization(world);
  const input = { orgId, members: [MEI_ROW], status: 'waiting', offerId: 'offer' };
  const member = await org.member();
  for (const command of ['importMembers', 'listMemberOffers', 'withdrawMemberOffer']) {
    await refused(member.run(command, input), 'forbidden');
    await refused(otherOrg.staff.run(command, input), 'forbidden');
    await refused(world.anonymous.run(command, input), 'unauthenticated');
  }
});

test('a malformed row is refused', async () => {
  const { importRows } = await setUpImport();
  await refused(importRows({ email: 'mei' }), 'invalid');
  await refused(importRows({ expiryDate: '9999-12-31' }), 'invalid');
  await refused(importRows({ expiryDate: '0001-01-01' }), 'invalid');
});
