import { writeContactFile } from '@lapel/functions/shared/contact-files/writeContactFile';
import { dateIn } from '@lapel/functions/shared/dates';
import { runTaskInSlices } from '@lapel/functions/shared/tasks';
import { fold } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { toast } from '../../../components';
import { isRefusal, useDevice } from '../../../data';
import { useContactsById } from './useContactsById';

const EXPORT_FAILED = "The file couldn't be shared. Check your phone's free space and try again.";

function sortByName(contacts) {
  const entries = contacts.map((contact) => ({ contact, sortKey: fold(contact.name) }));
  entries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  return entries.map(({ contact }) => contact);
}

function buildFileName(contacts, extension) {
  if (contacts.length === 1) return `${contacts[0].name}.${extension}`;
  return `Lapel contacts ${dateIn(undefined, Date.now())}.${extension}`;
}

export function useContactExport(contactIds) {
  const { share } = useDevice();
  const query = useContactsById(contactIds);
  const [format, setFormat] = useState('vcard');
  const [includeNotes, setIncludeNotes] = useState(false);
  const [isExporting, setExporting] = useState(false);

  async function exportContacts() {
    setExporting(true);
    try {
      const task = writeContactFile(sortByName(query.data), { format, includeNotes });
      const { text, extension, mimeType } = await runTaskInSlices(task);
      await share.file({ name: buildFileName(query.data, extension), mimeType, text });
    } catch (error) {
      toast.error(isRefusal(error) ? error : EXPORT_FAILED);
    } finally {
      setExporting(false);
    }
  }

  return { query, format, setFormat, includeNotes, setIncludeNotes, isExporting, exportContacts };
}
