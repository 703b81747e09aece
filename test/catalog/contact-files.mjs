import { pickFile } from '../e2e/contact-files/steps.mjs';
import { getButton } from '../e2e/support/locators.mjs';

const CSV_ROWS = [
  'Name,Company,Email,Mobile,City,Notes',
  'Ingrid Halvorsen,Fjord Ferries,ingrid@ferries.example,+47 21 93 01 10,Bergen,Electric fleet',
  'Kwame Boateng,Open Streets,kwame@streets.example,4.42079E+11,Leeds,',
  'Roberto Reyes,Port Authority,roberto@port.example,202-555-0163,,',
  ',,,,Porto,Lost the card',
  'Wen Li,Northshore Library,,,,',
  'Noor Rahman,Civic Data Lab,noor@civicdata.example,,Toronto,',
];

async function openPreview(page) {
  await pickFile(page, { name: 'Cities Forward leads.csv', content: CSV_ROWS.join('\n') });
  await page.getByText('Ingrid Halvorsen').waitFor();
}

async function openColumns(page) {
  await openPreview(page);
  await page.getByRole('button', { name: /Importing 5 of 6 columns/ }).click();
  await getButton(page, 'Done').waitFor();
}

async function pickWorkbook(page) {
  await pickFile(page, { name: 'Leads.xlsx', content: 'PK\x03\x04' });
  await page.getByRole('alert').waitFor();
}

async function selectFromAddressBook(page) {
  await getButton(page, 'Choose contacts').click();
  await page.getByRole('checkbox', { name: /Björn/ }).click();
}

const IMPORT = {
  route: 'ImportContacts',
  as: 'ada',
  link: '/contacts/import',
  shows: 'Bring your contacts along',
};
const ADDRESS_BOOK = {
  route: 'AddressBookImport',
  as: 'ada',
  link: '/contacts/from-phone',
  shows: 'You choose who',
};

export default [
  { ...IMPORT, name: 'Import contacts' },
  { ...IMPORT, name: 'Import contacts, refused', act: pickWorkbook },
  { ...IMPORT, name: 'Import contacts, preview', act: openPreview },
  { ...IMPORT, name: 'Import contacts, columns', act: openColumns },
  { ...ADDRESS_BOOK, name: 'From your phone' },
  { ...ADDRESS_BOOK, name: 'From your phone, choosing', act: selectFromAddressBook },
  {
    name: 'Duplicates',
    route: 'DuplicateContacts',
    as: 'ada',
    link: '/contacts/duplicates',
    shows: 'Rob Reyes',
  },
  {
    name: 'Merge contacts',
    route: 'MergeContacts',
    as: 'ada',
    link: '/contacts/merge?contactIds=roberto-reyes,rob-reyes',
    shows: 'After merging',
  },
  {
    name: 'Export contacts',
    route: 'ExportContacts',
    as: 'ada',
    link: '/contacts/export',
    shows: 'Include my notes',
  },
];
