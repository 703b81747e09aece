import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLink } from '../../../functions/shared/links.js';
import { renderBodyText } from '../../../functions/src/news/bodyText.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import { buildEdit, createPost } from '../post.mjs';
import { createNewsFixture } from './support.mjs';

const RAW_HTML = '<script>alert(1)</script>';

const { world, organization, orgId, staff } = await createNewsFixture();

const fetchPage = async (postId) => (await world.request('GET', postLink(orgId, postId))).body;

async function renderPage(fields) {
  const { postId } = await createPost(world, organization, { isPublic: true, ...fields });
  return fetchPage(postId);
}

async function renderMail(fields) {
  await staff.run('sendPostTestMail', buildEdit({ orgId, type: 'newsletter', ...fields }));
  return world.mail.sent.at(-1);
}

test('a public page has link-preview tags', async () => {
  const coverUrl = await upload(staff, { use: 'post', orgId });
  const page = await renderPage({ title: 'Open day', body: 'Come **early**.', coverUrl });
  assert.ok(page.includes('<meta property="og:title" content="Open day">'));
  assert.ok(page.includes('<meta property="og:description" content="Come early.">'));
  assert.ok(page.includes(`<meta property="og:image" content="https://lapel.example${coverUrl}">`));
});

const PRIVATE_CASES = {
  'a post that is not public': { isPublic: false },
  'a public draft': { draft: true },
  'a public scheduled post': { schedule: { date: '2027-03-01', time: '09:00' } },
  'a members-only post submitted as public': { audience: 'members' },
};
for (const [name, fields] of Object.entries(PRIVATE_CASES)) {
  test(`${name} is indistinguishable from a missing one`, async () => {
    const { ids, postId } = await createPost(world, organization, { isPublic: true, ...fields });
    const page = await fetchPage(postId);
    assert.equal(page.replaceAll(postId, 'missing'), await fetchPage('missing'));
    assert.equal(await (await world.person()).run('viewPublicPost', ids), null);
  });
}

test('an outsider reads a public post through viewPublicPost', async () => {
  const { ids } = await createPost(world, organization, { isPublic: true, body: 'For all.' });
  const post = await (await world.person()).run('viewPublicPost', ids);
  assert.equal(post.body, 'For all.');
});

test('a public page omits the details of an event that is not open to guests', async () => {
  const closedEvent = await createEvent(world, organization, { venueName: 'Private Club' });
  const openEvent = await createEvent(world, organization, {
    venueName: 'Town Hall',
    openToGuests: true,
  });
  const body = [closedEvent, openEvent]
    .map(({ eventId }) => `[Event](/e/${orgId}/${eventId})`)
    .join('\n');
  const page = await renderPage({ body });
  assert.match(page, /Town Hall/);
  assert.doesNotMatch(page, /Private Club/);
});

test('a page has no style attribute, which its security policy would block', async () => {
  const page = await renderPage({ body: '| A | B |\n| :-: | --: |\n| 1 | 2 |' });
  assert.match(page, /<td align="right">2<\/td>/);
  assert.doesNotMatch(page, / style=/);
});

test('raw HTML stays text in the page and the mail', async () => {
  const path = await upload(staff, { use: 'post', orgId });
  const body = `${RAW_HTML}\n\n![">${RAW_HTML}](${path})\n\n[${RAW_HTML}](/e/${orgId}/missing)`;
  assert.doesNotMatch(await renderPage({ title: RAW_HTML, body }), /<script/);
  assert.doesNotMatch((await renderMail({ title: RAW_HTML, body })).html, /<script/);
});

test('a line break in a title cannot add a mail header', async () => {
  const { subject } = await renderMail({ title: 'March\r\nBcc: all@lapel.example' });
  assert.equal(subject, '[Test] March Bcc: all@lapel.example');
});

test("a mail's links and images are absolute", async () => {
  const path = await upload(staff, { use: 'post', orgId });
  const { html } = await renderMail({ body: `See [this](/p/${orgId}/one).\n\n![Map](${path})` });
  assert.ok(html.includes(`href="https://lapel.example/p/${orgId}/one"`));
  assert.ok(html.includes(`src="https://lapel.example${path}"`));
});

test("a mail ends with its linked event, in the venue's time", async () => {
  const startAt = Date.parse('2027-03-20T16:00:00Z');
  const { eventId } = await createEvent(world, organization, {
    startAt,
    timezone: 'America/Denver',
  });
  assert.match((await renderMail({ eventId })).text, /Spring Forum\n.*10:00.*MDT · Harbor Hall/);
});

test('the text part has no Markdown and spells out links', () => {
  const body =
    '## Plan\nBe **early**, see [the map](/p/org/map).\n\n1. One\n2. Two\n\n| A | B |\n| - | - |\n| 1 | 2 |';
  assert.equal(
    renderBodyText({ body, eventsById: new Map(), publicUrl: 'https://lapel.example' }),
    'Plan\n\nBe early, see the map (https://lapel.example/p/org/map).\n\n1. One\n2. Two\n\nA | B\n1 | 2',
  );
});
