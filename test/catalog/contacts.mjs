import { getContactLink } from '../../functions/shared/contacts/connection.js';

const createProfileEntry = (contactId, shows) => ({
  route: 'Contact',
  as: 'ada',
  link: getContactLink(contactId),
  shows,
});

export default [
  { name: 'Contact', ...createProfileEntry('alvaro', 'Planning service for people') },
  {
    name: 'Contact, details',
    ...createProfileEntry('alvaro', 'Planning service for people'),
    act: (page) => page.getByRole('heading', { name: 'About' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'Contact, edit note',
    ...createProfileEntry('alvaro', 'Cycles everywhere'),
    act: (page) => page.getByRole('button', { name: 'Cycles everywhere' }).click(),
  },
  {
    name: 'Contact, tags',
    ...createProfileEntry('alvaro', 'possible speaker'),
    act: (page) => page.getByRole('button', { name: 'Edit tags' }).click(),
  },
  {
    name: 'Contact, no account',
    ...createProfileEntry('hanna-mueller', 'Network Planner'),
    act: (page) => page.getByRole('textbox', { name: 'Add a note' }).fill('Visiting in May'),
  },
  { name: 'Contact, long name', ...createProfileEntry('maria', 'No notes yet') },
  { name: 'Contact, not saved', ...createProfileEntry('farah', 'Save to contacts') },
  { name: 'Contact, unavailable', ...createProfileEntry('victor', "This profile isn't available") },
  {
    name: 'New contact',
    route: 'EditContact',
    as: 'ada',
    link: '/contacts/edit',
    shows: 'New contact',
  },
  {
    name: 'Edit contact',
    route: 'EditContact',
    as: 'ada',
    link: '/contacts/edit?contactId=hanna-mueller',
    shows: 'Add another phone',
  },
  { name: 'Tags', route: 'ContactTags', as: 'ada', link: '/contacts/tags', shows: 'transit' },
];
