import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventLink } from '../../../functions/shared/links.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world);
const { orgId, staff, membershipOf } = organization;

const openEvent = await createEvent(world, organization, {
  title: 'Walking tour',
  openToGuests: true,
  coverUrl: await upload(staff, { use: 'cover', orgId }),
  ticketTypes: [{ name: 'Walker', price: 1500, quantity: 2 }],
});
await openEvent.saveSession({
  title: 'Six junctions',
  speakerIds: [await openEvent.saveSpeaker({ name: 'Imani Carter' })],
  presentationUrl: 'https://slides.example/junctions',
});
const privateEvent = await createEvent(world, organization);
const draftEvent = await createEvent(world, organization, { openToGuests: true, draft: true });

describe('viewOpenEvent', () => {
  const viewEvent = (person, { eventId }) => person.run('viewOpenEvent', { orgId, eventId });

  test("returns only the organization's id, name and logo", async () => {
    const { org } = await viewEvent(await world.person(), openEvent);
    assert.deepEqual(org, { id: orgId, name: 'Harbor Planners', logoUrl: null });
  });

  test('withholds presentation links', async () => {
    const { sessions } = await viewEvent(await world.person(), openEvent);
    assert.equal(sessions[0].presentationUrl, null);
  });

  test('creates no membership', async () => {
    const outsider = await world.person();
    await viewEvent(outsider, openEvent);
    assert.equal(await membershipOf(outsider), null);
  });

  test('returns null for a private, draft or missing event', async () => {
    const outsider = await world.person();
    for (const event of [privateEvent, draftEvent, { eventId: 'missing' }]) {
      assert.equal(await viewEvent(outsider, event), null);
    }
  });
});

describe('joinAsGuest', () => {
  const joinAsGuest = (person, { eventId } = openEvent) =>
    person.run('joinAsGuest', { orgId, eventId });

  test('creates a guest membership with no standing', async () => {
    const outsider = await world.person();
    await joinAsGuest(outsider);
    const { guest, standingUntil } = await membershipOf(outsider);
    assert.deepEqual({ guest, standingUntil }, { guest: true, standingUntil: null });
  });

  test('leaves an existing membership unchanged', async () => {
    const expected = await membershipOf(staff);
    await joinAsGuest(staff);
    assert.deepEqual(await membershipOf(staff), expected);
  });

  test('keeps the expiry date of a member who left', async () => {
    const formerMember = await organization.member({ status: 'cancelled' });
    await organization.changeMembership(formerMember, {
      cancelledBy: 'self',
      expiryDate: '2026-05-01',
    });
    await joinAsGuest(formerMember);
    assert.equal((await membershipOf(formerMember)).expiryDate, '2026-05-01');
  });

  test('refuses a member whom staff cancelled', async () => {
    const formerMember = await organization.member({ status: 'cancelled' });
    await organization.changeMembership(formerMember, { cancelledBy: 'staff' });
    await refused(joinAsGuest(formerMember), 'cancelled');
  });

  test('refuses a private event', async () => {
    await refused(joinAsGuest(await world.person(), privateEvent), 'closed');
  });
});

describe('the public page', () => {
  const fetchPage = (event) => world.request('GET', eventLink(event.orgId, event.eventId));

  test('has link preview tags with an absolute image URL', async () => {
    const { body } = await fetchPage(openEvent);
    assert.ok(body.includes('<meta property="og:title" content="Walking tour">'));
    assert.ok(
      body.includes(`"og:image" content="https://lapel.example${openEvent.event.coverUrl}"`),
    );
  });

  test('lists the venue time, the tickets and the agenda', async () => {
    const { body } = await fetchPage(openEvent);
    for (const text of [
      'PST',
      'Harbor Hall',
      '$15',
      'Only 2 left',
      'Six junctions',
      'Imani Carter',
    ]) {
      assert.ok(body.includes(text), `Expected the page to contain "${text}"`);
    }
  });

  test("escapes the staff's text", async () => {
    const markup = '<b>"Bold"</b>';
    const event = await createEvent(world, organization, {
      openToGuests: true,
      title: markup,
      description: markup,
      venueName: markup,
      tags: [markup],
      ticketTypes: [{ name: markup }],
    });
    await event.saveSession({ title: markup, room: markup });
    const { body } = await fetchPage(event);
    assert.match(body, /&lt;b&gt;&quot;Bold/);
    assert.doesNotMatch(body, /<b>/);
  });

  test('replaces registration with the reason once the event is cancelled', async () => {
    const event = await createEvent(world, organization, { openToGuests: true });
    await event.cancelEvent('Storm warning.');
    const { body } = await fetchPage(event);
    assert.match(body, /This event was canceled\. Storm warning\./);
    assert.doesNotMatch(body, /Register/);
  });

  test('is identical for a private, draft or missing event', async () => {
    const { body: expected } = await fetchPage({ orgId, eventId: 'missing' });
    assert.ok(expected.includes(`href="lapel://e/${orgId}/missing">Open in Lapel`));
    for (const event of [privateEvent, draftEvent]) {
      const { body } = await fetchPage(event);
      assert.equal(body.replaceAll(event.eventId, 'missing'), expected);
    }
  });

  test('hides the events of a closed organization', async () => {
    const closedOrganization = await foundOrganization(world);
    const event = await createEvent(world, closedOrganization, {
      openToGuests: true,
      title: 'Farewell',
    });
    await closedOrganization.change({ closed: true });
    assert.doesNotMatch((await fetchPage(event)).body, /Farewell/);
  });

  test('responds 404 to a malformed id', async () => {
    assert.equal((await fetchPage({ orgId, eventId: 'not_an_id' })).status, 404);
  });
});
