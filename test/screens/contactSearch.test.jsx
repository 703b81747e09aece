import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { OverlayProvider } from '../../src/components';
import { DataProvider } from '../../src/data';
import SearchableContactList from '../../src/features/contacts/components/list/SearchableContactList';
import { createContact } from '../unit/contacts/support';
import { memoryStorage } from '../unit/data/phone';

const createContacts = (surname, count) =>
  Array.from({ length: count }, (_item, index) => createContact(`${surname} ${index + 1}`));

const CONTACTS = [
  ...createContacts('Baker', 2),
  ...createContacts('Ortiz', 40),
  ...createContacts('Silva', 40),
  createContact('Zoe Newest', { company: 'Metro Transit', createdAt: Date.UTC(2030, 0, 1) }),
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
const NO_SELECTION = { isSelecting: false, selectedIds: null };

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
const NAVIGATION = { navigate: jest.fn(), isFocused: () => true };

const Providers = ({ children }) => (
  <DataProvider services={SERVICES}>
    <NavigationContext value={NAVIGATION}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContext>
  </DataProvider>
);

function SearchHost({ selection = NO_SELECTION }) {
  const [isSearchOpen, setSearchOpen] = useState(false);
  return (
    <SearchableContactList
      list={LIST}
      selection={selection}
      isSearchOpen={isSearchOpen}
      onSearchOpenChange={setSearchOpen}
    />
  );
}

const advanceFrames = () => act(() => jest.advanceTimersByTimeAsync(50));
const typeSearch = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const countRows = (name) => screen.queryAllByRole('button', { name }).length;
const getResultList = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1);
const scrollResults = () =>
  fireEvent(getResultList(), 'scroll', { nativeEvent: { contentOffset: { x: 0, y: 1 } } });

async function renderSearch(text, props) {
  render(<SearchHost {...props} />, { wrapper: Providers });
  await advanceFrames();
  fireEvent(screen.getByRole('searchbox'), 'focus');
  typeSearch(text);
  await advanceFrames();
  await advanceFrames();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('an empty search starts with the most recently added contact', async () => {
  await renderSearch('');
  expect(screen.getAllByTestId('contact-row')[0]).toHaveTextContent(/Zoe Newest.*Added/);
});

test('the covered contact list is hidden from screen readers', async () => {
  await renderSearch('Baker');
  expect(countRows('Baker 1')).toBe(1);
});

test('a reused row opens the contact that it shows now', async () => {
  await renderSearch('Baker');
  typeSearch('metro');
  pressButton(/Zoe Newest/);
  expect(NAVIGATION.navigate).toHaveBeenLastCalledWith('Contact', {
    contactId: CONTACTS.at(-1).id,
  });
});

test('a result is a checkbox in selection mode', async () => {
  const selection = { isSelecting: true, selectedIds: new Set([CONTACTS.at(-1).id]) };
  await renderSearch('metro', { selection });
  expect(screen.getByRole('checkbox', { name: /Zoe Newest/ })).toBeChecked();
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

test('closing shows the contact list before the next frame', async () => {
  await renderSearch('Silva');
  pressButton('Close search');
  expect(screen.getByText('83 contacts')).toBeVisible();
});

test("Android's back button closes the search", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSearch('Silva');
  const [, handleBackPress] = addListener.mock.lastCall;
  act(handleBackPress);
  expect(screen.getByText('83 contacts')).toBeVisible();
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
