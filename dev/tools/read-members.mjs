// Prints what the app's member importer reads from a CSV file.
import {
  NO_MEMBERS_FOUND,
  readMemberFile,
} from '../../functions/shared/member-import/readMemberFile.js';
import { runFileReaderCli } from './fileReaderCli.mjs';

await runFileReaderCli({
  readRecordFile: readMemberFile,
  listName: 'members',
  emptyMessage: NO_MEMBERS_FOUND,
  formatRecord: ({ name, email, memberNumber, tier, expiryDate }) => ({
    name,
    email,
    memberNumber: memberNumber || null,
    tier: tier || null,
    expiryDate,
  }),
});
