import { initialsOf } from '@lapel/functions/shared/initials';

test.each([
  ['Ada Okafor', 'AO'],
  ['  álvaro  de la Núñez ', 'ÁN'],
  ['A\u0301lvaro', 'A\u0301'],
  ['田中 芽衣', '田芽'],
  ['𠮷田', '𠮷'],
  ['🎉 Party (planning)', 'PP'],
  ['🎉', ''],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
