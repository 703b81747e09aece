import { Refusal } from '@lapel/functions/shared/refusal';
import { DELETE_FIELD, mergeChange, setChange } from '../../../src/data/changes';
import { wipeDisk } from '../../../src/data/disk';
import { documentSource, querySource } from '../../../src/data/liveReads';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const profile = documentSource('users/ada');

async function phoneShowing(source, value) {
  const storage = memoryStorage();
  const phone = await launch(storage);
  const release = phone.live.watch(source, {});
  phone.watchers[0].onData(value);
  await pass();
  return { storage, phone, release };
}

test('an answer is there after a restart, until a read is denied', async () => {
  const { storage, phone } = await phoneShowing(profile, { name: 'Ada' });
  phone.watchers[0].onError(new Error('unavailable'));
  await pass(1000);
  expect((await launch(storage)).mirror.get(profile.key).value).toEqual({ name: 'Ada' });

  phone.watchers[0].onError(new Refusal('denied', 'No.'));
  await pass();
  expect(phone.cached(profile.key).value).toBeUndefined();
  expect((await launch(storage)).mirror.get(profile.key)).toBeUndefined();
});

test('readers share one listener, which ends a while after the last has left', async () => {
  const { phone, release } = await phoneShowing(profile, { name: 'Ada' });
  const releaseOther = phone.live.watch(profile, {});
  release();
  await pass(60_000);
  expect(phone.watchers).toHaveLength(1);
  releaseOther();
  await pass(60_000);
  expect(phone.watchers).toHaveLength(0);
});

test('a listener that never answers is reported, and recovers when it does', async () => {
  const phone = await launch(memoryStorage());
  phone.live.watch(profile, {});
  await pass(15_000);
  expect(phone.cached(profile.key).error.message).toMatch(/can't be reached/);
  phone.watchers[0].onData({ name: 'Ada' });
  expect(phone.cached(profile.key)).toMatchObject({ error: null, value: { name: 'Ada' } });
});

test('an acknowledged write reaches mirrored lists before their listeners answer', async () => {
  const source = querySource({
    path: 'posts',
    where: [['at', '>', new Date(10)]],
    orderBy: [['at', 'desc']],
    limit: 2,
  });
  const { phone } = await phoneShowing(source, [
    { id: 'b', at: 30, draft: true, marks: { read: true } },
    { id: 'a', at: 20 },
  ]);
  await phone.write([
    setChange('posts/c', { at: new Date(40) }),
    setChange('posts/old', { at: new Date(5) }),
    mergeChange('posts/b', { draft: DELETE_FIELD, marks: { saved: true } }),
  ]);
  phone.requests[0].resolve();
  await pass();
  expect(phone.cached(source.key).value).toEqual([
    { id: 'c', at: 40 },
    { id: 'b', at: 30, marks: { read: true, saved: true } },
  ]);
});

test('a long value is stored in whole-character chunks, and shrinks cleanly', async () => {
  const storage = memoryStorage();
  const phone = await launch(storage);
  const long = '🙂'.repeat(600_000);
  phone.drafts.set('post', long);
  await pass();
  expect(storage.items.size).toBe(3);
  expect([...storage.items.values()].every((chunk) => chunk.isWellFormed())).toBe(true);
  expect((await launch(storage)).drafts.get('post') === long).toBe(true);

  phone.drafts.set('post', 'short');
  await pass();
  expect(storage.items.size).toBe(1);
  expect((await launch(storage)).drafts.get('post')).toBe('short');
});

test("one person's storage is invisible to the next, and wiped by their sign-in", async () => {
  const { storage } = await phoneShowing(profile, { name: 'Ada' });
  const next = await launch(storage, { uid: 'ad' });
  next.drafts.set('note', 'Mine');
  await pass();
  expect(next.mirror.get(profile.key)).toBeUndefined();
  await wipeDisk(storage, 'ad');
  expect([...storage.items.keys()]).toEqual(['lapel/1/people/ad/drafts/note#0']);
});

test('storage in format 1 opens whole', async () => {
  const storage = memoryStorage();
  const root = 'lapel/1/people/ada/';
  const operation =
    '{"id":"o","position":1,"createdAt":5,"changes":[{"kind":"set","path":"notes/n","fields":{"at":{"$":"serverTime"}}}]}';
  await storage.multiSet([
    [`${root}mirror/users/ada#0`, '2|5,1,{"value":{"na'],
    [`${root}mirror/users/ada#1`, 'me":"Ada"}}'],
    [`${root}drafts/note#0`, '1|"Half a"'],
    [`${root}outbox/o#0`, `1|${operation}`],
    [`${root}synced/notes/0#0`, '1|[{"id":"m","updatedAt":4}]'],
    [`${root}synced/notes/cursor#0`, '1|{"id":"m","updatedAt":4}'],
  ]);
  const phone = await launch(storage);
  await phone.synced.follow('notes');
  expect(phone.mirror.get('users/ada').value).toEqual({ name: 'Ada' });
  expect(phone.drafts.get('note')).toBe('Half a');
  expect(phone.pending.in('notes')).toMatchObject([{ id: 'n', fields: { at: 5 } }]);
  expect(phone.cached('synced:notes').value).toEqual([{ id: 'm', updatedAt: 4 }]);
  expect(phone.watchers[0].target.startAfter).toEqual([new Date(4), 'm']);
});
