import { getContactLink } from '../../../functions/shared/contacts/connection.js';
import { getNotesPath } from '../../../functions/shared/paths/contacts.js';
import { IMAGES } from '../../../functions/shared/paths/images.js';
import { getSeatsPath } from '../../../functions/shared/paths/tickets.js';
import { saveContacts } from '../../server/contact.mjs';
import { createDoor } from '../checkin/steps.mjs';
import { expect, test } from '../fixtures.mjs';
import { createMembers, createRoom, getThread, readTexts, sendText } from '../messages/steps.mjs';
import { choosePhoto } from '../news/steps.mjs';
import { expectText, getButton, getTextbox } from '../support/locators.mjs';
import {
  expectEmptyOutbox,
  FAULTS_TAG,
  readStorage,
  restartAfterLostResponse,
  SLOW_ROUND_TRIP_MS,
} from './steps.mjs';

// One label for each fault, in the order in which `submitUnderFaults` submits them.
const LABELS = ['Slowed', 'Unacknowledged', 'Unstored', 'Disconnected', 'Stalled'];

/**
 * Calls `submitWrite(label)` under each fault, and expects the server to hold each write once.
 * `readLabels()` returns the labels that the server holds, and `link` reopens the screen. For a
 * write of two requests, `countReceived()` counts the first requests that the server has applied.
 */
async function submitUnderFaults(phone, options) {
  const { link, submitWrite, readLabels } = options;
  const countReceived = options.countReceived ?? (async () => (await readLabels()).length);
  const waitUntilDelivered = (label) => expect.poll(readLabels).toContain(label);
  const waitUntilQueued = (label) =>
    expect.poll(() => readStorage(phone, '/outbox/')).toContain(label);

  await test.step('a slow connection', async () => {
    phone.setLatency(SLOW_ROUND_TRIP_MS);
    await submitWrite('Slowed');
    await waitUntilDelivered('Slowed');
    phone.setLatency(0);
    await expectEmptyOutbox(phone);
  });

  await test.step('a lost response, then a restart', async () => {
    phone.setDroppingResponses(true);
    await submitWrite('Unacknowledged');
    await waitUntilQueued('Unacknowledged');
    await expect.poll(countReceived).toBe(2);
    await restartAfterLostResponse(phone, link);
    await expectEmptyOutbox(phone);
  });

  await test.step('full storage', async () => {
    await phone.setStorageFull(true);
    await submitWrite('Unstored');
    await expectText(phone, "This phone's storage is full");
    await phone.setStorageFull(false);
    await submitWrite('Unstored');
    await waitUntilDelivered('Unstored');
  });

  await test.step('no connection, then a restart', async () => {
    await phone.setOffline(true);
    await submitWrite('Disconnected');
    await waitUntilQueued('Disconnected');
    await phone.restart({ link });
  });

  await test.step('a connection that hangs, then recovers', async () => {
    phone.setHanging(true);
    await phone.setOffline(false);
    await submitWrite('Stalled');
    await waitUntilQueued('Stalled');
    phone.setHanging(false);
    await expectEmptyOutbox(phone);
  });

  expect((await readLabels()).toSorted()).toEqual(LABELS.toSorted());
}

async function openRoom({ world, openPhone }) {
  const { organization } = await createMembers(world);
  const { roomId, link } = await createRoom(world, organization);
  const phone = await openPhone(organization.staff, { link });
  await expectText(phone, 'Attendees and staff can chat');
  return { phone, link, sender: organization.staff, readLabels: () => readTexts(world, roomId) };
}

test('a note is saved once under each fault', FAULTS_TAG, async ({ world, openPhone }) => {
  const owner = await world.person();
  const [contactId] = await saveContacts(world, owner, [{ name: 'Mei Tanaka' }]);
  const link = getContactLink(contactId);
  const phone = await openPhone(owner, { link });
  await expect(getTextbox(phone, 'Add a note')).toBeVisible();

  async function submitWrite(label) {
    await getTextbox(phone, 'Add a note').fill(label);
    await getButton(phone, 'Save note').click();
  }

  async function readLabels() {
    const notes = await world.store.find({ path: getNotesPath(owner.uid) });
    return notes.map((note) => note.text);
  }

  await submitUnderFaults(phone, { link, submitWrite, readLabels });
});

test('a message is sent once under each fault', FAULTS_TAG, async ({ world, openPhone }) => {
  const { phone, link, readLabels } = await openRoom({ world, openPhone });
  const submitWrite = (label) => sendText(phone, label);

  await submitUnderFaults(phone, { link, submitWrite, readLabels });
  expect(await readLabels()).toEqual(LABELS);
  await expect(getThread(phone)).not.toContainText(/Waiting to send|Not sent/);
});

test('a photo is uploaded once under each fault', FAULTS_TAG, async ({ world, openPhone }) => {
  const { phone, link, sender, readLabels } = await openRoom({ world, openPhone });

  async function submitWrite(label) {
    // After a failed save the composer still holds its photo.
    const removeButton = getButton(phone, 'Remove photo');
    if (await removeButton.isHidden()) await choosePhoto(phone, 'Attach a photo or card');
    await expect(removeButton).toBeVisible();
    await sendText(phone, label);
  }

  const countImages = () =>
    world.store.count({ path: IMAGES, where: [['uploaderId', '==', sender.uid]] });

  await submitUnderFaults(phone, { link, submitWrite, readLabels, countReceived: countImages });
  expect(await countImages()).toBe(LABELS.length);
});

test('a check-in is recorded once under each fault', FAULTS_TAG, async ({ world, openPhone }) => {
  const { staff, event, addAttendee, doorLink } = await createDoor(world);
  for (const label of LABELS) await addAttendee(label);
  const link = `${doorLink}/search`;
  const phone = await openPhone(staff, { link });
  await expectText(phone, LABELS[0]);
  const submitWrite = (label) => getButton(phone, new RegExp(`^Check in ${label}`)).click();

  async function readLabels() {
    const seats = await world.store.find({ path: getSeatsPath(event.orgId, event.eventId) });
    return seats.filter((seat) => seat.checkedInAt).map((seat) => seat.attendeeName);
  }

  await submitUnderFaults(phone, { link, submitWrite, readLabels });
});
