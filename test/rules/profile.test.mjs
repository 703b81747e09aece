import { beforeEach, test } from 'node:test';
import { deleteField } from 'firebase/firestore';
import { accountPath, userPath } from '../../functions/shared/paths/core.js';
import { BLANK_PROFILE, profileSchema } from '../../functions/shared/profile.js';
import { LINK_KINDS } from '../../functions/shared/socialLinks.js';
import { createRules, list, merge, NOBODY, read, remove, write } from './support.mjs';

const rules = await createRules();
const path = userPath('owner');
const user = {
  ...BLANK_PROFILE,
  name: 'Ada',
  interests: ['AI'],
  directoryVisible: true,
  authSubject: 'owner',
  locale: '',
  createdAt: new Date(0),
};
const link = { kind: 'website', url: 'https://example.org' };
const times = (count, item) => Array.from({ length: count }, (_, index) => item(index));

beforeEach(() => rules.seed({ [path]: user }));

test('only its owner reads or edits a profile, even one in the directory', async () => {
  await rules.only(['owner'], read(path));
  await rules.only(['owner'], merge(path, { name: 'Ada Okafor' }));
  await rules.only(NOBODY, list({ path: 'users', where: [['directoryVisible', '==', true]] }));
});

test('only the server creates or removes a profile', async () => {
  await rules.only(NOBODY, remove(path));
  await rules.seed({ [path]: null });
  await rules.only(NOBODY, write(path, user));
});

test('an edit needs a live account', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', merge(path, { name: 'Ada Okafor' }));
});

for (const letter of ['a', '陈', '𠮷']) {
  test(`the fullest profile that the form accepts is allowed, written in ${letter}`, async () => {
    const longest = (accepts) => times(1001, (count) => letter.repeat(count)).findLast(accepts);
    const fits = (field, value) => profileSchema.shape[field].safeParse(value).success;
    const texts = ['name', 'jobTitle', 'company', 'headline', 'bio'];
    const fullest = profileSchema.parse({
      ...Object.fromEntries(texts.map((field) => [field, longest((text) => fits(field, text))])),
      photoUrl: `/i/${'a'.repeat(36)}`,
      interests: times(10, (index) => index + longest((text) => fits('interests', [index + text]))),
      socialLinks: times(6, (index) => ({ url: `https://example.org/${index}`.padEnd(500, 'a') })),
      directoryVisible: false,
    });
    await rules.allows('owner', merge(path, { ...fullest, locale: 'zh-Hant-TW' }));
  });
}

test('every kind of link is allowed', async () => {
  for (const kind of Object.keys(LINK_KINDS)) {
    await rules.allows('owner', merge(path, { socialLinks: [{ ...link, kind }] }));
  }
});

const REFUSED = {
  'a role': { role: 'staff' },
  'an address': { email: 'nora@lapel.example' },
  'another authSubject': { authSubject: 'staff' },
  'another createdAt': { createdAt: new Date(1) },
  'a blank name': { name: '  ' },
  'a long name': { name: 'a'.repeat(81) },
  'a long job title': { jobTitle: 'a'.repeat(81) },
  'a long company': { company: 'a'.repeat(81) },
  'a long headline': { headline: 'a'.repeat(121) },
  'a long bio': { bio: 'a'.repeat(1001) },
  'a missing field': { bio: deleteField() },
  'a photo on another host': { photoUrl: 'https://example.org/me.jpg' },
  'no interests': { interests: [] },
  'eleven interests': { interests: times(11, String) },
  'a long interest': { interests: ['AI', 'a'.repeat(41)] },
  "an interest that isn't text": { interests: ['AI', 7] },
  'seven links': { socialLinks: times(7, () => link) },
  'an http link in last place': {
    socialLinks: [...times(5, () => link), { ...link, url: 'http://example.org' }],
  },
  'a link of an unknown kind': { socialLinks: [{ ...link, kind: 'fax' }] },
  'a link with an extra field': { socialLinks: [{ ...link, verified: true }] },
  "a link that isn't a map": { socialLinks: [link.url] },
  "a switch that isn't a boolean": { directoryVisible: 'yes' },
};

for (const [what, fields] of Object.entries(REFUSED)) {
  test(`an edit with ${what} is denied`, () => rules.denies('owner', merge(path, fields)));
}
