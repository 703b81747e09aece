import { createConnection } from '../../../functions/shared/contacts/connection.js';
import { createNote } from '../../../functions/shared/contacts/note.js';
import { addDays, dateIn, DAY } from '../../../functions/shared/dates.js';
import { getConnectionPath, getNotePath } from '../../../functions/shared/paths/contacts.js';
import { serverTime } from '../../../functions/src/platform/index.js';
import { sampleContacts } from '../contacts.mjs';
import { northshore } from '../organizations.mjs';
import { person } from '../people.mjs';

const OWNER_ID = 'ada';

function getAccountFields(contactId) {
  const account = person(contactId);
  if (!account) return {};
  const { name, jobTitle, company } = account;
  return { contactUserId: contactId, name, jobTitle, company };
}

function addContact(writer, contactId, sample, now) {
  const { metDaysAgo, followUpInDays, notes = [], ...fields } = sample;
  const today = dateIn(northshore.timezone, now);
  const connection = createConnection({
    ...getAccountFields(contactId),
    ...fields,
    metOn: addDays(today, -metDaysAgo),
    followUpAt: followUpInDays === undefined ? null : addDays(today, followUpInDays),
    ownerId: OWNER_ID,
    now: now - metDaysAgo * DAY,
  });
  writer.set(getConnectionPath(OWNER_ID, contactId), { ...connection, updatedAt: serverTime() });

  const contact = { id: contactId, name: connection.name };
  notes.forEach(([daysAgo, kind, text], index) => {
    const note = createNote({ contact, kind, text, now: now - daysAgo * DAY });
    writer.set(getNotePath(OWNER_ID, `${contactId}-${index}`), {
      ...note,
      updatedAt: serverTime(),
    });
  });
}

export default function addContacts({ store, now }) {
  return store.batch((writer) => {
    for (const [contactId, sample] of Object.entries(sampleContacts)) {
      addContact(writer, contactId, sample, now);
    }
  });
}
