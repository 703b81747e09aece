import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { IN_STANDING, ORG, createRules, membershipOf, read, write } from './support.mjs';

const VALIDATORS = {
  'isText(value, 3)': {
    good: ['', 'abc', '陈伟伟', '🚲\n🚲'],
    bad: ['abcd', '🚲🚲🚲🚲', 3, null, ['a']],
  },
  'isFilledText(value, 3)': { good: ['a'], bad: ['', '  ', 'abcd'] },
  'isList(value, 2)': { good: [[], [1, 'a']], bad: [[1, 2, 3], 'ab', { a: 1 }] },
  'isTextList(value, 2, 3)': {
    good: [[], ['AI'], ['abc', '陈伟'], ['🚲🚲🚲']],
    bad: [['a', 'b', 'c'], ['abcd'], [''], ['a', ''], ['a\nb'], [1], [null], [{ a: 1 }], 'a'],
  },
  'isId(value)': { good: ['a-1'], bad: ['', 'a_b', 'a/b', 'a'.repeat(129)] },
  'isDate(value)': {
    good: ['2027-12-31'],
    bad: ['2027-13-01', '2027-1-1', '2027-01-01T00', new Date(0)],
  },
  'isHttpsUrl(value)': {
    good: ['https://lapel.example/a'],
    bad: ['http://lapel.example', 'https://', 'x https://a.example'],
  },
  'isImagePath(value)': {
    good: [`/i/${'a'.repeat(20)}`],
    bad: ['/i/short', `https://a.example/i/${'a'.repeat(20)}`],
  },
};

const probes = Object.keys(VALIDATORS).map(
  (check, index) =>
    `match /probes/p${index} { allow write: if ${check.replace('value', 'incoming().value')}; }`,
);

const rules = await createRules({
  source: `rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents {
        ${await readFile(new URL('../../rules/_access.rules', import.meta.url), 'utf8')}
        match /probes/standing { allow read: if inStanding('${ORG}'); }
        ${probes.join('\n')}
      }
    }`,
});

test('active members and those in grace are in standing', () =>
  rules.only(IN_STANDING, read('probes/standing')));

test('standing ends on time even if the stored status is behind', async () => {
  await rules.seed(membershipOf('expired', { status: 'active' }));
  await rules.denies('expired', read('probes/standing'));
});

Object.entries(VALIDATORS).forEach(([check, { good, bad }], index) => {
  test(check, async () => {
    for (const value of good) await rules.allows('owner', write(`probes/p${index}`, { value }));
    for (const value of bad) await rules.denies('owner', write(`probes/p${index}`, { value }));
  });
});
