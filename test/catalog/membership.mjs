import { MEI_CARD_TOKEN, northshore } from '../../dev/sample/organizations.mjs';
import { formatMembershipCode } from '../../functions/shared/membershipCard.js';

const MEI_CARD_CODE = formatMembershipCode({ orgId: northshore.id, cardToken: MEI_CARD_TOKEN });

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
      'Verify a card, valid',
      'VerifyMember',
      '/verify-member',
      'Search the roster',
    ),
    async act(page, phone) {
      await phone.showToCamera(MEI_CARD_CODE);
      await page.getByText('Active member').waitFor();
    },
  },
  buildStaffEntry('Manage', 'ManageOrganization', '/manage', '41 members on the roster'),
  buildStaffEntry('Organization details', 'OrganizationDetails', '/manage/details', 'Save details'),
  buildStaffEntry('How people join', 'JoinSettings', '/manage/joining', 'What happens'),
  buildStaffEntry('Tiers', 'Tiers', '/manage/tiers', '$25 a year · 3 members'),
  buildStaffEntry('Edit tier', 'EditTier', '/manage/tier/professional', 'Save tier'),
  buildStaffEntry('Close organization', 'CloseOrganization', '/manage/close', 'Close for good'),
];
