import { groupBy } from '../../shared/collections.js';
import { DUE_CONTACTS_LINK, getContactLink } from '../../shared/contacts/connection.js';
import { mergeContactDetails } from '../../shared/contacts/details.js';
import { getDueDate, planReminder } from '../../shared/contacts/followUps.js';
import { isTimeZone } from '../../shared/dates.js';
import { getHeldCardPath } from '../../shared/paths/contacts.js';
import { preferencesPath } from '../../shared/paths/core.js';
import { roleLine } from '../../shared/profile.js';
import { buildDueRemindersQuery, buildLatestNoteQuery } from '../../shared/queries/contacts.js';
import { compareText } from '../../shared/text.js';
import { queueNotification } from '../notifications/index.js';
import { pathOf } from '../platform/index.js';

const BATCH_SIZE = 100;
const MAX_BATCHES_PER_SWEEP = 10;

/** Parsed from users/{uid}/connections/{id}, because a partial record has no `ownerId`. */
export const getOwnerId = (connection) => pathOf(connection).split('/')[1];

async function readLastNoteAt(tx, uid, connection) {
  if (connection.followUpAt || !connection.keepInTouchDays) return null;
  const [note] = await tx.find(buildLatestNoteQuery({ uid, contactId: connection.id }));
  return note?.notedAt ?? null;
}

async function readReminder(tx, connection, now) {
  const uid = getOwnerId(connection);
  const [preferences, lastNoteAt] = await Promise.all([
    tx.get(preferencesPath(uid)),
    readLastNoteAt(tx, uid, connection),
  ]);
  const timezone = isTimeZone(preferences?.timezone) ? preferences.timezone : 'UTC';
  const dueDate = getDueDate({ ...connection, lastNoteAt }, timezone);
  const { isDue, remindAt } = planReminder({ dueDate, timezone, now });
  if (!isDue) return { connection, remindAt };

  const contact = mergeContactDetails(
    connection,
    await tx.get(getHeldCardPath(uid, connection.id)),
  );
  return { connection, remindAt, followUp: { uid, contact, dueDate } };
}

/** Contains no note text, since a push is shown on the lock screen. */
function describeContacts(contacts) {
  if (contacts.length > 1) {
    const names = contacts.map(({ name }) => name).sort(compareText);
    return { title: 'You have follow-ups today', body: names.join(', '), link: DUE_CONTACTS_LINK };
  }
  const [contact] = contacts;
  return {
    title: `${contact.followUpAt ? 'Follow up' : 'Get in touch'} with ${contact.name} today`,
    body: roleLine(contact),
    link: getContactLink(contact.id),
  };
}

/** `followUps` have one `uid` and `dueDate`. The `cause` allows one notification per user and day. */
function buildNotification(followUps) {
  const [{ uid, dueDate }] = followUps;
  return {
    userIds: [uid],
    cause: `followUp/${uid}/${dueDate}`,
    kind: 'followUp',
    ...describeContacts(followUps.map(({ contact }) => contact)),
  };
}

/** A full page may end within one owner's Connections, so that owner waits for the next batch. */
function selectBatch(page) {
  if (page.length < BATCH_SIZE) return page;
  const lastOwnerId = getOwnerId(page.at(-1));
  const connections = page.filter((connection) => getOwnerId(connection) !== lastOwnerId);
  return connections.length > 0 ? connections : page;
}

/** Returns true if more Connections may be due. */
async function processBatch(tx, ctx) {
  const page = await tx.find(buildDueRemindersQuery({ now: ctx.now, limit: BATCH_SIZE }));
  const reminders = await Promise.all(
    selectBatch(page).map((connection) => readReminder(tx, connection, ctx.now)),
  );
  for (const { connection, remindAt } of reminders) {
    // `updatedAt` stays as it is, so that devices don't sync the record again.
    tx.update(pathOf(connection), { remindAt });
  }
  const dueFollowUps = reminders.map(({ followUp }) => followUp).filter(Boolean);
  for (const followUps of groupBy(dueFollowUps, ({ uid }) => uid).values()) {
    queueNotification(tx, ctx, buildNotification(followUps));
  }
  return page.length === BATCH_SIZE;
}

/** Notifies or reschedules each Connection whose `remindAt` has passed. */
export async function sendFollowUpReminders(ctx) {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_SWEEP; batchIndex += 1) {
    const hasMore = await ctx.store.transaction((tx) => processBatch(tx, ctx));
    if (!hasMore) return;
  }
}
