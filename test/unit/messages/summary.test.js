import {
  applyMessageToSummary,
  buildExcerpt,
  countUnreadMessages,
  shouldNotify,
} from '@lapel/functions/shared/messages';
import fc from 'fast-check';

const EMPTY_SUMMARY = { previews: [], recentSendTimes: {} };

const createMessages = (senderIds) =>
  senderIds.map((senderId, index) => ({
    id: `message-${index}`,
    senderId,
    senderName: senderId,
    text: `Text ${index}`,
    sentAt: index + 1,
  }));

const summarizeMessages = (messages) => messages.reduce(applyMessageToSummary, EMPTY_SUMMARY);

function countUnreadByAda(messages, { readThrough = 0, hiddenIds = [] } = {}) {
  return countUnreadMessages({
    conversation: summarizeMessages(messages),
    state: { readThrough },
    uid: 'ada',
    hiddenIds: new Set(hiddenIds),
  });
}

test('the summary is independent of the order and repetition of triggers', () => {
  const senderIds = fc.array(fc.constantFrom('ada', 'mei', 'bea', 'jo', 'wei'), {
    minLength: 1,
    maxLength: 130,
    size: 'max',
  });
  const scenarios = senderIds.map(createMessages).chain((messages) => {
    const repeatedMessages = [...messages, ...messages];
    const deliveries = fc.shuffledSubarray(repeatedMessages, {
      minLength: repeatedMessages.length,
    });
    return fc.tuple(fc.constant(messages), deliveries);
  });

  fc.assert(
    fc.property(scenarios, ([messages, deliveries]) => {
      expect(summarizeMessages(deliveries)).toEqual(summarizeMessages(messages));
    }),
    { numRuns: 30 },
  );
});

describe('countUnreadMessages', () => {
  test('counts incoming messages after readThrough', () => {
    expect(countUnreadByAda(createMessages(['mei', 'mei', 'ada', 'bea']), { readThrough: 1 })).toBe(
      2,
    );
  });

  test('skips hidden senders', () => {
    expect(countUnreadByAda(createMessages(['mei', 'bea']), { hiddenIds: ['mei'] })).toBe(1);
  });

  test('skips deleted messages', () => {
    const messages = createMessages(['mei', 'mei']);
    expect(countUnreadByAda([...messages, { ...messages[0], text: '', deleted: true }])).toBe(1);
  });

  test('is capped at 100', () => {
    expect(countUnreadByAda(createMessages(Array(150).fill('mei')))).toBe(100);
  });
});

test.each([
  [{ text: 'One\n\ntwo' }, 'One two'],
  [{ text: '', imageUrl: '/i/photo' }, 'Photo'],
  [{ text: '', card: {} }, 'Business card'],
  [{ text: '', deleted: true }, 'Message deleted'],
])('the excerpt of %j is "%s"', (message, expectedText) => {
  expect(buildExcerpt(message).text).toBe(expectedText);
});

test('an excerpt is truncated between code points', () => {
  expect(buildExcerpt({ text: '😀'.repeat(200) }).text).toBe(`${'😀'.repeat(139)}…`);
});

test.each([
  ['no state', null, true],
  ['a muted thread', { muted: true }, false],
  ['an open thread', { activeAt: 70_000 }, false],
  ['a presence that has timed out', { activeAt: 50_000 }, true],
  ['a message that is already read', { readThrough: 99_000 }, false],
])('shouldNotify with %s', (_description, state, expected) => {
  expect(shouldNotify({ state, message: { sentAt: 99_000 }, now: 100_000 })).toBe(expected);
});
