import { lapelDev } from '../lapelDev';
import { askFor } from './permission';
import { showSystemSheet } from './systemSheet';

const BLANK = { name: '', company: '', jobTitle: '', emails: [], phones: [], urls: [] };

const SAMPLE = [
  {
    name: 'Amara Diallo',
    company: 'Riverside Trust',
    jobTitle: 'Programme Director',
    emails: ['amara@riverside.example'],
    phones: ['+1 202 555 0171'],
  },
  {
    name: 'Björn Åkesson',
    company: 'Nordkart',
    jobTitle: 'Cartographer',
    emails: ['bjorn@nordkart.example', 'bjorn@home.example'],
    urls: ['https://nordkart.example'],
  },
  { name: 'Dee', phones: ['(202) 555-0188'] },
  { company: 'Harbor Print Shop', phones: ['+1 202 555 0126'] },
  {
    name: "Siobhán O'Rourke",
    jobTitle: 'Architect',
    emails: ['siobhan@orourke.example'],
    phones: ['+44 20 7946 0321'],
  },
  { name: '王芳', company: 'Eastgate Design Institute', emails: ['fang.wang@eastgate.example'] },
];

export const addressBook = {
  async save(person) {
    askFor('contacts', 'save this person');
    lapelDev.savedContacts.push(person);
    const { name, jobTitle, company, emails, phones, urls } = person;
    const lines = [jobTitle, company, emails, phones, urls].flat();
    await showSystemSheet({ name: 'Saved to the address book', title: name, lines });
  },
  async read() {
    askFor('contacts', 'import them');
    const people = [...SAMPLE, ...lapelDev.savedContacts];
    return people.map((person, index) => ({ ...BLANK, ...person, id: `entry-${index}` }));
  },
};
