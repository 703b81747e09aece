import { buildExchangeUrl } from '@lapel/functions/shared/cards/links';
import fc from 'fast-check';
import {
  parseScannedCode,
  REJECTION_MESSAGES,
} from '../../../src/features/cards/services/scannedCode';

const publicUrl = 'https://lapel.example';
const token = 'A'.repeat(22);
const OWN_CARD = {
  uid: 'mei',
  token: 'M'.repeat(22),
  vCard: 'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Mei\r\nEND:VCARD\r\n',
};

const parseCode = (text) => parseScannedCode(text, { publicUrl, ownCard: OWN_CARD });
const buildUrl = (name) => buildExchangeUrl({ publicUrl, token, ownerId: 'ada', name });

test.each([
  "Zoë Müller-O'Neil",
  '李雷',
  'A&B #1 + 100%',
  'Sam Rivera Jr.',
  '<script>',
  'Two\nLines',
])('the exchange URL carries the name %j', (name) => {
  expect(parseCode(buildUrl(name))).toEqual({ type: 'lapelCard', token, ownerId: 'ada', name });
});

test('a long name is shortened between characters to keep the exchange URL small', () => {
  const url = buildUrl('😀'.repeat(80));
  expect(url.length).toBeLessThan(220);
  expect(parseCode(url).name).toMatch(/^(😀)+$/u);
});

test.each([
  `${publicUrl}/c/${token}`,
  `${publicUrl}/c/${token}/?utm_source=mail`,
  `${publicUrl}/w/${token}#reply`,
  `${publicUrl}/c/${token}#u=a/b&n=Ada`,
  `lapel://c/${token}`,
  `Here is my card (${publicUrl}/c/${token}).`,
])('%s is a card link with no owner details', (text) => {
  expect(parseCode(text)).toEqual({ type: 'lapelCard', token });
});

test.each([
  ['ownCard', `${publicUrl}/c/${OWN_CARD.token}`],
  ['ownCard', `${publicUrl}/c/${token}#u=mei&n=Mei`],
  ['ownCard', OWN_CARD.vCard],
  ['ticket', `evt:forum:${'x'.repeat(32)}`],
  ['membership', `mem:northshore:${'x'.repeat(32)}`],
  ['incompleteLink', `${publicUrl}/c/AAAA`],
  ['appLink', `${publicUrl}/j/PARK47`],
  ['webLink', `https://lapel.example.other.example/c/${token}`],
  ['emptyCard', 'BEGIN:VCARD\nVERSION:3.0\nEND:VCARD'],
  ['emptyCard', 'MECARD:;;'],
  ['unrelated', 'WIFI:S:Hall;T:WPA;P:secret;;'],
  ['unrelated', 'javascript:alert(1)'],
])('the type is %s for %j', (expected, text) => {
  expect(parseCode(text).type).toBe(expected);
});

test('a MECARD becomes contact details and notes', () => {
  expect(parseCode('MECARD:N:Ricci,Paolo;TEL:5550129;NOTE:Stand 4;;')).toMatchObject({
    type: 'contact',
    details: { name: 'Paolo Ricci', phones: ['5550129'] },
    notes: ['Stand 4'],
  });
});

test('a vCard cannot set tags', () => {
  const { details } = parseCode('BEGIN:VCARD\nVERSION:3.0\nFN:Paolo\nCATEGORIES:vip\nEND:VCARD');
  expect(details).not.toHaveProperty('tags');
});

test('any text has a known type', () => {
  const knownTypes = ['lapelCard', 'contact', ...Object.keys(REJECTION_MESSAGES)];
  const anyPrefix = fc.constantFrom('', 'MECARD:', 'BEGIN:VCARD\n', `${publicUrl}/c/${token}#n=%`);
  const property = fc.property(anyPrefix, fc.string({ unit: 'binary' }), (prefix, suffix) => {
    expect(knownTypes).toContain(parseCode(prefix + suffix).type);
  });
  fc.assert(property);
});
