import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mock, test } from 'node:test';
import { html, trusted } from '../../../functions/shared/html.js';
import { CLAIMED_PREFIXES } from '../../../functions/shared/links.js';
import { refuse } from '../../../functions/shared/refusal.js';
import { mailLayout, webPage } from '../../../functions/src/platform/index.js';
import { createWorld } from '../world.mjs';

const HOSTILE = '"></style></title><script>alert(1)</script>';
const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

const pages = {
  'GET /c/:token': ({ params, query }) =>
    webPage({ title: params.token, appLink: `/c/${params.token}`, body: query.note }),
  'POST /c/:token': () => refuse('rateLimited', 'Slow down.'),
  'GET /broken': () => Promise.reject(new Error('A secret detail')),
};
const log = { error: mock.fn() };
const world = await createWorld({ log, areas: { test: { pages } } });

test('the html tag escapes values, and only values', () => {
  const list = ["<&'", 0].map((item) => html`<i>${item}</i>`);
  const markup = html`${list}${null}${false}${undefined}${trusted('<hr>')}`;
  assert.equal(String(markup), '<i>&lt;&amp;&#39;</i><i>0</i><hr>');
});

test("people's text stays text everywhere in a page and a mail", () => {
  const names = 'title description imageUrl appLink styles body preview sender footer'.split(' ');
  const parts = Object.fromEntries(names.map((name) => [name, HOSTILE]));
  assert.doesNotMatch(String(webPage(parts)), /<script/);
  assert.doesNotMatch(
    mailLayout({ ...parts, action: { label: HOSTILE, url: HOSTILE } }),
    /<script/,
  );
});

test('a page opens the app, has a link preview, and is unindexed and uncached', async () => {
  const { status, type, headers, body } = await world.request('GET', '/c/abc/?note=Hello');
  assert.deepEqual([status, type], [200, 'text/html; charset=utf-8']);
  assert.equal(headers['Cache-Control'], 'no-store');
  assert.match(body, /Hello<a [^>]*href="lapel:\/\/c\/abc">Open in Lapel/);
  assert.match(body, /property="og:title" content="abc"/);
  assert.match(body, /noindex/);
  assert.doesNotMatch(String(webPage({ title: 'Open day', indexed: true })), /noindex/);
  assert.equal((await world.request('HEAD', '/c/abc')).status, 200);
});

test("the security policy allows the page's style sheet and no scripts", async () => {
  const { headers, body } = await world.request('GET', '/c/abc');
  const [, sheet] = body.match(/<style>(.*)<\/style>/s);
  const policy = headers['Content-Security-Policy'];
  assert.ok(policy.includes(`'sha256-${createHash('sha256').update(sheet).digest('base64')}'`));
  assert.match(policy, /^default-src 'none'/);
  assert.doesNotMatch(policy, /script-src|unsafe/);
});

test("an unknown link, or one that couldn't hold an id, gets the 404 page", async () => {
  for (const link of [
    '/nowhere',
    '/c/',
    '/c/a/b',
    '/c/a%2Fb',
    '/c/__x__',
    `/c/${'a'.repeat(2000)}`,
  ]) {
    const { status, body } = await world.request('GET', link);
    assert.equal(status, 404, link);
    assert.match(body, /Page not found/);
  }
});

test('a refusal shows its message, and a crash is logged and shows nothing of itself', async () => {
  const refusal = await world.request('POST', '/c/abc');
  assert.equal(refusal.status, 429);
  assert.match(refusal.body, /Slow down\./);

  const crash = await world.request('GET', '/broken');
  assert.deepEqual([crash.status, log.error.mock.callCount()], [500, 1]);
  assert.doesNotMatch(crash.body, /secret/);
});

test('the app-link files follow the settings', async () => {
  for (const link of [APPLE, ANDROID]) assert.equal((await world.request('GET', link)).status, 404);

  const settings = {
    iosAppId: 'T.app.lapel',
    androidPackage: 'app.lapel',
    androidFingerprints: ['AB'],
  };
  const linked = await createWorld({ settings, areas: {} });
  const apple = await linked.request('GET', APPLE);
  const [{ appIDs, components }] = JSON.parse(apple.body).applinks.details;
  assert.deepEqual([apple.type, appIDs], ['application/json', ['T.app.lapel']]);
  assert.deepEqual([components[0], components.length], [{ '/': '/c/*' }, CLAIMED_PREFIXES.length]);

  const [{ target }] = JSON.parse((await linked.request('GET', ANDROID)).body);
  assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ['app.lapel', ['AB']]);
});

test('a webhook gets the bytes that were signed', async () => {
  assert.equal((await world.webhook('payment')).status, 404);
  const payment = ({ rawBody }) => ({ status: 202, body: rawBody.toString() });
  const paid = await createWorld({ areas: { test: { webhooks: { payment } } } });
  const { status, body } = await paid.webhook('payment', { rawBody: '{ "a":  1 }' });
  assert.deepEqual([status, body], [202, '{ "a":  1 }']);
});
