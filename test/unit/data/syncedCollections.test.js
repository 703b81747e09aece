import { syncedKey } from '../../../src/data/syncedCollections';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const notes = (from, count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `n${from + index}`,
    updatedAt: from + index,
  }));

async function follow(storage) {
  const phone = await launch(storage);
  await phone.synced.follow('notes');
  return {
    held: () => phone.cached(syncedKey('notes')).value,
    askedAfter: () => phone.watchers[0].target.startAfter,
    answer(records) {
      phone.watchers[0].onData(records);
      return pass();
    },
  };
}

test('a collection arrives page by page, and a relaunch asks only for what is newer', async () => {
  const storage = memoryStorage();
  const phone = await follow(storage);
  expect(phone.held()).toBeUndefined();
  await phone.answer(notes(1, 500));
  expect(phone.askedAfter()).toEqual([new Date(500), 'n500']);
  await phone.answer([...notes(501, 20), { id: 'n7', deleted: true, updatedAt: 600 }]);

  const relaunched = await follow(storage);
  expect(relaunched.held()).toHaveLength(519);
  expect(relaunched.held().map(({ id }) => id)).not.toContain('n7');
  expect(relaunched.askedAfter()).toEqual([new Date(600), 'n7']);
});

test('an empty collection is known to be empty after a relaunch', async () => {
  const storage = memoryStorage();
  await (await follow(storage)).answer([]);
  expect((await follow(storage)).held()).toEqual([]);
});

test('the cursor never passes records that did not fit on disk', async () => {
  const storage = memoryStorage({ capacity: 500 });
  const phone = await follow(storage);
  await phone.answer(notes(1, 2));
  phone.answer(notes(1, 100));
  await phone.answer(notes(1, 100));
  expect(phone.held()).toHaveLength(100);
  expect((await follow(storage)).askedAfter()).toEqual([new Date(2), 'n2']);

  storage.capacity = Infinity;
  await phone.answer(notes(1, 101));
  expect((await follow(storage)).held()).toHaveLength(101);
});
