import { buildLogByActorQuery, buildLogByMemberQuery } from '../../shared/queries/roster.js';
import { pathOf } from '../platform/index.js';

const MAX_COLLECTED_ENTRIES = 2000;
const ERASE_BATCH_SIZE = 200;

async function collectLogEntries(uid, { store }) {
  const entries = await store.find(buildLogByMemberQuery({ uid, limit: MAX_COLLECTED_ENTRIES }));
  return {
    membershipChanges: entries.map(({ orgId, action, details, createdAt }) => ({
      orgId,
      action,
      details,
      createdAt,
    })),
  };
}

/** Deletes the entries about `uid`, and anonymizes those that `uid` made as staff. */
async function eraseLogEntries({ uid }, { store }) {
  const subjectEntries = await store.find(buildLogByMemberQuery({ uid, limit: ERASE_BATCH_SIZE }));
  await store.batch((writer) => subjectEntries.forEach((entry) => writer.remove(pathOf(entry))));

  const actorEntries = await store.find(buildLogByActorQuery({ uid, limit: ERASE_BATCH_SIZE }));
  await store.batch((writer) => {
    for (const entry of actorEntries) {
      writer.update(pathOf(entry), { actorId: null, actorName: null });
    }
  });
  return subjectEntries.length < ERASE_BATCH_SIZE && actorEntries.length < ERASE_BATCH_SIZE;
}

export const personalData = { collect: collectLogEntries, erase: eraseLogEntries };
