import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { DESIGNS } from '../../../functions/shared/cards/designs.js';
import { getBrowserLink, getVCardLink } from '../../../functions/shared/cards/links.js';
import { cardLink } from '../../../functions/shared/links.js';
import { userPath } from '../../../functions/shared/paths/core.js';
import { createCardOwner, createCardOwners, updateCardSettings } from '../card.mjs';
import { bytesOf, upload } from '../images/pictures.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();

const getPage = ({ token }) => world.request('GET', cardLink(token));
const getVCard = ({ token }) => world.request('GET', getVCardLink(token));
const parseVCard = ({ body }) => new ICAL.Component(ICAL.parse(body));

function parseFileName({ headers }) {
  const [, encodedName] = headers['Content-Disposition'].match(/filename\*=UTF-8''([\w%.-]+)$/);
  return decodeURIComponent(encodedName);
}

async function createOwnerWithPhoto() {
  const owner = await createCardOwner(world);
  const photoUrl = await upload(owner);
  await world.store.update(userPath(owner.uid), { photoUrl });
  return { ...owner, photoUrl };
}

test('the page links to each detail, the vCard and the app', async () => {
  const { ada } = await createCardOwners(world);
  const { body } = await getPage(ada);

  const urls = [...body.matchAll(/<a [^>]*href="([^"]+)"/g)].map((match) => match[1]);
  assert.deepEqual(urls, [
    `/v/${ada.token}`,
    `lapel://c/${ada.token}`,
    'tel:+12025550142',
    'mailto:ada@harbor.example',
  ]);
});

test('the page is not indexed or cached', async () => {
  const { body, headers } = await getPage(await createCardOwner(world));
  assert.match(body, /<meta name="robots" content="noindex">/);
  assert.equal(headers['Cache-Control'], 'no-store');
});

test('the link preview has the name, role and photo', async () => {
  const owner = await createOwnerWithPhoto();
  await world.store.update(userPath(owner.uid), { jobTitle: 'Planner', company: 'Fjord' });
  const { body } = await getPage(owner);

  assert.ok(body.includes(`property="og:title" content="${owner.name}"`));
  assert.ok(body.includes('property="og:description" content="Planner · Fjord"'));
  assert.ok(body.includes(`property="og:image" content="https://lapel.example${owner.photoUrl}"`));
});

test('every design renders with no missing value', async () => {
  const owner = await createCardOwner(world);
  for (const design of Object.keys(DESIGNS)) {
    await updateCardSettings(world, owner, { design });
    const { status, body } = await getPage(owner);
    assert.equal(status, 200);
    assert.doesNotMatch(body, /undefined|NaN/i, `design "${design}"`);
  }
});

test('switched-off details are in neither the page nor the vCard', async () => {
  const owner = await createOwnerWithPhoto();
  const linkUrl = 'https://secret.example/profile';
  await world.store.update(userPath(owner.uid), {
    jobTitle: 'secret title',
    company: 'secret company',
    headline: 'secret headline',
    bio: 'secret bio',
    socialLinks: [{ kind: 'website', url: linkUrl }],
  });
  await updateCardSettings(world, owner, {
    pronouns: 'secret pronouns',
    website: 'https://secret.example',
    emails: [{ value: 'secret@harbor.example', isShown: false }],
    phones: [{ value: 'secret phone', isShown: false }],
    hiddenFields: ['photoUrl', 'pronouns', 'jobTitle', 'company', 'headline', 'website'],
    hiddenLinks: [linkUrl],
  });

  for (const { body } of [await getPage(owner), await getVCard(owner)]) {
    assert.ok(body.includes(owner.name));
    assert.doesNotMatch(body, /secret|PHOTO|\/i\/|@lapel\.example/);
  }
});

test('the vCard download embeds the photo', async () => {
  const { body, type } = await getVCard(await createOwnerWithPhoto());
  assert.equal(type, 'text/vcard; charset=utf-8');
  assert.ok(body.replaceAll('\r\n ', '').includes(bytesOf('thumbnail').toString('base64')));
});

test('markup in a name stays text on the page', async () => {
  const owner = await createCardOwner(world, { name: '"><script>alert(1)</script>' });
  const { body } = await getPage(owner);

  assert.doesNotMatch(body, /<script/);
  assert.ok(body.includes('<bdi>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</bdi>'));
});

for (const name of ['<script>', 'Ada\nTEL:911', 'Ada\nEND:VCARD\nBEGIN:VCARD']) {
  test(`the name ${JSON.stringify(name)} stays one value in the vCard`, async () => {
    const vCard = parseVCard(await getVCard(await createCardOwner(world, { name })));

    assert.equal(vCard.getFirstPropertyValue('fn'), name);
    assert.deepEqual(
      vCard.getAllProperties().map((property) => property.name),
      ['version', 'n', 'fn'],
    );
  });
}

for (const [name, expected] of [
  ['<script>', 'script.vcf'],
  ['Ada\r\nSet-Cookie: a="b"', 'Ada Set-Cookie a b.vcf'],
  ['../../etc', 'etc.vcf'],
  ["Zoë Müller-O'Neil", "Zoë Müller-O'Neil.vcf"],
  ['李雷', '李雷.vcf'],
]) {
  test(`the name ${JSON.stringify(name)} downloads as ${expected}`, async () => {
    assert.equal(parseFileName(await getVCard(await createCardOwner(world, { name }))), expected);
  });
}

test('every path of a reset link says that the card is no longer shared', async () => {
  const { token, run } = await createCardOwner(world);
  await run('resetCardLink', { token });

  for (const [method, link] of [
    ['GET', cardLink(token)],
    ['GET', getVCardLink(token)],
    ['GET', getBrowserLink(token)],
    ['POST', getBrowserLink(token)],
  ]) {
    const { status, body } = await world.request(method, link);
    assert.equal(status, 410);
    assert.match(body, /This card is no longer shared/);
  }
});

test('a truncated token gets the 404 page', async () => {
  assert.equal((await getPage({ token: 'abc' })).status, 404);
});

test('getCardPhoto returns the thumbnail to its uploader', async () => {
  const { photoUrl, run } = await createOwnerWithPhoto();
  assert.deepEqual(await run('getCardPhoto', { photoUrl }), {
    base64: bytesOf('thumbnail').toString('base64'),
  });
});

test('getCardPhoto refuses a photo that another user uploaded', async () => {
  const { photoUrl } = await createOwnerWithPhoto();
  const stranger = await world.person();
  await refused(stranger.run('getCardPhoto', { photoUrl }), 'notFound');
});
