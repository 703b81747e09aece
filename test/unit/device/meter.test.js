import { withMeter } from '../../../dev/meter';

const notes = { path: 'users/ada/notes' };
const [a, b, c] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function listen() {
  const watchQuery = jest.fn(() => jest.fn());
  const { backend, meter } = withMeter({ watchQuery });
  const stop = backend.watchQuery(notes, jest.fn(), jest.fn());
  const [, deliver, fail] = watchQuery.mock.lastCall;
  return { meter, stop, deliver, fail };
}

test.each([
  ['an empty result', [[]], 1],
  [
    'the same result twice',
    [
      [a, b],
      [a, b],
    ],
    2,
  ],
  [
    'a change',
    [
      [a, b],
      [a, { ...b, text: 'new' }],
    ],
    3,
  ],
  [
    'a newcomer that pushes one out',
    [
      [a, b],
      [c, a],
    ],
    3,
  ],
  ['one that stops matching', [[a, b], [a]], 3],
])('a listener is billed for %s', (_, results, reads) => {
  const { meter, deliver } = listen();
  results.forEach((records) => deliver(records));
  expect(meter.reads).toEqual({ notes: reads });
});

test('a listener that fails and is then stopped closes once', () => {
  const { meter, stop, fail } = listen();
  expect(meter.listeners).toBe(1);
  fail(new Error('dropped'));
  stop();
  expect(meter.listeners).toBe(0);
});

test('a missing document costs one read, and a count one for each thousand', async () => {
  const { backend, meter } = withMeter({ getDocument: async () => null, count: async () => 2001 });
  await backend.getDocument('users/ada');
  await backend.count(notes);
  expect(meter.reads).toEqual({ users: 1, notes: 3 });
  expect(meter.totalReads()).toBe(4);
});
