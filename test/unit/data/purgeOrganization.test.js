import { buildFirstMembershipsQuery } from '@lapel/functions/shared/queries/home';
import { documentSource, querySource } from '../../../src/data/liveReads';
import { syncedKey } from '../../../src/data/syncedCollections';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const SEATS_PATH = 'organizations/harbor/events/forum/seats';
const ROSTER_SOURCE = querySource(buildFirstMembershipsQuery({ orgId: 'harbor' }));
const RECORD = { id: 'mei', name: 'Mei Tanaka', updatedAt: 1 };

async function launchWithStaffData() {
  const storage = memoryStorage();
  const phone = await launch(storage);
  await phone.synced.follow(SEATS_PATH);
  phone.live.watch(ROSTER_SOURCE, { keep: true });
  phone.watchers.forEach((watcher) => watcher.onData([RECORD]));
  await pass();
  return { storage, phone };
}

test('the guest list and the roster are removed from storage', async () => {
  const { storage, phone } = await launchWithStaffData();
  await phone.purgeOrganization('harbor');
  expect(storage.items.size).toBe(0);
});

test('data that an earlier launch stored is removed', async () => {
  const { storage } = await launchWithStaffData();
  await (await launch(storage)).purgeOrganization('harbor');
  expect(storage.items.size).toBe(0);
});

test('the guest list is removed from memory', async () => {
  const { phone } = await launchWithStaffData();
  await phone.purgeOrganization('harbor');
  expect(phone.cached(syncedKey(SEATS_PATH)).value).toBeUndefined();
});

test('an organization with a longer id is kept', async () => {
  const { storage, phone } = await launchWithStaffData();
  const expectedItems = new Map(storage.items);
  await phone.purgeOrganization('harb');
  expect(storage.items).toEqual(expectedItems);
});

test('a save in progress leaves no cursor', async () => {
  const { storage, phone } = await launchWithStaffData();
  phone.watchers[0].onData([{ ...RECORD, updatedAt: 2 }]);
  await phone.purgeOrganization('harbor');
  await pass();
  expect(storage.items.size).toBe(0);
});

test('a guest list that is followed again is read from its start', async () => {
  const { phone } = await launchWithStaffData();
  const expectedQuery = phone.watchers[0].target;
  await phone.purgeOrganization('harbor');
  await phone.synced.follow(SEATS_PATH);
  expect(phone.watchers.at(-1).target).toEqual(expectedQuery);
});

test('an open listener is reopened, so that a readable document is mirrored again', async () => {
  const phone = await launch(memoryStorage());
  phone.live.watch(documentSource('organizations/harbor'), { keep: true });
  const [firstWatcher] = phone.watchers;
  firstWatcher.onData({ name: 'Harbor Guild' });
  await phone.purgeOrganization('harbor');
  expect(phone.watchers).toHaveLength(1);
  expect(phone.watchers[0]).not.toBe(firstWatcher);
});

test('an unsent check-in is kept', async () => {
  const { storage, phone } = await launchWithStaffData();
  await phone.enqueue('checkInSeat', { orgId: 'harbor' });
  await phone.purgeOrganization('harbor');
  expect((await launch(storage)).outbox.list()).toMatchObject([{ command: 'checkInSeat' }]);
});
