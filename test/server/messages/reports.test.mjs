import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upload } from '../images/pictures.mjs';
import {
  deleteMessage,
  editMessage,
  openDirectChat,
  reportMessage,
  sendMessage,
} from '../message.mjs';
import { createChatWorld, getImageStatus } from './support.mjs';

/** Mei has reported Ada's message, and the report's trigger has not run yet. */
async function createReportWorld() {
  const { world, orgId, ada, mei } = await createChatWorld();
  const imageUrl = await upload(ada, { use: 'chat' });
  const message = await sendMessage(world, ada, await openDirectChat(ada, mei), {
    text: 'Buy now',
    imageUrl,
  });
  await world.settle();
  const reportPath = await reportMessage(world, mei, message);
  return { world, orgId, message, readReport: () => world.store.get(reportPath) };
}

test('the server adds the organization and its copy of the message to a report', async () => {
  const { world, orgId, readReport } = await createReportWorld();
  await world.settle();

  const report = await readReport();
  assert.deepEqual(
    [report.orgId, report.status, report.reporterName],
    [orgId, 'open', 'Mei Tanaka'],
  );
  assert.deepEqual([report.message.senderName, report.message.text], ['Ada Okafor', 'Buy now']);
});

test('the copy keeps its text and image after the sender deletes the message', async () => {
  const { world, message, readReport } = await createReportWorld();
  await world.settle();
  await deleteMessage(world, message);
  await world.settle();

  const { text, imageUrl } = (await readReport()).message;
  assert.equal(text, 'Buy now');
  assert.equal(await getImageStatus(world, imageUrl), 200);
});

test("the text is kept when the deletion precedes the report's trigger", async () => {
  const { world, message, readReport } = await createReportWorld();
  await deleteMessage(world, message);
  await world.settle();

  assert.equal((await readReport()).message.text, 'Buy now');
});

test('a trigger redelivered after an edit leaves the copy unchanged', async () => {
  const { world, message, readReport } = await createReportWorld();
  const changes = await world.settle();
  const expectedReport = await readReport();
  await editMessage(world, message, 'Good morning');
  await world.redeliver(changes);

  assert.deepEqual(await readReport(), expectedReport);
});
