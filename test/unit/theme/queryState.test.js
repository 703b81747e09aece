import { queryState } from '../../../src/components/queryState';

const error = new Error('Try again in a moment.');

test.each([
  ['saved rows while loading', { data: [{}], isLoading: true }, true, 'ready'],
  ['saved rows after a failure', { data: [{}], error }, true, 'ready'],
  ['a saved record offline', { data: {} }, false, 'ready'],
  ['a count of zero', { data: 0 }, true, 'ready'],
  ['a list known to be empty, offline', { data: [] }, false, 'empty'],
  ['a missing record', { data: null }, true, 'empty'],
  ['nothing saved, offline', { isLoading: true }, false, 'offline'],
  ['a failure offline', { error }, false, 'offline'],
  ['a failure online', { error }, true, 'failed'],
  ['a first load', { isLoading: true }, true, 'waiting'],
  ['a query that waits for another', {}, true, 'waiting'],
])('%s', (_case, query, isOnline, state) => {
  expect(queryState(query, isOnline)).toBe(state);
});
