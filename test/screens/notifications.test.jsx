import { DAY } from '@lapel/functions/shared/dates';
import { notificationsPath } from '@lapel/functions/shared/paths/notifications';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, OverlayProvider } from '../../src/components';
import { DataProvider, useUid } from '../../src/data';
import {
  NotificationBell,
  NotificationHost,
  useAskForPush,
  useQuietLink,
} from '../../src/features/notifications';
import PushStatus from '../../src/features/notifications/components/PushStatus';
import { usePendingLink } from '../../src/store';
import { ThemeProvider } from '../../src/theme';
import { memoryStorage } from '../unit/data/phone';

const THREAD = '/messages/mei';
const REASON = 'Know when Mei replies.';

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(500);
  await pass(500);
}

function Thread() {
  const ask = useAskForPush();
  const [link] = usePendingLink();
  useQuietLink(THREAD);
  return (
    <>
      <NotificationBell />
      <PushStatus />
      <Button title={link ? `Opening ${link}` : 'Send'} onPress={() => ask(REASON)} />
      <NotificationHost />
    </>
  );
}

const SignedIn = ({ children }) => (useUid() ? children : null);

const pushThatIs = (permission) => ({
  permission: async () => permission,
  register: jest.fn(async () => 'granted'),
  onReceive: jest.fn(() => () => {}),
});

async function openThread({ push = null, isFocused = true } = {}) {
  const listeners = new Map();
  const written = [];
  const stop = () => {};
  const answering = (value) => (target, onData) => {
    listeners.set(target.path ?? target, onData);
    onData(value);
    return stop;
  };
  const backend = {
    watchUser: (onUser) => answering('ada')('user', onUser),
    watchQuery: answering([]),
    watchDocument: answering({ timezone: 'UTC' }),
    commit: async (changes) => void written.push(...changes.map(({ path }) => path)),
  };
  const device = {
    storage: memoryStorage(),
    network: { watch: () => stop },
    locale: () => ({ timezone: 'UTC' }),
  };
  render(
    <DataProvider services={{ backend, device, push }}>
      <ThemeProvider choice="light">
        <OverlayProvider>
          <NavigationContext value={{ isFocused: () => isFocused, addListener: () => stop }}>
            <SignedIn>
              <Thread />
            </SignedIn>
          </NavigationContext>
        </OverlayProvider>
      </ThemeProvider>
    </DataProvider>,
  );
  await pass();
  await pass();

  const records = [];
  async function arrive(title, fields) {
    const record = {
      id: title,
      topic: title,
      userId: 'ada',
      kind: 'message',
      link: '/home',
      body: '',
    };
    records.unshift({ ...record, title, listed: true, createdAt: Date.now(), ...fields });
    listeners.get(notificationsPath('ada'))([...records]);
    await pass();
    await pass();
  }
  return { arrive, written };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('with no push service, a banner shows for four seconds and the badge stays', async () => {
  const { arrive } = await openThread();
  expect(screen.getByText('In the app only')).toBeTruthy();
  await arrive('Hello');
  await pass(3000);
  expect(screen.getByText('Hello')).toBeTruthy();
  await pass(1000);
  expect(screen.queryByText('Hello')).toBeNull();
  expect(screen.getByLabelText('Notifications, 1 unread')).toBeTruthy();
});

test('a newer banner replaces the last, and dismissing it ends both', async () => {
  const { arrive } = await openThread();
  await arrive('First');
  await arrive('Second');
  expect(screen.queryByText('First')).toBeNull();
  await press('Dismiss');
  expect(screen.queryByText(/First|Second/)).toBeNull();
  expect(screen.getByLabelText('Notifications, 2 unread')).toBeTruthy();
});

test('no banner for what came while the app was closed, or is muted', async () => {
  const { arrive } = await openThread();
  await arrive('Earlier', { createdAt: Date.now() - DAY });
  await arrive('Muted', { silent: true });
  expect(screen.queryByText(/Earlier|Muted/)).toBeNull();
  expect(screen.getByLabelText('Notifications, 1 unread')).toBeTruthy();
});

test('the thread in view is read at once, with no banner', async () => {
  const { arrive, written } = await openThread();
  await arrive('Hello', { link: THREAD });
  expect(screen.queryByText('Hello')).toBeNull();
  expect(screen.queryByLabelText(/\d unread/)).toBeNull();
  expect(written).toEqual(['users/ada/notificationReads/Hello']);
});

test('a thread under another screen is not quiet', async () => {
  const { arrive, written } = await openThread({ isFocused: false });
  await arrive('Hello', { link: THREAD });
  expect(screen.getByText('Hello')).toBeTruthy();
  expect(written).toEqual([]);
});

test("a tapped push opens only if it is this person's", async () => {
  const push = pushThatIs('granted');
  await openThread({ push });
  const [handler] = push.onReceive.mock.lastCall;
  const receive = (tapped, userId) =>
    act(async () => handler({ tapped, payload: { id: 'p', userId, link: '/home' } }));
  await receive(true, 'mei');
  await receive(false, 'ada');
  expect(screen.queryByText(/Opening/)).toBeNull();
  await receive(true, 'ada');
  expect(screen.getByText('Opening /home')).toBeTruthy();
});

test('the system prompts only after the reason is accepted, and "Not now" holds', async () => {
  const push = pushThatIs('undetermined');
  await openThread({ push });
  await press('Send');
  await press('Not now');
  await press('Send');
  expect(screen.queryByText(REASON)).toBeNull();
  expect(push.register).not.toHaveBeenCalled();

  jest.setSystemTime(Date.now() + 14 * DAY);
  await press('Send');
  expect(screen.getByText(REASON)).toBeTruthy();
  fireEvent.press(screen.getAllByRole('button', { name: 'Turn on' }).at(-1));
  await pass(500);
  await pass(500);
  expect(push.register).toHaveBeenCalledWith('ada');
});
