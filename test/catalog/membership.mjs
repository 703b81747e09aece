const buildTabEntry = (name, as, shows) => ({
  name,
  route: 'Membership',
  as,
  link: '/membership',
  shows,
});
const buildStaffEntry = (name, route, link, shows) => ({ name, route, as: 'nora', link, shows });

export default [
  buildTabEntry('Membership, active', 'ada', 'Renew · $95 a year'),
  buildTabEntry('Membership, grace', 'colm', 'Your benefits'),
  buildTabEntry('Membership, expired', 'marcus', 'Renew · $95 a year'),
  buildTabEntry('Membership, awaiting approval', 'zoe', 'Staff have your request'),
  buildTabEntry('Membership, awaiting payment', 'sam', 'Join · $95 a year'),
  buildTabEntry('Membership, guest', 'quinn', 'Guest'),
  buildTabEntry('Membership, long name', 'maria', 'Your benefits'),
  { name: 'Renew', route: 'Renew', as: 'ada', link: '/membership/renew', shows: 'Pay $95' },
  buildStaffEntry('Verify a card', 'VerifyMember', '/verify-member', 'Search the roster'),
  {
    ...buildStaffEntry(
      'Verify a card, refused',
      'VerifyMember',
      '/verify-member',
      'Search the roster',
    ),
    async act(page, phone) {
      await phone.showToCamera('not a card');
      await page.getByText('Not valid').waitFor();
    },
  },
  buildStaffEntry('Manage', 'ManageOrganization', '/manage', '41 members on the roster'),
  buildStaffEntry('Organization details', 'OrganizationDetails', '/manage/details', 'Save details'),
  buildStaffEntry('How people join', 'JoinSettings', '/manage/joining', 'What happens'),
  buildStaffEntry('Tiers', 'Tiers', '/manage/tiers', '$25 a year · 3 members'),
  buildStaffEntry('Edit tier', 'EditTier', '/manage/tier/professional', 'Save tier'),
  buildStaffEntry('Close organization', 'CloseOrganization', '/manage/close', 'Close for good'),
];
