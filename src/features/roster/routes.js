import EditTermScreen from './screens/EditTermScreen';
import RecordPaymentScreen from './screens/RecordPaymentScreen';
import RosterLogScreen from './screens/RosterLogScreen';
import RosterMemberScreen from './screens/RosterMemberScreen';
import RosterScreen from './screens/RosterScreen';

export default [
  { name: 'Roster', component: RosterScreen, path: 'roster', access: 'staff' },
  { name: 'RosterLog', component: RosterLogScreen, path: 'roster/log', access: 'staff' },
  {
    name: 'RosterMember',
    component: RosterMemberScreen,
    path: 'roster/members/:userId',
    access: 'staff',
  },
  {
    name: 'EditMemberTerm',
    component: EditTermScreen,
    path: 'roster/members/:userId/term',
    access: 'staff',
  },
  {
    name: 'RecordMemberPayment',
    component: RecordPaymentScreen,
    path: 'roster/members/:userId/payment',
    access: 'staff',
  },
];
