import { Refusal } from '@lapel/functions/shared/refusal';
import { setChange } from '../../../src/data/changes';
import { syncedKey } from '../../../src/data/syncedCollections';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const buildNoteChanges = (id) => [setChange(`notes/${id}`, { text: id })];

/** Removes the last character of each stored value whose key contains `keyPart`. */
function truncateStoredValues({ items }, keyPart) {
  for (const [key, text] of items) {
    if (key.includes(keyPart)) items.set(key, text.slice(0, -1));
  }
}

describe('an unacknowledged write', () => {
  test('reconnects Firestore at doubling intervals', async () => {
    const phone = await launch(memoryStorage());
    await phone.write(buildNoteChanges('a'));
    await pass(30_000 + 60_000 + 120_000 - 1);
    expect(phone.reconnect).toHaveBeenCalledTimes(2);
    await pass(1);
    expect(phone.reconnect).toHaveBeenCalledTimes(3);
  });

  test('stops reconnecting once it is acknowledged', async () => {
    const phone = await launch(memoryStorage());
    await phone.write(buildNoteChanges('a'));
    phone.requests[0].resolve();
    await pass(600_000);
    expect(phone.reconnect).not.toHaveBeenCalled();
  });

  test('stops reconnecting once its user has signed out', async () => {
    const phone = await launch(memoryStorage());
    await phone.write(buildNoteChanges('a'));
    await phone.close();
    await pass(600_000);
    expect(phone.reconnect).not.toHaveBeenCalled();
  });
});

describe('with full storage', () => {
  test('a draft is saved once there is room', async () => {
    const storage = memoryStorage({ capacity: 0 });
    (await launch(storage)).drafts.set('note', 'Call Mei');
    await pass();
    storage.capacity = Infinity;
    await pass(2000);
    expect((await launch(storage)).drafts.get('note')).toBe('Call Mei');
  });

  test('a draft that does not fit does not block the removal of another', async () => {
    const storage = memoryStorage({ capacity: 20 });
    const { drafts } = await launch(storage);
    drafts.set('sent', 'Hello');
    drafts.set('long', 'x'.repeat(100));
    drafts.set('sent', undefined);
    await pass();
    expect((await launch(storage)).drafts.get('sent')).toBeUndefined();
  });

  test('a kept entry is saved at the next foreground once there is room', async () => {
    const storage = memoryStorage({ capacity: 0 });
    const phone = await launch(storage);
    await phone.mirror.put('ticket', 'token', { keep: true });
    storage.capacity = Infinity;
    phone.run();
    await pass();
    expect((await launch(storage)).mirror.get('ticket')).toBe('token');
  });

  test('a write that was reported as failed is not sent after a restart', async () => {
    const storage = memoryStorage();
    storage.multiSet = async (pairs) => {
      pairs.forEach(([key, text]) => storage.items.set(key, text));
      throw new Error('Failed to write manifest file.');
    };
    const phone = await launch(storage);
    await expect(phone.write(buildNoteChanges('a'))).rejects.toThrow('storage is full');
    expect((await launch(storage)).requests).toEqual([]);
  });
});

describe('a partly written value', () => {
  test('in the outbox does not block the other operations', async () => {
    const storage = memoryStorage();
    const phone = await launch(storage);
    const truncated = await phone.write(buildNoteChanges('a'));
    const intact = await phone.write(buildNoteChanges('b'));
    truncateStoredValues(storage, truncated.id);
    expect((await launch(storage)).outbox.list()).toMatchObject([{ id: intact.id }]);
  });

  test('in the mirror counts as missing', async () => {
    const storage = memoryStorage();
    await (await launch(storage)).mirror.put('feed', { value: [] });
    truncateStoredValues(storage, 'feed');
    expect((await launch(storage)).mirror.get('feed')).toBeUndefined();
  });

  test('in a synced collection is read again from the start', async () => {
    const storage = memoryStorage();
    const records = [{ id: 'a', updatedAt: 1 }];
    const first = await launch(storage);
    await first.synced.follow('notes');
    const initialQuery = first.watchers[0].target;
    first.watchers[0].onData(records);
    await pass();
    truncateStoredValues(storage, 'notes/0');

    const second = await launch(storage);
    await second.synced.follow('notes');
    expect(second.watchers[0].target).toEqual(initialQuery);
    second.watchers[0].onData(records);
    expect(second.cached(syncedKey('notes')).value).toEqual(records);
  });
});

test('retrying an operation that has been discarded sends nothing', async () => {
  const phone = await launch(memoryStorage());
  const { id, settled } = await phone.write(buildNoteChanges('a'));
  phone.requests[0].reject(new Refusal('denied', 'Not allowed.'));
  await settled;
  await phone.outbox.discard(id);
  await phone.outbox.retry(id);
  expect(phone.outbox.list()).toEqual([]);
});
