const BLOCKED_PEOPLE = { route: 'BlockedPeople', link: '/me/blocked' };

export default [
  { name: 'Blocked people', ...BLOCKED_PEOPLE, as: 'ada', shows: 'Ben Whitfield' },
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
  {
    name: 'Delete my account',
    route: 'DeleteAccount',
    as: 'ada',
    link: '/me/delete',
    shows: "What's deleted",
  },
  {
    name: 'Confirm deletion',
    route: 'ConfirmDeletion',
    as: 'ada',
    link: '/me/delete/confirm',
    shows: 'Delete my account for good',
  },
];
