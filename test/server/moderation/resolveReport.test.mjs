import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getRoomId } from '../../../functions/shared/messages/index.js';
import { getMessagePath, getMutedSenderPath } from '../../../functions/shared/paths/messages.js';
import { getReportPathById } from '../../../functions/shared/paths/moderation.js';
import { buildOpenReportsQuery } from '../../../functions/shared/queries/moderation.js';
import { notificationsCausedBy } from '../../../functions/shared/queries/notifications.js';
import { createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import {
  openDirectChat,
  readConversation,
  readMessage,
  reportMessage,
  sendMessage,
} from '../message.mjs';
import { createChatWorld, getImageStatus } from '../messages/support.mjs';
import { foundOrganization } from '../organization.mjs';
import { deleteAccount } from '../privacy/support.mjs';
import { refused } from '../world.mjs';

const { world, organization, orgId, mei, bea } = await createChatWorld();
const { staff } = organization;
const otherOrganization = await foundOrganization(world);
const roomId = getRoomId(await createEvent(world, organization));
await world.settle();

/** A new member sends a message, which Mei reports. */
async function createReport({ isDirect = false, hasPhoto = false, role = 'member' } = {}) {
  const sender = await organization.member({ name: 'Victor Hale', role });
  const conversationId = isDirect ? await openDirectChat(sender, mei) : roomId;
  const imageUrl = hasPhoto ? await upload(sender, { use: 'chat' }) : null;
  const message = await sendMessage(world, sender, conversationId, { text: 'Buy now', imageUrl });
  const reportPath = await reportMessage(world, mei, message);
  const changes = await world.settle();
  const reportId = reportPath.split('/').at(-1);
  return {
    sender,
    message,
    reportId,
    changes,
    resolveReport: (input) => staff.run('resolveReport', { orgId, reportId, ...input }),
    readReport: () => world.store.get(reportPath),
    readMute: () => world.store.get(getMutedSenderPath(roomId, sender.uid)),
  };
}

async function listNotifiedIds({ conversationId, id }) {
  const cause = `report/${conversationId}/${id}`;
  const notifications = await world.store.find(notificationsCausedBy({ cause }));
  return notifications.map(({ userId }) => userId);
}

describe('the staff notification', () => {
  test('names the reason and links to the queue', async () => {
    await createReport();
    const { userId, payload } = world.push.sent.at(-1);
    assert.deepEqual(
      [userId, payload.body, payload.link],
      [staff.uid, 'Spam or advertising · Harbor Planners', '/manage/reports'],
    );
  });

  test('is not repeated for a second report or a redelivered trigger', async () => {
    const { message, changes } = await createReport();
    const expectedPushCount = world.push.sent.length;
    await reportMessage(world, bea, message);
    await world.redeliver(changes);
    assert.equal(world.push.sent.length, expectedPushCount);
  });

  test('skips a staff member who sent the message', async () => {
    const { message } = await createReport({ role: 'staff' });
    assert.deepEqual(await listNotifiedIds(message), [staff.uid]);
  });
});

test('removeMessage', async (context) => {
  const { message, resolveReport, readReport } = await createReport({ hasPhoto: true });
  await resolveReport({ removeMessage: true });
  await world.settle();

  await context.test('deletes the message', async () => {
    const { deleted, text } = await readMessage(world, message);
    assert.deepEqual({ deleted, text }, { deleted: true, text: '' });
  });
  await context.test('replaces the preview', async () => {
    assert.equal((await readConversation(world, roomId)).previews[0].text, 'Message deleted');
  });
  await context.test('deletes the photo', async () => {
    assert.equal(await getImageStatus(world, message.imageUrl), 404);
  });
  await context.test("keeps the report's copy", async () => {
    assert.equal((await readReport()).message.text, 'Buy now');
  });
  await context.test('records the resolver', async () => {
    const { status, resolverName } = await readReport();
    assert.deepEqual([status, resolverName], ['resolved', staff.name]);
  });
  await context.test('is not overwritten by a later dismissal', async () => {
    await resolveReport();
    assert.equal((await readReport()).isMessageRemoved, true);
  });
});

test('removeMessage resolves a report whose message no longer exists', async () => {
  const { message, resolveReport, readReport } = await createReport();
  await world.quietStore.remove(getMessagePath(roomId, message.id));
  await resolveReport({ removeMessage: true });
  assert.equal((await readReport()).status, 'resolved');
});

test('a dismissal leaves the message unchanged', async () => {
  const { message, resolveReport } = await createReport();
  await resolveReport();
  assert.deepEqual(await readMessage(world, message), message);
});

test('resolving one report resolves the others of its message', async () => {
  const { message, resolveReport } = await createReport();
  const secondReportPath = await reportMessage(world, bea, message);
  await world.settle();
  await resolveReport();
  assert.equal((await world.store.get(secondReportPath)).status, 'resolved');
});

test('a redelivered trigger does not reopen a resolved report', async () => {
  const { changes, resolveReport, readReport } = await createReport();
  await resolveReport();
  await world.redeliver(changes);
  assert.equal((await readReport()).status, 'resolved');
});

test('muteSender', async (context) => {
  const { sender, resolveReport, readMute } = await createReport();
  const muteIds = { conversationId: roomId, userId: sender.uid };
  await resolveReport({ muteSender: true });

  await context.test('writes the record that the rules check', async () => {
    assert.equal((await readMute()).conversationName, 'Spring Forum');
  });
  await context.test('cannot be reversed by the sender', () =>
    refused(sender.run('unmuteSender', { ...muteIds, orgId }), 'forbidden'),
  );
  await context.test("cannot be reversed by another organization's staff", async () => {
    await otherOrganization.staff.run('unmuteSender', {
      ...muteIds,
      orgId: otherOrganization.orgId,
    });
    assert.notEqual(await readMute(), null);
  });
  await context.test('is reversed by unmuteSender', async () => {
    await staff.run('unmuteSender', { ...muteIds, orgId });
    assert.equal(await readMute(), null);
  });
});

test('unmuteSender refuses a muted staff member while there is other staff', async () => {
  const { sender, resolveReport } = await createReport({ role: 'staff' });
  await resolveReport({ muteSender: true });
  const input = { orgId, conversationId: roomId, userId: sender.uid };
  await refused(sender.run('unmuteSender', input), 'ownMute');
});

describe('the list of open reports', () => {
  async function isListedFor(viewer, reportId) {
    const reports = await world.store.find(buildOpenReportsQuery({ orgId, viewerId: viewer.uid }));
    return reports.some(({ id }) => id === reportId);
  }

  test('shows a report about a staff member only to other staff', async () => {
    const { sender, reportId } = await createReport({ role: 'staff' });
    assert.equal(await isListedFor(sender, reportId), false);
    assert.equal(await isListedFor(staff, reportId), true);
  });

  test('keeps a report whose sender has deleted their account', async () => {
    const { sender, reportId } = await createReport();
    await deleteAccount(world, sender);
    assert.equal(await isListedFor(staff, reportId), true);
  });

  test('includes a report stored with a null senderId after a sweep', async () => {
    const { reportId } = await createReport();
    await world.quietStore.update(getReportPathById(reportId), { 'message.senderId': null });
    await world.sweep();
    assert.equal(await isListedFor(staff, reportId), true);
  });
});

describe('resolveReport refuses', () => {
  test('a member', async () => {
    const { reportId } = await createReport();
    await refused(mei.run('resolveReport', { orgId, reportId }), 'forbidden');
  });

  test("another organization's reportId", async () => {
    const { reportId } = await createReport();
    const input = { orgId: otherOrganization.orgId, reportId, removeMessage: true };
    await refused(otherOrganization.staff.run('resolveReport', input), 'notFound');
  });

  test("the message's sender, as if the report did not exist", async () => {
    const { sender, reportId } = await createReport({ role: 'staff' });
    for (const action of [{}, { removeMessage: true }, { muteSender: true }]) {
      await refused(sender.run('resolveReport', { orgId, reportId, ...action }), 'notFound');
    }
  });

  test('a reportId that contains a slash', () =>
    refused(staff.run('resolveReport', { orgId, reportId: 'a_b_c/d' }), 'invalid'));

  test('muteSender in a direct chat', async () => {
    const { resolveReport } = await createReport({ isDirect: true });
    await refused(resolveReport({ muteSender: true }), 'notRoom');
  });

  test('muteSender for a deleted account', async () => {
    const { sender, resolveReport } = await createReport();
    await deleteAccount(world, sender);
    await refused(resolveReport({ muteSender: true }), 'senderDeleted');
  });
});
