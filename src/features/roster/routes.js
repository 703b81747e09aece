import EditTermScreen from './screens/EditTermScreen';
import RecordPaymentScreen from './screens/RecordPaymentScreen';
import RosterLogScreen from './screens/RosterLogScreen';
import RosterMemberScreen from './screens/RosterMemberScreen';
import RosterScreen from './screens/RosterScreen';

export default [
  { name: 'Roster', getComponent: () => RosterScreen, path: 'roster', access: 'staff' },
  { name: 'RosterLog', getComponent: () => RosterLogScreen, path: 'roster/log', access: 'staff' },
  {
    name: 'RosterMember',
    getComponent: () => RosterMemberScreen,
    path: 'roster/members/:userId',
    access: 'staff',
  },
  {
    name: 'EditMemberTerm',
    getComponent: () => EditTermScreen,
    path: 'roster/members/:userId/term',
    access: 'staff',
  },
  {
    name: 'RecordMemberPayment',
    getComponent: () => RecordPaymentScreen,
    path: 'roster/members/:userId/payment',
    access: 'staff',
  },
];
