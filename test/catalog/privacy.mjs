const BLOCKED_PEOPLE = { route: 'BlockedPeople', link: '/me/blocked' };
const DELETE_ACCOUNT = { route: 'DeleteAccount', link: '/me/delete', shows: "What's deleted" };

export default [
  { name: 'Blocked people', ...BLOCKED_PEOPLE, as: 'ada', shows: 'Emeka Eze' },
  {
    name: 'Blocked people, none',
    ...BLOCKED_PEOPLE,
    as: 'mei',
    shows: "You haven't blocked anyone",
  },
  {
    name: 'Download my data',
    route: 'DownloadData',
    as: 'ada',
    link: '/me/data',
    shows: 'Get my file',
  },
  { name: 'Delete my account', ...DELETE_ACCOUNT, as: 'ada' },
  {
    name: 'Delete my account, last staff',
    ...DELETE_ACCOUNT,
    as: 'jurgen',
    async act(page) {
      await page.getByRole('button', { name: 'Email me a code' }).click();
      await page.getByText("You're the only staff member").waitFor();
    },
  },
  {
    name: 'Confirm deletion',
    route: 'ConfirmDeletion',
    as: 'ada',
    link: '/me/delete/confirm',
    shows: 'Delete my account for good',
  },
];
