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
    act: (page) => page.getByRole('button', { name: 'Appearance' }).click(),
  },
  {
    name: 'Unsent changes',
    route: 'UnsentChanges',
    as: 'ada',
    link: '/unsent',
    shows: 'Everything is sent.',
  },
];
