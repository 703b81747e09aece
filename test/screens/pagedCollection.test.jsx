import { act, renderHook } from '@testing-library/react-native';
import { DataProvider, usePagedCollection, useUid } from '../../src/data';
import { memoryStorage } from '../unit/data/phone';

const QUERY = { path: 'posts', limit: 10 };

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(50));

const SignedIn = ({ children }) => (useUid() ? children : null);

/** Mounts `usePagedCollection` on a collection of `recordCount` records, and answers its first page. */
async function renderPagedCollection(recordCount) {
  const records = Array.from({ length: recordCount }, (_, index) => ({ id: `post-${index}` }));
  const listeners = [];
  const unsubscribe = () => {};
  const backend = {
    watchUser(onUser) {
      onUser('ada');
      return unsubscribe;
    },
    watchQuery({ limit }, onData) {
      listeners.push({ limit, onData });
      return unsubscribe;
    },
  };
  const device = { storage: memoryStorage(), network: { watch: () => unsubscribe } };
  const services = { backend, device, push: null };
  const Providers = ({ children }) => (
    <DataProvider services={services}>
      <SignedIn>{children}</SignedIn>
    </DataProvider>
  );

  async function answerLastQuery() {
    const { limit, onData } = listeners.at(-1);
    act(() => onData(records.slice(0, limit)));
    await flushUpdates();
  }

  const { result } = renderHook(() => usePagedCollection(QUERY), { wrapper: Providers });
  await flushUpdates();
  await flushUpdates();
  await answerLastQuery();

  async function loadMoreAndAnswer() {
    act(() => result.current.loadMore());
    await answerLastQuery();
  }

  return { result, loadMoreAndAnswer, listLimits: () => listeners.map(({ limit }) => limit) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('usePagedCollection', () => {
  test('doubles the limit at each loadMore', async () => {
    const { loadMoreAndAnswer, listLimits } = await renderPagedCollection(100);
    await loadMoreAndAnswer();
    await loadMoreAndAnswer();
    await loadMoreAndAnswer();
    expect(listLimits()).toEqual([10, 20, 40, 80]);
  });

  test('ignores loadMore until the previous one is answered', async () => {
    const { result, listLimits } = await renderPagedCollection(100);
    act(() => result.current.loadMore());
    act(() => result.current.loadMore());
    expect(listLimits()).toEqual([10, 20]);
  });

  test('keeps the loaded records while it loads more', async () => {
    const { result, loadMoreAndAnswer } = await renderPagedCollection(100);
    await loadMoreAndAnswer();
    act(() => result.current.loadMore());
    expect(result.current.isLoadingMore).toBe(true);
    expect(result.current.data).toHaveLength(20);
  });

  test('stops after an answer that is shorter than its limit', async () => {
    const { result, loadMoreAndAnswer, listLimits } = await renderPagedCollection(15);
    await loadMoreAndAnswer();
    act(() => result.current.loadMore());
    expect(result.current.hasMore).toBe(false);
    expect(listLimits()).toEqual([10, 20]);
  });

  test('rounds loadAtLeast up to whole pages in one query', async () => {
    const { result, listLimits } = await renderPagedCollection(100);
    act(() => result.current.loadAtLeast(45));
    expect(listLimits()).toEqual([10, 50]);
  });
});
