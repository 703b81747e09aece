import { redactIdentity } from '@lapel/functions/shared/messages/anonymize';

test.each([
  ['Ada Okafor', 'I am ada okafor', 'I am [removed]'],
  ['Ada Okafor', 'Thanks, Ada', 'Thanks, [removed]'],
  ['Ada Okafor', 'Adapt the Canada plan', 'Adapt the Canada plan'],
  ['Will Hart', 'I will come', 'I will come'],
  ['Álvaro Núñez', 'Soy Álvaro.', 'Soy [removed].'],
  ['陈伟', '我是陈伟。', '我是[removed]。'],
  ['A. (Jo) *Lee*', 'From A. (Jo) *Lee*', 'From [removed]'],
  ['Ada Okafor', 'Write to a.o+chat@harbor.example.', 'Write to [removed].'],
  ['Ada Okafor', 'Call (415) 555-0134 or +44 20 7946 0958', 'Call [removed] or [removed]'],
  ['Ada Okafor', 'Room 204 on 2027-03-18 10:30', 'Room 204 on 2027-03-18 10:30'],
])('redactIdentity for %s turns "%s" into "%s"', (name, text, expectedText) => {
  expect(redactIdentity(text, name)).toBe(expectedText);
});
