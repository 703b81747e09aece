import {
  buildThreadRows,
  mergeUnsentMessages,
} from '../../../src/features/messages/services/threadRows';

const createMessage = (sentAt, overrides) => ({
  id: `at-${sentAt}`,
  senderId: 'mei',
  senderName: 'Mei',
  text: 'Hello',
  sentAt,
  ...overrides,
});

/** Takes and returns its lists oldest first, as the thread is read. */
function buildRowsForAda(messages, overrides) {
  const rows = buildThreadRows({
    messages: messages.toReversed(),
    hasMore: false,
    uid: 'ada',
    hiddenIds: new Set(),
    unreadRange: { after: 0, through: 0 },
    ...overrides,
  });
  return rows.toReversed();
}

test('a day starts at local midnight', () => {
  const midnight = new Date(2027, 2, 18).getTime();
  const rows = buildRowsForAda(
    [midnight - 2, midnight - 1, midnight].map((time) => createMessage(time)),
  );
  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('the unread line counts the incoming messages that preceded opening the thread', () => {
  const messages = [
    createMessage(1),
    createMessage(2, { senderId: 'ada' }),
    createMessage(3),
    createMessage(4),
    createMessage(5),
  ];
  const rows = buildRowsForAda(messages, { unreadRange: { after: 1, through: 4 } });
  expect(rows.map((row) => row.unreadCount)).toEqual([0, 0, 2, 0, 0]);
});

test('there is no unread line until the first unread message has loaded', () => {
  const rows = buildRowsForAda([createMessage(8), createMessage(9)], {
    hasMore: true,
    unreadRange: { after: 1, through: 9 },
  });
  expect(rows.map((row) => row.unreadCount)).toEqual([0, 0]);
});

test("a quote shows its loaded source in preference to the server's copy", () => {
  const source = createMessage(1, { text: '', deleted: true });
  const reply = createMessage(2, { replyToId: source.id, quote: { text: 'Hello' } });
  expect(buildRowsForAda([source, reply])[1].quote.text).toBe('Message deleted');
});

test('a hidden sender appears neither as a row nor in a quote', () => {
  const source = createMessage(1);
  const reply = createMessage(2, { senderId: 'bea', replyToId: source.id });
  const rows = buildRowsForAda([source, reply], { hiddenIds: new Set(['mei']) });
  expect(rows.map((row) => row.quote)).toEqual([{ kind: 'hidden', text: 'Message hidden' }]);
});

test("an unsent message is listed once and as the newest, even if the phone's clock is behind", () => {
  const unsentMessage = createMessage(1, { senderId: 'ada' });
  const messages = mergeUnsentMessages([createMessage(5), unsentMessage], [unsentMessage]);
  expect(messages.map((message) => message.id)).toEqual(['at-1', 'at-5']);
});
