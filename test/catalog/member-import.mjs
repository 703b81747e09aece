import { pickFile } from '../e2e/contact-files/steps.mjs';

const buildCsv = (expiry) =>
  [
    'Name,Email,Member number,Tier,Expiry',
    `Ingrid Halvorsen,ingrid@ferries.example,00801,Professional,${expiry}`,
    'Kwame Boateng,kwame@streets.example,00802,Associate,05/06/2031',
    'Noor Rahman,noor at home,00803,Student,07/07/2031',
  ].join('\n');

const IMPORT = {
  route: 'ImportMembers',
  as: 'nora',
  link: '/import-members',
  shows: 'Move your members in',
};

export default [
  { ...IMPORT, name: 'Import members' },
  {
    ...IMPORT,
    name: 'Import members, ambiguous dates',
    async act(page) {
      await pickFile(page, { name: 'Members.csv', content: buildCsv('03/04/2031') });
      await page.getByText('Day first').waitFor();
    },
  },
  {
    ...IMPORT,
    name: 'Import members, preview',
    async act(page) {
      await pickFile(page, { name: 'Members.csv', content: buildCsv('31/03/2031') });
      await page.getByText('Ingrid Halvorsen').waitFor();
    },
  },
  {
    name: 'Invited members',
    route: 'InvitedMembers',
    as: 'nora',
    link: '/invited-members',
    shows: 'Declan Moss',
  },
  {
    name: 'Waiting membership',
    route: 'Organizations',
    as: 'bilal',
    link: '/organizations',
    shows: 'Membership 00088 is waiting for you.',
  },
];
