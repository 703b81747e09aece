import fc from 'fast-check';
import {
  destinationOf,
  leadToSameScreen,
  newestOfEachTopic,
  NOTIFICATION_KINDS,
  NOTIFICATION_PAGE,
  readMarkerFor,
  readMarkerThrough,
  withUnread,
} from '@lapel/functions/shared/notifications';
import { withDayHeadings } from '../../../src/features/notifications/services/days';
import { KIND_GROUPS, KINDS } from '../../../src/features/notifications/services/kinds';

const at = (createdAt, fields) => ({
  id: `n${createdAt}`,
  topic: `n${createdAt}`,
  userId: 'ada',
  createdAt,
  ...fields,
});
const unreadTimes = (notifications, markers) =>
  withUnread(notifications, markers)
    .filter(({ isUnread }) => isUnread)
    .map(({ createdAt }) => createdAt);

describe('what is unread', () => {
  test('reading one leaves the others', () => {
    expect(unreadTimes([at(3), at(2), at(1)], [readMarkerFor(at(2))])).toEqual([3, 1]);
  });

  test('marking all read leaves what comes later', () => {
    expect(unreadTimes([at(3), at(2), at(1)], [readMarkerThrough(at(2))])).toEqual([3]);
  });

  test('a read conversation turns unread with its next message', () => {
    const markers = [readMarkerFor(at(1, { topic: 'chat' }))];
    expect(unreadTimes([at(2, { topic: 'chat' })], markers)).toEqual([2]);
  });

  test('a muted one never counts', () => {
    expect(unreadTimes([at(1, { silent: true })], [])).toEqual([]);
  });

  test('nothing read turns unread when its marker falls off the page', () => {
    const all = Array.from({ length: 3 * NOTIFICATION_PAGE }, (_, index) => at(1000 - index));
    fc.assert(
      fc.property(fc.subarray(all), (read) => {
        const page = read.map(readMarkerFor).slice(0, NOTIFICATION_PAGE);
        expect(unreadTimes(read, page)).toEqual([]);
      }),
    );
  });
});

test('the newest of a topic is the same in whatever order they are found', () => {
  const chat = (id, createdAt, userId = 'ada') => ({ id, topic: 'chat', userId, createdAt });
  const all = [chat('a', 1), chat('b', 4), chat('c', 4), chat('a', 1, 'mei'), at(2)];
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (found) => {
      expect(newestOfEachTopic(found)).toEqual([chat('c', 4), at(2), chat('a', 1, 'mei')]);
    }),
  );
});

test.each([
  ['/membership', 'org', '/membership?orgId=org'],
  ['/roster?status=pending#top', 'org', '/roster?status=pending&orgId=org#top'],
  ['/p/org/post', 'org', '/p/org/post'],
  ['/membership?orgId=org', 'org', '/membership?orgId=org'],
  ['/contacts/mei', null, '/contacts/mei'],
])('%s of %s opens %s', (link, orgId, destination) => {
  expect(destinationOf({ link, orgId })).toBe(destination);
});

test('links lead to the same screen when their paths are the same', () => {
  expect(leadToSameScreen('/messages/a?orgId=org', '/messages/a')).toBe(true);
  expect(leadToSameScreen('/messages/ab', '/messages/a')).toBe(false);
});

test("days break at the reader's midnight", () => {
  const now = Date.parse('2027-03-10T12:00Z');
  const notifications = ['11:30', '11:10', '10:50'].map((time) =>
    at(Date.parse(`2027-03-10T${time}Z`)),
  );
  const headings = (timezone) =>
    withDayHeadings(notifications, now, { timezone }).map(({ heading }) => heading);
  expect(headings('Pacific/Auckland')).toEqual(['Today', null, 'Yesterday']);
  expect(headings('UTC')).toEqual(['Today', null, null]);
});

test('every kind has its words and one switch', () => {
  const kinds = [...NOTIFICATION_KINDS].sort();
  expect(Object.keys(KINDS).sort()).toEqual(kinds);
  expect(KIND_GROUPS.flatMap((group) => group.kinds).sort()).toEqual(kinds);
});
