import { readContactFile } from '@lapel/functions/shared/contact-files/readContactFile';
import { MAX_FILE_MEGABYTES } from '@lapel/functions/shared/contact-files/readText';
import { MAX_IMPORTED_CONTACTS } from '@lapel/functions/shared/contact-files/record';
import { countOf } from '@lapel/functions/shared/text';
import FilePicker from '../components/FilePicker';
import ImportOutcome from '../components/ImportOutcome';
import ImportPreview from '../components/ImportPreview';
import { useImportFile } from '../hooks/useImportFile';
import { useImportWriter } from '../hooks/useImportWriter';

const TITLE = 'Import contacts';
const SOURCES = [
  { icon: 'logo-google', title: 'Google Contacts', hint: 'Export as Google CSV or vCard.' },
  { icon: 'logo-apple', title: 'iCloud or Mac', hint: 'Select people, then Export vCard.' },
  {
    icon: 'mail-outline',
    title: 'Outlook or Thunderbird',
    hint: 'Export the address book as CSV.',
  },
  { icon: 'logo-linkedin', title: 'LinkedIn', hint: 'Use Connections.csv from your data.' },
  {
    icon: 'grid-outline',
    title: 'Your own spreadsheet',
    hint: 'Save it as CSV, with any columns.',
  },
];
const LIMITS = `${countOf(MAX_IMPORTED_CONTACTS, 'contact')} and ${MAX_FILE_MEGABYTES}\u00a0MB`;
const INTRO = {
  icon: 'download-outline',
  title: 'Bring your contacts along',
  hint: `A vCard or CSV file, up to ${LIMITS}. You'll see a preview first.`,
  tips: SOURCES,
};

export default function ImportContactsScreen() {
  const importFile = useImportFile(readContactFile);
  const writer = useImportWriter();
  const { result } = importFile;

  if (writer.isStarted) {
    return <ImportOutcome title={TITLE} writer={writer} problems={result.problems} />;
  }
  if (result) {
    return <ImportPreview title={TITLE} importFile={importFile} onImport={writer.saveEntries} />;
  }
  return <FilePicker title={TITLE} importFile={importFile} intro={INTRO} />;
}
