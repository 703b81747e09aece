import { createChange, mergeChange, setChange } from '../../../src/data/changes';
import { ServerError, unreachable } from '../../../src/data/errors';
import { launch, memoryStorage, pass } from './phone';

jest.useFakeTimers();

const PHOTO = { full: 'FULL', thumbnail: 'THUMBNAIL' };
const NOTE_CHANGES = [setChange('notes/a', { text: 'Call Mei' })];
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];

/** Each request's command name, or the path of its first change. */
const listRequests = ({ requests }) =>
  requests.map(({ kind, given }) => (kind === 'call' ? given[0] : given[0][0].path));

async function rejectLastRequest(phone, error = new ServerError()) {
  await pass();
  phone.requests.at(-1).reject(error);
  await pass();
}

async function resolveLastRequest(phone) {
  phone.requests.at(-1).resolve();
  await pass();
}

/** Queues one command and rejects its first five attempts with `error`. */
async function launchWithFailingCommand({ storage = memoryStorage(), error } = {}) {
  const phone = await launch(storage);
  const { id } = await phone.enqueue('exchangeCards', {});
  await rejectLastRequest(phone, error);
  for (const delayMs of RETRY_DELAYS_MS) {
    await pass(delayMs);
    await rejectLastRequest(phone, error);
  }
  return { phone, id };
}

describe('after a server error', () => {
  test('an unrelated write and command are sent', async () => {
    const phone = await launch(memoryStorage());
    await phone.enqueue('exchangeCards', {});
    await phone.write(NOTE_CHANGES);
    await phone.enqueue('checkInSeat', {});
    await rejectLastRequest(phone);
    await resolveLastRequest(phone);
    expect(listRequests(phone)).toEqual(['exchangeCards', 'notes/a', 'checkInSeat']);
  });

  test.each([
    ['the same orderKey', { orderKey: 'scan-1' }],
    ['a preview of the same document', { preview: [mergeChange('seats/a', { scanId: null })] }],
  ])('a command with %s waits until the first succeeds', async (_description, options) => {
    const phone = await launch(memoryStorage());
    await phone.enqueue('checkInSeat', {}, options);
    await phone.enqueue('undoCheckIn', {}, options);
    await rejectLastRequest(phone);
    await pass(RETRY_DELAYS_MS[0]);
    await resolveLastRequest(phone);
    expect(listRequests(phone)).toEqual(['checkInSeat', 'checkInSeat', 'undoCheckIn']);
  });

  test('a message waits for the command that creates its chat', async () => {
    const phone = await launch(memoryStorage());
    const chatPath = 'conversations/direct_ada_mei';
    await phone.enqueue('openDirectChat', {}, { preview: [createChange(chatPath, {})] });
    await phone.write([createChange(`${chatPath}/messages/message-1`, { text: 'Hello' })]);
    await rejectLastRequest(phone);
    expect(listRequests(phone)).toEqual(['openDirectChat']);
  });

  test('a photo message and its edit wait for the upload, and a note does not', async () => {
    const phone = await launch(memoryStorage());
    const imageUrl = await phone.uploadImage({ photo: PHOTO, use: 'chat' });
    await phone.write([createChange('messages/message-1', { imageUrl })]);
    await phone.write([mergeChange('messages/message-1', { text: 'The venue' })]);
    await phone.write(NOTE_CHANGES);
    await rejectLastRequest(phone);
    expect(listRequests(phone)).toEqual(['uploadImage', 'notes/a']);
  });
});

describe('after five server errors, a command', () => {
  test('is stalled, also after a restart', async () => {
    const storage = memoryStorage();
    const { phone } = await launchWithFailingCommand({ storage });
    await phone.close();
    expect((await launch(storage)).outbox.list()).toMatchObject([{ isStalled: true }]);
  });

  test('is delivered once the server recovers', async () => {
    const { phone } = await launchWithFailingCommand();
    await pass(16_000);
    await resolveLastRequest(phone);
    expect(phone.outbox.list()).toEqual([]);
  });

  test('is sent at once by retry', async () => {
    const { phone, id } = await launchWithFailingCommand();
    await phone.outbox.retry(id);
    await pass();
    expect(phone.requests).toHaveLength(6);
  });

  test('stays discarded when an attempt in flight fails', async () => {
    const storage = memoryStorage();
    const { phone, id } = await launchWithFailingCommand({ storage });
    await phone.outbox.retry(id);
    await phone.outbox.discard(id);
    await rejectLastRequest(phone);
    expect((await launch(storage)).outbox.list()).toEqual([]);
  });
});

test('an outage does not stall a command', async () => {
  const { phone } = await launchWithFailingCommand({ error: unreachable() });
  expect(phone.outbox.list()[0].isStalled).toBeUndefined();
});
