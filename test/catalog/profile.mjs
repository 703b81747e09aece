export default [
  { name: 'Profile setup', route: 'ProfileSetup', as: 'unnamed', link: '/', shows: 'Save profile' },
  {
    name: 'Edit profile',
    route: 'EditProfile',
    as: 'ada',
    link: '/me/profile',
    shows: 'Save profile',
  },
  {
    name: 'Edit profile, bio and links',
    route: 'EditProfile',
    as: 'ada',
    link: '/me/profile',
    shows: 'Save profile',
    act: (page) => page.getByRole('button', { name: 'Add a link' }).scrollIntoViewIfNeeded(),
  },
];
