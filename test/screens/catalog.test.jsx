import { format } from 'node:util';
import { appUrl } from '@lapel/functions/shared/links';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native/pure';
import { createApp } from '../../App';
import { createDevice } from '../../src/device';
import { routes } from '../../src/navigation/routes';
import { areas, entries } from './support/plan';
import { createSampleBackend } from './support/sampleBackend';

// Answers arrive in their own time, as on a phone, so React mustn't expect act() around them.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const WAIT_OPTIONS = { timeout: 30_000, interval: 50 };
const settings = { publicUrl: 'https://lapel.example' };

/** Renders the app as the user `as`, opened on `link`. Returns the backend's request counters. */
function launchApp({ as = null, link }) {
  const { backend, traffic } = createSampleBackend(as);
  const phone = createDevice();
  const getInitialUrl = async () => (link && link !== '/' ? appUrl(link) : null);
  const device = { ...phone, links: { ...phone.links, initial: getInitialUrl } };
  const App = createApp({ settings, backend, device, push: null, paymentSheet: null });
  render(<App />);
  return traffic;
}

function getFocusedRouteNames() {
  const isFocused = ({ props }) => props.route && props.navigation?.isFocused();
  return [...new Set(screen.UNSAFE_root.findAll(isFocused).map(({ props }) => props.route.name))];
}

function getNodeText(node) {
  return typeof node === 'string' ? node : node.children.map(getNodeText).join('');
}

/** Ignores case and whitespace, as Playwright's `getByText` does for the same entries. */
const normalizeText = (text) => text.replace(/\s+/g, ' ').toLowerCase();

const getScreenText = () => normalizeText(screen.queryAllByText(/./).map(getNodeText).join(' | '));

let consoleError;

beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error');
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  consoleError.mockRestore();
});

test.each(entries)('$area: $name', async (entry) => {
  const traffic = launchApp(entry);

  await waitFor(() => {
    // The cheapest assertion is first, because the other two walk the whole tree.
    expect(traffic.unanswered).toBe(0);
    expect(getScreenText()).toContain(normalizeText(entry.shows));
    expect(getFocusedRouteNames()).toContain(entry.route);
  }, WAIT_OPTIONS);

  expect(traffic.faults).toEqual([]);
  expect(consoleError.mock.calls.map((call) => format(...call))).toEqual([]);
});

test('every route has a catalog entry that its link alone opens', () => {
  const loadRoutes = (area) => require(`../../src/features/${area}/routes`).default;
  const expectedRoutes = areas.length > 0 ? areas.flatMap(loadRoutes) : routes;
  const listedNames = entries.map(({ route }) => route);
  const missingRoutes = expectedRoutes.filter(({ name }) => !listedNames.includes(name));
  expect(missingRoutes.map(({ name }) => name)).toEqual([]);
});
