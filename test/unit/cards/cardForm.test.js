import { DEFAULT_CARD_SETTINGS } from '@lapel/functions/shared/cards/settings';
import {
  buildFormValues,
  createCardFormSchema,
  createEntry,
  pickChangedFields,
  splitFormValues,
} from '../../../src/features/cards/services/cardForm';

const PROFILE = { name: 'Ada', socialLinks: [{ url: 'https://github.com/ada', kind: 'github' }] };
const VALUES = buildFormValues(PROFILE, DEFAULT_CARD_SETTINGS);

const parseForm = (fields, region = 'US') =>
  createCardFormSchema(region).safeParse({ ...VALUES, ...fields });

test.each([
  ['(202) 555-0142', 'US', '+1 202 555 0142'],
  ['202 555 0142 x12', 'US', '+1 202 555 0142 ext. 12'],
  ['020 7946 0000', 'GB', '+44 20 7946 0000'],
  ['+44 20 7946 0000', null, '+44 20 7946 0000'],
  ['\u202a+1 (202) 555\u20110142\u202c', 'DE', '+1 202 555 0142'],
])('the phone %j in region %s is saved as %s', (typed, region, expected) => {
  expect(parseForm({ phones: [createEntry(typed)] }, region).data.phones[0].value).toBe(expected);
});

test.each([
  [{ phones: [createEntry('555')] }, 'phones.0.value'],
  [{ phones: [createEntry('202 555 0142 or 202 555 0143')] }, 'phones.0.value'],
  [{ emails: [createEntry(), createEntry('ada@')] }, 'emails.1.value'],
  [{ website: 'javascript:alert(1)' }, 'website'],
  [{ name: ' ' }, 'name'],
])('%j fails at %s', (fields, expected) => {
  expect(parseForm(fields).error.issues[0].path.join('.')).toBe(expected);
});

test('an untouched form changes no field', () => {
  const previous = splitFormValues(VALUES);
  const next = splitFormValues(parseForm({}).data);
  expect(pickChangedFields(previous.user, next.user)).toEqual({});
  expect(pickChangedFields(previous.settings, next.settings)).toEqual({});
});

test('a switched-off link stays in the profile', () => {
  const links = [{ value: 'https://github.com/ada', isShown: false }];
  const { user, settings } = splitFormValues({ ...VALUES, links });
  expect(user.socialLinks).toEqual(PROFILE.socialLinks);
  expect(settings.hiddenLinks).toEqual(['https://github.com/ada']);
});

test('a repeated value is saved once, hidden if either row is switched off', () => {
  const hiddenEntry = { value: 'ada@harbor.example', isShown: false };
  const emails = [createEntry('ada@harbor.example'), createEntry(), hiddenEntry];
  expect(splitFormValues({ ...VALUES, emails }).settings.emails).toEqual([hiddenEntry]);
});
