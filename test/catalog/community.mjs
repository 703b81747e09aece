const DIRECTORY = { route: 'Community', link: '/community?pane=directory' };
const MY_CONTACTS = {
  route: 'Community',
  as: 'ada',
  link: '/community?pane=contacts',
  shows: 'Álvaro Núñez',
};

const pressButton = (page, name) => page.getByRole('button', { name }).click();

export default [
  { ...DIRECTORY, name: 'Directory', as: 'ada', shows: 'Bea Lindqvist' },
  {
    ...DIRECTORY,
    name: 'Directory, hidden viewer',
    as: 'gus',
    shows: "You're hidden from the directory.",
  },
  {
    ...DIRECTORY,
    name: 'Directory, expired viewer',
    as: 'marcus',
    shows: 'The directory is for members',
  },
  { ...MY_CONTACTS, name: 'My contacts', audit: true },
  { ...MY_CONTACTS, name: 'My contacts, none', as: 'victor', shows: 'No contacts yet' },
  { ...MY_CONTACTS, name: 'My contacts, tagged', link: '/community?pane=contacts&tag=transit' },
  {
    ...MY_CONTACTS,
    name: 'My contacts, tag filter',
    act: (page) => pressButton(page, 'Tag: Any tag'),
  },
  {
    ...MY_CONTACTS,
    name: 'My contacts, empty search',
    act: (page) => page.getByRole('searchbox').focus(),
  },
  {
    ...MY_CONTACTS,
    name: 'My contacts, search',
    act: (page) => page.getByRole('searchbox').fill('bus'),
  },
  {
    ...MY_CONTACTS,
    name: 'My contacts, add menu',
    act: (page) => pressButton(page, 'Add a contact'),
  },
  {
    ...MY_CONTACTS,
    name: 'My contacts, selection',
    async act(page) {
      await pressButton(page, 'More options');
      await pressButton(page, 'Select contacts');
      await page.getByRole('checkbox', { name: 'Bea Lindqvist' }).click();
      await page.getByRole('checkbox', { name: 'Bilal Haddad' }).click();
    },
  },
];
