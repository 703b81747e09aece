import { buildCard } from '@lapel/functions/shared/cards/card';
import { writeCompactVCard } from '@lapel/functions/shared/cards/vCard';
import QRCode from 'qrcode';

const createEntries = (...values) => values.map((value) => ({ value, isShown: true }));

const createLinks = (count, pathLength) =>
  Array.from({ length: count }, (_, index) => ({
    url: `https://site${index}.example/${'x'.repeat(pathLength)}`,
  }));

const USER = { name: 'Ada Okafor', jobTitle: 'Lead', company: 'Harbor', photoUrl: '/i/photo' };
const SETTINGS = {
  emails: createEntries('ada@harbor.example'),
  phones: createEntries('+1 202 555 0142'),
};

test('the compact vCard is version 3.0 with N and FN and no photo', () => {
  const { text, isComplete } = writeCompactVCard(buildCard({ user: USER, settings: SETTINGS }));
  expect(isComplete).toBe(true);
  expect(text.trim().split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:Okafor;Ada;;;',
    'FN:Ada Okafor',
    'ORG:Harbor',
    'TITLE:Lead',
    'EMAIL;TYPE=INTERNET:ada@harbor.example',
    'TEL:+1 202 555 0142',
    'END:VCARD',
  ]);
});

test('a card too large to scan drops its last links first', () => {
  const user = { ...USER, socialLinks: createLinks(6, 80) };
  const { text, isComplete } = writeCompactVCard(buildCard({ user, settings: SETTINGS }));

  expect(isComplete).toBe(false);
  expect(text).toContain('ada@harbor.example');
  expect(text).toContain('site0.example');
  expect(text).not.toContain('site5.example');
});

test('the largest card that the rules accept still fits in a QR code', () => {
  const longText = '😀'.repeat(80);
  const card = buildCard({
    user: {
      name: longText,
      jobTitle: longText,
      company: longText,
      socialLinks: createLinks(6, 470),
    },
    settings: { emails: createEntries('😀'.repeat(254)), phones: createEntries('1'.repeat(60)) },
  });
  expect(() => QRCode.create(writeCompactVCard(card).text)).not.toThrow();
});
