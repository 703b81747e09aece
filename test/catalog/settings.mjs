async function openModal(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').waitFor();
}

export default [
  { name: 'Me', route: 'Me', as: 'ada', link: '/me', shows: 'ada@lapel.example' },
  { name: 'Me, long name', route: 'Me', as: 'maria', link: '/me', shows: 'maria@lapel.example' },
  { name: 'Me, staff', route: 'Me', as: 'nora', link: '/me', shows: 'Manage Northshore Planners' },
  {
    name: 'Appearance',
    route: 'Me',
    as: 'ada',
    link: '/me',
    shows: 'Appearance',
    audit: true,
    act: (page) => openModal(page, 'Appearance'),
  },
  {
    name: 'Sign out',
    route: 'Me',
    as: 'ada',
    link: '/me',
    shows: 'Sign out',
    audit: true,
    act: (page) => openModal(page, 'Sign out'),
  },
  {
    name: 'Unsent changes',
    route: 'UnsentChanges',
    as: 'ada',
    link: '/unsent',
    shows: 'Everything is sent',
  },
];
