import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR } from '../../../functions/shared/dates.js';
import { joinLink } from '../../../functions/shared/links.js';
import { CODE_TRIES_PER_HOUR } from '../../../functions/src/organizations/invites.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const NEVER_ISSUED = 'OOOOOO';

test('after too many guesses even the right code waits an hour, for that person only', async () => {
  const { inviteCode: code } = await foundOrganization(world);
  const [guesser, neighbour] = await Promise.all([world.person(), world.person()]);
  for (let count = 0; count < CODE_TRIES_PER_HOUR; count += 1) {
    await refused(guesser.run('previewInvitation', { code: NEVER_ISSUED }), 'unknownCode');
  }
  await refused(guesser.run('joinOrganization', { code }), 'rateLimited');
  assert.equal((await neighbour.run('joinOrganization', { code })).status, 'active');

  world.advance(HOUR + 1);
  assert.equal((await guesser.run('joinOrganization', { code })).status, 'active');
});

describe('rotating the code', () => {
  test('ends the old one, and happens once however often it is sent', async () => {
    const { orgId, staff, inviteCode: code } = await foundOrganization(world);
    const rotated = await staff.run('rotateInviteCode', { orgId, code });
    assert.deepEqual(await staff.run('rotateInviteCode', { orgId, code }), rotated);

    const mei = await world.person();
    await refused(mei.run('joinOrganization', { code }), 'unknownCode');
    assert.equal((await mei.run('joinOrganization', { code: rotated.inviteCode })).orgId, orgId);
  });

  test("is for this organization's staff", async () => {
    const { orgId, member, inviteCode: code } = await foundOrganization(world);
    for (const person of [await member(), (await foundOrganization(world)).staff]) {
      await refused(person.run('rotateInviteCode', { orgId, code }), 'forbidden');
    }
  });
});

describe('the public page', () => {
  const visit = (code, address = '192.0.2.1') =>
    world.request('GET', joinLink(code), { headers: { 'x-forwarded-for': address } });

  test('names the organization as text, opens the app and stays out of search engines', async () => {
    const { inviteCode } = await foundOrganization(world, { name: '<b>Parks</b> & Rec' });
    const { status, body } = await visit(inviteCode.toLowerCase());
    assert.equal(status, 200);
    assert.match(body, /<h1>Join &lt;b&gt;Parks&lt;\/b&gt; &amp; Rec<\/h1>/);
    assert.ok(body.includes(`href="lapel://j/${inviteCode}"`));
    assert.match(body, /noindex/);
  });

  test('offers nothing for a malformed or unknown code, or a closed organization', async () => {
    const { inviteCode } = await foundOrganization(world, { closed: true });
    for (const code of ['short', NEVER_ISSUED, inviteCode]) {
      const { status, body } = await visit(code);
      assert.equal(status, 404);
      assert.doesNotMatch(body, /lapel:\/\/j/);
    }
  });

  test('past the limit still opens the app, alike for right and wrong codes', async () => {
    const { inviteCode } = await foundOrganization(world);
    const hall = '192.0.2.99';
    for (let count = 0; count < CODE_TRIES_PER_HOUR; count += 1) await visit(inviteCode, hall);

    const [right, wrong] = await Promise.all([visit(inviteCode, hall), visit(NEVER_ISSUED, hall)]);
    assert.ok(right.body.includes(`href="lapel://j/${inviteCode}"`));
    assert.deepEqual({ ...right, body: right.body.replaceAll(inviteCode, NEVER_ISSUED) }, wrong);
  });
});
