import { INVITE_ALPHABET, inviteCode } from '@lapel/functions/shared/organization';
import fc from 'fast-check';

test.each([
  'park47',
  ' PAR K47\n',
  'PAR-K47',
  'ＰＡＲＫ４７',
  'https://lapel.example/j/PARK47?from=mail',
  'Join Planners on Lapel with the code PARK47, or open https://lapel.example/j/PARK47',
])('%j is the code PARK47', (typed) => {
  expect(inviteCode.parse(typed)).toBe('PARK47');
});

test.each(['', 'PARK4', 'PARK477', 'PA/K47', '../../'])('%j is not a code', (typed) => {
  expect(inviteCode.safeParse(typed).error.issues[0].message).toBe(
    'An invite code has 6 letters and numbers.',
  );
});

test('any code survives lower case and spaces', () => {
  const characters = fc.array(fc.constantFrom(...INVITE_ALPHABET), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(characters, (code) => {
      expect(inviteCode.parse(code.join(' ').toLowerCase())).toBe(code.join(''));
    }),
  );
});

test('codes are made without look-alikes', () => {
  expect(INVITE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});
