// Prints what the app's contact importer reads from a vCard or CSV file.
import {
  NO_CONTACTS_FOUND,
  readContactFile,
} from '../../functions/shared/contact-files/readContactFile.js';
import { runFileReaderCli } from './fileReaderCli.mjs';

await runFileReaderCli({
  readRecordFile: readContactFile,
  listName: 'contacts',
  emptyMessage: NO_CONTACTS_FOUND,
  formatRecord: ({ name, emails, phones, company, jobTitle, notes }) => ({
    name,
    emails,
    phones,
    company: company || null,
    jobTitle: jobTitle || null,
    notes: notes.map(({ text }) => text),
  }),
});
