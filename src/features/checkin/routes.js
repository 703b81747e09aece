import AttendeesScreen from './screens/AttendeesScreen';
import CheckInScreen from './screens/CheckInScreen';
import CheckInSearchScreen from './screens/CheckInSearchScreen';
import EventReportScreen from './screens/EventReportScreen';

export default [
  {
    name: 'CheckIn',
    getComponent: () => CheckInScreen,
    path: 'e/:orgId/:eventId/check-in',
    access: 'staff',
  },
  {
    name: 'CheckInSearch',
    getComponent: () => CheckInSearchScreen,
    path: 'e/:orgId/:eventId/check-in/search',
    access: 'staff',
  },
  {
    name: 'EventReport',
    getComponent: () => EventReportScreen,
    path: 'e/:orgId/:eventId/overview',
    access: 'staff',
  },
  {
    name: 'Attendees',
    getComponent: () => AttendeesScreen,
    path: 'e/:orgId/:eventId/attendees',
    access: 'staff',
  },
];
