import { DAY } from '@lapel/functions/shared/dates';
import {
  EMPTY_READER_STATE,
  isPostUnread,
  MAX_READ_IDS,
} from '@lapel/functions/shared/news/readerState';
import { changedRecord } from '../../../src/data/overlay';
import { addMonthHeadings } from '../../../src/features/news/services/feedFilters';
import {
  buildMarkAllReadChanges,
  buildMarkReadChanges,
} from '../../../src/features/news/services/readerChanges';

const NOW = Date.UTC(2027, 2, 10);
const POST = { id: 'spring', publishedAt: NOW - DAY };
const CONTEXT = { uid: 'ada', orgId: 'org', readerState: EMPTY_READER_STATE };

const applyChanges = (readerState, changes) =>
  changes.filter(({ kind }) => kind === 'merge').reduce(changedRecord, readerState);

test('a post is unread until it is opened', () => {
  const readerState = applyChanges(
    EMPTY_READER_STATE,
    buildMarkReadChanges({ ...CONTEXT, post: POST }),
  );
  expect(isPostUnread(POST, EMPTY_READER_STATE, NOW)).toBe(true);
  expect(isPostUnread(POST, readerState, NOW)).toBe(false);
});

test("opening one's own post writes no read record", () => {
  const changes = buildMarkReadChanges({ ...CONTEXT, post: { ...POST, authorId: 'ada' } });
  expect(changes.map(({ path }) => path)).toEqual(['users/ada/readerStates/org']);
});

test('a post older than 90 days is not unread', () => {
  expect(isPostUnread({ ...POST, publishedAt: NOW - 91 * DAY }, EMPTY_READER_STATE, NOW)).toBe(
    false,
  );
});

test('"Mark all read" leaves a later post unread', () => {
  const changes = buildMarkAllReadChanges({ ...CONTEXT, publishedAt: POST.publishedAt - 1 });
  expect(isPostUnread(POST, applyChanges(EMPTY_READER_STATE, changes), NOW)).toBe(true);
});

test('a delayed "Mark all read" from another device does not move the cursor back', () => {
  const changes = [
    ...buildMarkAllReadChanges({ ...CONTEXT, publishedAt: POST.publishedAt }),
    ...buildMarkAllReadChanges({ ...CONTEXT, publishedAt: POST.publishedAt - DAY }),
  ];
  expect(isPostUnread(POST, applyChanges(EMPTY_READER_STATE, changes), NOW)).toBe(false);
});

test('readIds drops its oldest entry at the limit', () => {
  const readIds = Array.from({ length: MAX_READ_IDS }, (_, index) => `post-${index}`);
  const readerState = { ...EMPTY_READER_STATE, readIds };
  const changes = buildMarkReadChanges({ ...CONTEXT, readerState, post: POST });
  expect(applyChanges(readerState, changes).readIds).toEqual([...readIds.slice(1), POST.id]);
});

test("month headings follow the reader's time zone", () => {
  const instants = ['2027-03-09T12:00Z', '2027-03-01T02:00Z', '2027-02-10T12:00Z'];
  const posts = instants.map((instant) => ({ publishedAt: Date.parse(instant) }));
  const startsMonth = addMonthHeadings(posts, 'America/Denver').map(
    (post) => 'monthHeading' in post,
  );
  expect(startsMonth).toEqual([true, true, false]);
});
