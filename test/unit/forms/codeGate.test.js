import { createCodeGate } from '../../../src/components/media/codeGate';

function admitted(sightings) {
  const admit = createCodeGate();
  return sightings
    .filter(([code, now, isLocked]) => admit(code, { now, isLocked }))
    .map(([code, now]) => `${code}@${now}`);
}

test('a code held in view is read once, however long', () => {
  expect(
    admitted([
      ['a', 0],
      ['a', 1500],
      ['a', 3000, true],
      ['a', 4500],
    ]),
  ).toEqual(['a@0']);
});

test('a code taken away and shown again is read again', () => {
  expect(
    admitted([
      ['a', 0],
      ['a', 2500],
    ]),
  ).toEqual(['a@0', 'a@2500']);
});

test('two codes in view are each read once', () => {
  expect(
    admitted([
      ['a', 0],
      ['b', 10],
      ['a', 20],
      ['b', 30],
    ]),
  ).toEqual(['a@0', 'b@10']);
});

test('a code first shown while locked is read when the lock lifts', () => {
  expect(
    admitted([
      ['a', 0, true],
      ['a', 500],
    ]),
  ).toEqual(['a@500']);
});
