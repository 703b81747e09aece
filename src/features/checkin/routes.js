import AttendeesScreen from './screens/AttendeesScreen';
import CheckInScreen from './screens/CheckInScreen';
import CheckInSearchScreen from './screens/CheckInSearchScreen';
import EventReportScreen from './screens/EventReportScreen';

export default [
  {
    name: 'CheckIn',
    component: CheckInScreen,
    path: 'e/:orgId/:eventId/check-in',
    access: 'staff',
  },
  {
    name: 'CheckInSearch',
    component: CheckInSearchScreen,
    path: 'e/:orgId/:eventId/check-in/search',
    access: 'staff',
  },
  {
    name: 'EventReport',
    component: EventReportScreen,
    path: 'e/:orgId/:eventId/overview',
    access: 'staff',
  },
  {
    name: 'Attendees',
    component: AttendeesScreen,
    path: 'e/:orgId/:eventId/attendees',
    access: 'staff',
  },
];
