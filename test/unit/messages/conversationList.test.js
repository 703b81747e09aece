import { getDirectChatId } from '@lapel/functions/shared/messages';
import { buildListItem, isListed } from '../../../src/features/messages/services/conversationList';
import { listMessageOptions } from '../../../src/features/messages/services/messageOptions';

const PREVIEWS = [
  { senderId: 'mei', text: 'From Mei', sentAt: 2 },
  { senderId: 'ada', text: 'From Ada', sentAt: 1 },
];
const DIRECT_CHAT = {
  id: getDirectChatId('ada', 'mei'),
  kind: 'direct',
  members: { mei: { name: 'Mei Tanaka' } },
};

function buildItemForAda(fields, hiddenIds = new Set()) {
  const conversation = { previews: PREVIEWS, recentSendTimes: {}, members: {}, ...fields };
  return buildListItem({ conversation, uid: 'ada', hiddenIds });
}

test("a room's preview skips a hidden sender", () => {
  expect(buildItemForAda({ kind: 'eventRoom' }, new Set(['mei'])).preview.text).toBe('From Ada');
});

test('a direct chat with a hidden user is not listed', () => {
  expect(isListed(buildItemForAda(DIRECT_CHAT), { hiddenIds: new Set(['mei']) })).toBe(false);
});

test('a direct chat without messages is not listed', () => {
  const item = buildItemForAda({ ...DIRECT_CHAT, previews: [] });
  expect(isListed(item, { hiddenIds: new Set() })).toBe(false);
});

test('a direct chat with an erased user is named "Deleted account"', () => {
  expect(buildItemForAda({ ...DIRECT_CHAT, members: {} }).identity.name).toBe('Deleted account');
});

test.each([
  ['an outgoing message', { senderId: 'ada' }, true, ['reply', 'copy', 'edit', 'delete']],
  ['an incoming message', { senderId: 'mei' }, true, ['reply', 'copy', 'report', 'block']],
  ['an anonymous message', { senderId: null }, true, ['reply', 'copy', 'report']],
  ['an outgoing message in a read-only room', { senderId: 'ada' }, false, ['copy', 'delete']],
  ['a refused message', { senderId: 'ada', refusal: {} }, true, ['resend', 'copy', 'discard']],
])('the menu of %s', (_description, fields, canPost, expectedValues) => {
  const options = listMessageOptions({
    message: { text: 'Hello', ...fields },
    uid: 'ada',
    canPost,
  });
  expect(options.map((option) => option.value)).toEqual(expectedValues);
});
