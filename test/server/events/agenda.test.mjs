import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_SESSIONS, MAX_SPEAKERS } from '../../../functions/shared/events/agenda.js';
import {
  getSessionPath,
  getSpeakerPath,
  getStarPath,
} from '../../../functions/shared/paths/events.js';
import { readImage } from '../../../functions/src/images/index.js';
import { SESSION_DEFAULTS, SPEAKER_DEFAULTS, createEvent } from '../event.mjs';
import { upload } from '../images/pictures.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world, { timezone: 'America/Denver' });
const { orgId, staff } = organization;
const member = await organization.member();
const { staff: otherStaff } = await foundOrganization(world);

// Denver switches to daylight time on 14 March 2027.
const SCHEDULE = {
  startDate: '2027-03-13',
  startTime: '09:00',
  endDate: '2027-03-13',
  endTime: '17:00',
};
const createConference = () => createEvent(world, organization, SCHEDULE);
const readSession = ({ eventId }, sessionId) =>
  world.store.get(getSessionPath(orgId, eventId, sessionId));

function seedRecords(recordCount, getPath, fields) {
  return world.quietStore.batch((writer) => {
    for (let index = 0; index < recordCount; index += 1)
      writer.set(getPath(`seed-${index}`), fields);
  });
}

for (const commandName of ['saveSession', 'deleteSession', 'saveSpeaker', 'deleteSpeaker']) {
  test(`${commandName} requires the staff role in the event's organization`, async () => {
    const ids = { orgId, eventId: 'event', sessionId: 'session', speakerId: 'speaker' };
    const input = { ...SESSION_DEFAULTS, ...SPEAKER_DEFAULTS, ...ids, date: '2027-03-13' };
    await refused(member.run(commandName, input), 'forbidden');
    await refused(otherStaff.run(commandName, input), 'forbidden');
  });
}

describe('saveSession', () => {
  test("interprets its times in the event's zone", async () => {
    const conference = await createConference();
    const sessionId = await conference.saveSession({ startTime: '10:00' });
    const { startAt } = await readSession(conference, sessionId);
    assert.equal(startAt.toISOString(), '2027-03-13T17:00:00.000Z');
  });

  test('drops unknown and repeated speaker ids', async () => {
    const conference = await createConference();
    const speakerId = await conference.saveSpeaker();
    const sessionId = await conference.saveSession({
      speakerIds: ['unknown', speakerId, speakerId],
    });
    assert.deepEqual((await readSession(conference, sessionId)).speakerIds, [speakerId]);
  });

  test('refuses a date outside the event', async () => {
    const { saveSession } = await createConference();
    await refused(saveSession({ date: '2027-03-14' }), 'outsideEvent');
  });

  test('refuses a presentation URL that is not https', async () => {
    const { saveSession } = await createConference();
    await refused(saveSession({ presentationUrl: 'http://slides.example/1' }), 'invalid');
  });

  test('refuses a cancelled event', async () => {
    const { saveSession, cancelEvent } = await createConference();
    await cancelEvent();
    await refused(saveSession(), 'cancelled');
  });

  test('at MAX_SESSIONS refuses only new sessions', async () => {
    const { eventId, event, saveSession } = await createConference();
    await seedRecords(MAX_SESSIONS, (id) => getSessionPath(orgId, eventId, id), {
      startAt: event.startAt,
    });
    await refused(saveSession(), 'tooMany');
    await assert.doesNotReject(saveSession({ sessionId: 'seed-0' }));
  });
});

test('a session keeps its wall-clock time when its event moves across a DST change', async () => {
  const conference = await createConference();
  const sessionId = await conference.saveSession({ startTime: '10:00' });
  await conference.updateEvent({ startDate: '2027-03-20', endDate: '2027-03-20' });
  const { startAt } = await readSession(conference, sessionId);
  assert.equal(startAt.toISOString(), '2027-03-20T16:00:00.000Z');
});

test('deleteSession removes the record', async () => {
  const conference = await createConference();
  const sessionId = await conference.saveSession();
  await staff.run('deleteSession', { orgId, eventId: conference.eventId, sessionId });
  assert.equal(await readSession(conference, sessionId), null);
});

describe('speakers', () => {
  test('deleteSpeaker removes the id from its sessions', async () => {
    const conference = await createConference();
    const speakerIds = [await conference.saveSpeaker(), await conference.saveSpeaker()];
    const sessionId = await conference.saveSession({ speakerIds });
    await staff.run('deleteSpeaker', {
      orgId,
      eventId: conference.eventId,
      speakerId: speakerIds[0],
    });
    assert.deepEqual((await readSession(conference, sessionId)).speakerIds, [speakerIds[1]]);
  });

  test('saveSpeaker deletes a replaced photo', async () => {
    const { saveSpeaker } = await createConference();
    const photoUrl = await upload(staff, { use: 'speaker', orgId });
    const speakerId = await saveSpeaker({ photoUrl });
    await saveSpeaker({ speakerId, photoUrl: null });
    assert.equal(await readImage(world.ctx, { path: photoUrl }), null);
  });

  test('saveSpeaker refuses a new speaker at MAX_SPEAKERS', async () => {
    const { eventId, saveSpeaker } = await createConference();
    await seedRecords(MAX_SPEAKERS, (id) => getSpeakerPath(orgId, eventId, id), SPEAKER_DEFAULTS);
    await refused(saveSpeaker(), 'tooMany');
  });
});

describe('personalData', () => {
  const { agenda } = world.ctx.personalData;
  const star = { orgId, eventId: 'event', sessionId: 'session' };
  const getPath = ({ uid }) => getStarPath(uid, star.eventId, star.sessionId);

  test("collects the user's starred sessions", async () => {
    await world.store.set(getPath(member), star);
    assert.deepEqual(await agenda.collect(member.uid, world.ctx), {
      starredSessions: [{ ...star, id: 'event_session' }],
    });
  });

  test("erases only that user's starred sessions", async () => {
    await world.store.set(getPath(member), star);
    await world.store.set(getPath(staff), star);
    assert.equal(await agenda.erase(member, world.ctx), true);
    assert.equal(await world.store.get(getPath(member)), null);
    assert.ok(await world.store.get(getPath(staff)));
  });
});
