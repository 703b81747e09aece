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

const PATIENCE = { timeout: 30_000, interval: 100 };
const settings = { publicUrl: 'https://lapel.example' };

function launch({ as = null, link }) {
  const { backend, traffic } = createSampleBackend(as);
  const phone = createDevice();
  const initial = async () => (link && link !== '/' ? appUrl(link) : null);
  const device = { ...phone, links: { ...phone.links, initial } };
  const App = createApp({ settings, backend, device, push: null, paymentSheet: null });
  render(<App />);
  return traffic;
}

function focusedRoutes() {
  const isFocused = ({ props }) => props.route && props.navigation?.isFocused();
  return [...new Set(screen.UNSAFE_root.findAll(isFocused).map(({ props }) => props.route.name))];
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Read as the browser tests read it: any part of a text, whatever its case and spacing. */
const comparable = (text) => text.replace(/\s+/g, ' ').toLowerCase();
const textOnScreen = () => comparable(screen.queryAllByText(/./).map(textOf).join(' | '));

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
  const traffic = launch(entry);

  await waitFor(() => {
    expect(textOnScreen()).toContain(comparable(entry.shows));
    // An entry with steps may reach its route only through them.
    if (!entry.hasSteps) expect(focusedRoutes()).toContain(entry.route);
    expect(traffic.unanswered).toBe(0);
  }, PATIENCE);

  expect(traffic.faults).toEqual([]);
  expect(consoleError.mock.calls.map((call) => format(...call))).toEqual([]);
});

test('every route has an entry in test/catalog', () => {
  const routesOf = (area) => require(`../../src/features/${area}/routes`).default;
  const expected = areas.length > 0 ? areas.flatMap(routesOf) : routes;
  const listed = entries.map(({ route }) => route);
  expect(expected.map(({ name }) => name).filter((name) => !listed.includes(name))).toEqual([]);
});
