import { createConnection } from '../../../functions/shared/contacts/connection.js';
import { createNote } from '../../../functions/shared/contacts/note.js';
import { DAY } from '../../../functions/shared/dates.js';
import { getConnectionPath, getNotePath } from '../../../functions/shared/paths/contacts.js';
import { serverTime } from '../../../functions/src/platform/index.js';

const OWNER_ID = 'ada';

const CONTACTS_BY_ID = {
  'roberto-reyes': {
    name: 'Roberto Reyes',
    jobTitle: 'Harbormaster',
    company: 'Port Authority',
    phones: ['+1 202 555 0163'],
    tags: ['waterfront'],
    note: 'Can arrange a boat tour of the new piers.',
    daysAgo: 120,
  },
  'rob-reyes': {
    name: 'Rob Reyes',
    emails: ['rob@port.example'],
    phones: ['(202) 555-0163'],
    tags: ['transit'],
    note: 'Wants the ferry stop in the corridor study.',
    daysAgo: 30,
  },
  'wen-li-library': { name: 'Wen Li', company: 'Northshore Library', daysAgo: 200 },
  'wen-li-eastgate': { name: 'Wen Li', company: 'Eastgate Design Institute', daysAgo: 45 },
};

export default function addDuplicateContacts({ store, now }) {
  return store.batch((writer) => {
    for (const [id, { note, daysAgo, ...fields }] of Object.entries(CONTACTS_BY_ID)) {
      const createdAt = now - daysAgo * DAY;
      const updatedAt = serverTime();
      const connection = createConnection({ ...fields, ownerId: OWNER_ID, now: createdAt });
      writer.set(getConnectionPath(OWNER_ID, id), { ...connection, updatedAt });
      if (!note) continue;
      const record = createNote({ contact: { id, ...fields }, text: note, now: createdAt });
      writer.set(getNotePath(OWNER_ID, `${id}-note`), { ...record, updatedAt });
    }
  });
}
