import {
  BLANK_PROFILE,
  profileSchema,
  publicProfile,
  roleLine,
} from '@lapel/functions/shared/profile';
import { changedFields } from '../../../src/features/profile/services/profileEdits';

const ada = { ...BLANK_PROFILE, name: 'Ada Okafor', interests: ['Transport'] };
const parse = (fields) => profileSchema.safeParse({ ...ada, ...fields });
const numbered = (count) => Array.from({ length: count }, (_, index) => `Topic ${index}`);

describe('profileSchema', () => {
  it('counts "AI" and "ai" as one interest', () => {
    expect(parse({ interests: ['AI', ' ai ', 'Housing'] }).data.interests).toEqual([
      'AI',
      'Housing',
    ]);
  });

  it('takes a name of 80 characters and ten interests', () => {
    expect(parse({ name: 'a'.repeat(80), interests: numbered(10) }).success).toBe(true);
  });

  it.each([
    [{ name: '   ' }, 'Enter a name.'],
    [{ name: 'a'.repeat(81) }, 'Use at most 80 characters.'],
    [{ interests: [] }, 'Add at least one interest.'],
    [{ interests: numbered(11) }, 'Choose at most 10.'],
  ])('refuses %j', (fields, message) => {
    expect(parse(fields).error.issues).toMatchObject([{ path: Object.keys(fields), message }]);
  });
});

it('keeps account and privacy fields out of the public profile', () => {
  const { directoryVisible, ...shown } = ada;
  expect(publicProfile({ ...ada, id: 'ada', authSubject: 'ada', locale: 'en' })).toEqual(shown);
});

it.each([
  ['Transport Lead', 'Harbor Studio', 'Transport Lead · Harbor Studio'],
  ['', 'Harbor Studio', 'Harbor Studio'],
  [undefined, undefined, ''],
])('joins %j and %j into a role line', (jobTitle, company, line) => {
  expect(roleLine({ jobTitle, company })).toBe(line);
});

describe('changedFields', () => {
  const saved = { ...ada, socialLinks: [{ url: 'https://x.com/ada', kind: 'x' }] };

  it("ignores the order of a link's keys", () => {
    const socialLinks = [{ kind: 'x', url: 'https://x.com/ada' }];
    expect(changedFields(saved, { ...ada, socialLinks })).toEqual({});
  });

  it('gives only what differs', () => {
    const edits = {
      bio: 'Cycles everywhere.',
      interests: ['AI'],
      socialLinks: [{ kind: 'x', url: 'https://x.com/okafor' }],
    };
    expect(changedFields(saved, { ...saved, ...edits })).toEqual(edits);
  });
});
