import { setChange } from '../../../src/data/changes';
import { createSession } from '../../../src/data/createSession';
import { memoryStorage, pass } from './phone';

jest.useFakeTimers();
jest.mock('react-native', () => ({
  AppState: { addEventListener: () => ({ remove: jest.fn() }) },
}));

const hang = () => new Promise(jest.fn());

async function launch(storage, { signOut = async () => undefined } = {}) {
  const backend = { watchUser: jest.fn(), commit: jest.fn(hang), signOut };
  const device = { storage, files: { clear: jest.fn() }, network: { watch: jest.fn() } };
  const session = createSession({ backend, device });
  session.start();
  await pass();
  return {
    ...session,
    commit: backend.commit,
    data: () => session.getState().data,
    authSays(uid) {
      backend.watchUser.mock.calls[0][0](uid);
      return pass();
    },
  };
}

async function adaWithUnsentNote(options) {
  const storage = memoryStorage();
  const phone = await launch(storage, options);
  await phone.authSays('ada');
  await phone.data().write([setChange('notes/n', { text: 'Call Mei' })]);
  return { storage, phone };
}

const stored = (storage) => [...storage.items].join();

test('a relaunch shows the saved person before Auth answers, and sends only after', async () => {
  const phone = await launch((await adaWithUnsentNote()).storage);
  expect(phone.data().uid).toBe('ada');
  expect(phone.commit).not.toHaveBeenCalled();
  await phone.authSays('ada');
  expect(phone.commit).toHaveBeenCalledTimes(1);
});

test('a sign-in that lapses keeps unsent changes for that person alone', async () => {
  const { storage, phone } = await adaWithUnsentNote();
  await phone.authSays(null);
  expect(phone.data()).toBeNull();
  await phone.authSays('ada');
  expect(phone.data().parts.outbox.list()).toHaveLength(1);

  await phone.authSays(null);
  await phone.authSays('nora');
  expect(stored(storage)).not.toMatch(/ada|Call Mei/);
});

test('a sign-out holds through a restart even if Auth never finished it', async () => {
  const { storage, phone } = await adaWithUnsentNote({ signOut: hang });
  await phone.signOut();
  expect(stored(storage)).not.toMatch(/ada|Call Mei/);

  const restarted = await launch(storage, { signOut: hang });
  await restarted.authSays('ada');
  expect(restarted.data()).toBeNull();
});
