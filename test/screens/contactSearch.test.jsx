import { parseSearchTerms } from '@lapel/functions/shared/contacts/searchText';
import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DataProvider } from '../../src/data';
import ContactListLayers from '../../src/features/contacts/components/list/ContactListLayers';
import { createContact } from '../unit/contacts/support';
import { memoryStorage } from '../unit/data/phone';

const createContacts = (surname, count) =>
  Array.from({ length: count }, (_item, index) => createContact(`${surname} ${index + 1}`));

const CONTACTS = [
  ...createContacts('Baker', 2),
  ...createContacts('Ortiz', 40),
  ...createContacts('Silva', 40),
];
const LIST = {
  query: { data: CONTACTS },
  items: CONTACTS,
  allContacts: CONTACTS,
  filteredContacts: CONTACTS,
  filters: {},
  jumpTargets: [],
  sortOrder: 'name',
  today: '2027-01-09',
};
const SELECTION = { isSelecting: false, selectedIds: null };

const subscribe = () => () => {};
const SERVICES = {
  backend: {
    watchUser(onUser) {
      onUser('nora');
      return subscribe();
    },
  },
  device: { storage: memoryStorage(), network: { watch: subscribe } },
  push: null,
};
const NAVIGATION = { navigate: jest.fn() };

const Providers = ({ children }) => (
  <DataProvider services={SERVICES}>
    <NavigationContext value={NAVIGATION}>{children}</NavigationContext>
  </DataProvider>
);

function buildLayers(text) {
  const matches = CONTACTS.filter(({ name }) => name.includes(text));
  const search = { text, terms: parseSearchTerms(text), matches };
  return <ContactListLayers list={LIST} search={search} selection={SELECTION} isInputFocused />;
}

const advanceFrames = () => act(() => jest.advanceTimersByTimeAsync(50));
const typeSearch = (text) => screen.rerender(buildLayers(text));
const countRows = (name) => screen.queryAllByRole('button', { name }).length;
const getResultList = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1);
const scrollResults = () =>
  fireEvent(getResultList(), 'scroll', { nativeEvent: { contentOffset: { x: 0, y: 1 } } });

async function renderSearch(text) {
  render(buildLayers(text), { wrapper: Providers });
  await advanceFrames();
  await advanceFrames();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an empty focused input exposes each contact once', async () => {
  await renderSearch('');
  expect(countRows('Baker 1')).toBe(1);
});

test('a keystroke renders the five top matches before the next frame', async () => {
  await renderSearch('Ortiz');
  typeSearch('Silva');
  expect(countRows(/Silva/)).toBe(5);
});

test('the rows behind the keyboard follow in the next frame', async () => {
  await renderSearch('Ortiz');
  typeSearch('Silva');
  await advanceFrames();
  expect([countRows(/Ortiz/), countRows('Silva 6')]).toEqual([0, 1]);
});

test('no previous match remains beneath a short result', async () => {
  await renderSearch('Ortiz');
  typeSearch('Baker');
  expect(countRows(/Ortiz/)).toBe(0);
});

test('clearing shows the contact list before the next frame', async () => {
  await renderSearch('Silva');
  typeSearch('');
  expect(screen.getByText('82 contacts')).toBeVisible();
});

test('scrolling adds the remaining matches', async () => {
  await renderSearch('Ortiz');
  scrollResults();
  expect(getResultList().props.data.at(-1).name).toBe('Ortiz 40');
});

test('a keystroke after scrolling returns to the first page', async () => {
  await renderSearch('Ortiz');
  scrollResults();
  typeSearch('Silva');
  await advanceFrames();
  expect(getResultList().props.data).toEqual([]);
});
