import MembershipScreen from './screens/MembershipScreen';
import RenewScreen from './screens/RenewScreen';
import VerifyMemberScreen from './screens/VerifyMemberScreen';

export default [
  {
    name: 'Membership',
    getComponent: () => MembershipScreen,
    path: 'membership',
    access: 'member',
    tab: { icon: 'card' },
  },
  { name: 'Renew', getComponent: () => RenewScreen, path: 'membership/renew', access: 'member' },
  {
    name: 'VerifyMember',
    getComponent: () => VerifyMemberScreen,
    path: 'verify-member',
    access: 'staff',
  },
];
