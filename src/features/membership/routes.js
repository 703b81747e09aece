import MembershipScreen from './screens/MembershipScreen';
import RenewScreen from './screens/RenewScreen';
import VerifyMemberScreen from './screens/VerifyMemberScreen';

export default [
  {
    name: 'Membership',
    component: MembershipScreen,
    path: 'membership',
    access: 'member',
    tab: { icon: 'card' },
  },
  { name: 'Renew', component: RenewScreen, path: 'membership/renew', access: 'member' },
  { name: 'VerifyMember', component: VerifyMemberScreen, path: 'verify-member', access: 'staff' },
];
