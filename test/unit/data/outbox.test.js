import { Refusal } from '@lapel/functions/shared/refusal';
import { createChange, mergeChange, setChange } from '../../../src/data/changes';
import { unreachable } from '../../../src/data/errors';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const note = (id) => [setChange(`notes/${id}`, { text: id })];
const denied = new Refusal('denied', 'Not allowed.');
const sentPaths = ({ requests }) => requests.map(({ given }) => given[0][0].path);

test('unanswered writes survive a restart and go one at a time, in order', async () => {
  const storage = memoryStorage();
  const first = await launch(storage);
  const ids = [...'abcdefghijkl'];
  await Promise.all(ids.map((id) => first.write(note(id))));
  await pass(120_000);
  first.run();
  expect(sentPaths(first)).toEqual(['notes/a']);
  await first.close();

  const second = await launch(storage);
  for (const index of ids.keys()) {
    second.requests[index].resolve();
    await pass();
  }
  expect(sentPaths(second)).toEqual(ids.map((id) => `notes/${id}`));
  expect((await launch(storage)).outbox.list()).toEqual([]);
});

test('a refused write keeps its text, lets the next one by, and can be tried again', async () => {
  const storage = memoryStorage();
  const phone = await launch(storage);
  const { id, settled } = await phone.write(note('a'), { text: 'Call Mei' });
  await phone.write(note('b'));
  phone.requests[0].reject(denied);
  expect(await settled).toEqual({ refusal: denied });
  await pass();
  phone.requests[1].resolve();
  await pass();
  expect(phone.pending.in('notes')).toEqual([]);

  const restarted = await launch(storage);
  expect(restarted.outbox.list()).toMatchObject([
    { text: 'Call Mei', refusal: { reason: 'denied' } },
  ]);
  expect(restarted.requests).toEqual([]);
  await restarted.outbox.retry(id);
  expect(sentPaths(restarted)).toEqual(['notes/a']);
});

test('an outage is retried ever more slowly, and at once on reconnecting', async () => {
  const phone = await launch(memoryStorage());
  await phone.enqueue('exchangeCards', { token: 'x' });
  for (const delay of [1000, 2000, 4000]) {
    const attempts = phone.requests.length;
    phone.requests.at(-1).reject(unreachable());
    await pass(delay - 1);
    expect(phone.requests).toHaveLength(attempts);
    await pass(1);
    expect(phone.requests).toHaveLength(attempts + 1);
  }
  phone.requests.at(-1).reject(unreachable());
  await pass();
  phone.run();
  await pass();
  expect(phone.requests).toHaveLength(5);
});

test.each([
  [{ id: 'm' }, 0],
  [null, 1],
])('a denied create that finds %j leaves %i refused', async (found, refusedCount) => {
  const phone = await launch(memoryStorage());
  await phone.write([createChange('messages/m', { text: 'Hello' })]);
  phone.requests[0].reject(denied);
  await pass();
  phone.requests[1].resolve(found);
  await pass();
  expect(phone.outbox.list()).toHaveLength(refusedCount);
});

test('with storage full, caches give way to a write but kept entries do not', async () => {
  const phone = await launch(memoryStorage({ capacity: 1000 }));
  await phone.mirror.put('ticket', 'x'.repeat(300), { keep: true });
  await phone.mirror.put('feed', 'x'.repeat(600));
  await phone.write(note('a'));
  expect(phone.mirror.get('feed')).toBeUndefined();
  expect(phone.mirror.get('ticket')).toHaveLength(300);

  const tooLong = phone.write(note('b'), { text: 'x'.repeat(1000) });
  await expect(tooLong).rejects.toMatchObject({ reason: 'storageFull' });
  expect(phone.pending.in('notes').map(({ id }) => id)).toEqual(['a']);
});

test('what a command created stays shown until its listener can have caught up', async () => {
  const phone = await launch(memoryStorage());
  const preview = [createChange('connections/mei', { name: 'Mei' })];
  await phone.enqueue('exchangeCards', {}, { preview });
  await pass();
  expect(phone.pending.in('connections')[0].fields).toEqual({ name: 'Mei', isPending: true });
  phone.requests[0].resolve({});
  await pass();
  expect(phone.pending.in('connections')[0].fields).toEqual({ name: 'Mei' });
  await pass(10_000);
  expect(phone.pending.in('connections')).toEqual([]);
});

test('`retainPreview` keeps a merge shown until its listener can have caught up', async () => {
  const phone = await launch(memoryStorage());
  const preview = [mergeChange('seats/ada', { checkedInAt: 1 })];
  await phone.enqueue('checkInSeat', {}, { preview, retainPreview: true });
  await pass();
  phone.requests[0].resolve({});
  await pass();
  expect(phone.pending.in('seats')[0].fields).toEqual({ checkedInAt: 1 });
  await pass(10_000);
  expect(phone.pending.in('seats')).toEqual([]);
});

test('a queued photo waits as a file through a restart, and goes once uploaded', async () => {
  const [storage, keptFiles] = [memoryStorage(), new Map()];
  const photo = { full: 'FULL', thumbnail: 'THUMB' };
  const path = await (await launch(storage, { keptFiles })).uploadImage({ photo, use: 'chat' });
  expect([...storage.items.values()].join()).not.toContain('FULL');

  const phone = await launch(storage, { keptFiles });
  await pass();
  expect(phone.images.localUri(path)).toMatch(/^file:/);
  expect(phone.requests[0].given).toEqual([
    'uploadImage',
    { id: path.slice(3), use: 'chat', ...photo },
  ]);
  phone.requests[0].resolve({ path });
  await pass();
  expect(phone.images.localUri(path)).toBeUndefined();
  expect(keptFiles.size).toBe(0);
});

test('a denied write is refused with its deniedMessage', async () => {
  const phone = await launch(memoryStorage());
  const { settled } = await phone.write(note('a'), { deniedMessage: 'This room is closed.' });
  phone.requests[0].reject(denied);
  expect((await settled).refusal).toMatchObject({
    reason: 'denied',
    message: 'This room is closed.',
  });
});

test.each([
  ['a quiet write', (phone) => phone.write(note('a'), { quiet: true }), 0],
  ['a quiet command', (phone) => phone.enqueue('checkInSeat', {}, { quiet: true }), 1],
  [
    'discardOnRefusal',
    (phone) => phone.enqueue('openDirectChat', {}, { discardOnRefusal: true }),
    0,
  ],
])(
  'a refusal keeps only what a screen can show: %s',
  async (_name, addOperation, expectedCount) => {
    const phone = await launch(memoryStorage());
    await addOperation(phone);
    phone.requests[0].reject(denied);
    await pass();
    expect(phone.outbox.list()).toHaveLength(expectedCount);
  },
);

test('a refused read marker in storage is removed at launch', async () => {
  const storage = memoryStorage();
  const marker = { id: 'a', position: 1, changes: note('a'), quiet: true, refusal: {} };
  storage.items.set('lapel/1/people/ada/outbox/a#0', `1|${JSON.stringify(marker)}`);
  await launch(storage);
  await pass();
  expect(storage.items.size).toBe(0);
});
