import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as deployed from '../../../functions/index.js';
import { readSettings } from '../../../functions/src/platform/settings.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const ENV = {
  PUBLIC_URL: 'https://Lapel.example/',
  SMTP_URL: 'smtps://user:secret@smtp.lapel.example\n',
  MAIL_FROM: 'Lapel <hello@lapel.example>',
  IOS_APP_ID: '',
};

test('the entry loads with no settings, as a deploy loads it', () => {
  assert.deepEqual(Object.keys(deployed), ['api', 'paymentWebhook', 'sweep', 'triggers', 'web']);
  assert.ok('jobs' in deployed.triggers);
  for (const name of Object.keys(deployed.triggers)) assert.match(name, /^[a-zA-Z]{1,50}$/);
});

test('every trigger is deployed with retries', () => {
  for (const [name, trigger] of Object.entries(deployed.triggers)) {
    assert.equal(trigger.__endpoint.eventTrigger.retry, true, name);
  }
});

test('an instance with no settings does nothing, and names all that are missing', () => {
  for (const name of Object.keys(ENV)) delete process.env[name];
  assert.throws(
    () => deployed.sweep.run({}),
    /PUBLIC_URL is missing\. SMTP_URL is missing\. MAIL_FROM is missing\./,
  );
});

test('settings are tidied', () => {
  const { settings, smtp } = readSettings({
    ...ENV,
    ANDROID_PACKAGE: 'app.lapel',
    ANDROID_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  });
  assert.deepEqual(settings, {
    publicUrl: 'https://lapel.example',
    iosAppId: undefined,
    androidPackage: 'app.lapel',
    androidFingerprints: [FINGERPRINT, FINGERPRINT],
  });
  assert.deepEqual(smtp, { url: ENV.SMTP_URL.trim(), from: ENV.MAIL_FROM });
});

test('a wrong setting is named without its value', () => {
  const wrong = [
    ['PUBLIC_URL', 'http://lapel.example'],
    ['PUBLIC_URL', 'https://lapel.example/web'],
    ['SMTP_URL', 'smtps://user:se#cret@smtp.lapel.example'],
    ['MAIL_FROM', 'Northshore'],
    ['IOS_APP_ID', 'org.northshore'],
    ['ANDROID_PACKAGE', 'org.northshore'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(
      () => readSettings({ ...ENV, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value),
    );
  }
});
