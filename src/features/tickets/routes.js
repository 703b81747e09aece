import IssueTicketScreen from './screens/IssueTicketScreen';
import ManageRegistrationScreen from './screens/ManageRegistrationScreen';
import MyTicketsScreen from './screens/MyTicketsScreen';
import RegisterScreen from './screens/RegisterScreen';
import TicketScreen from './screens/TicketScreen';

export default [
  {
    name: 'Register',
    getComponent: () => RegisterScreen,
    path: 'e/:orgId/:eventId/register',
    access: 'member',
  },
  { name: 'MyTickets', getComponent: () => MyTicketsScreen, path: 'tickets', access: 'person' },
  {
    name: 'Ticket',
    getComponent: () => TicketScreen,
    path: 'tickets/:registrationId',
    access: 'person',
  },
  {
    name: 'IssueTicket',
    getComponent: () => IssueTicketScreen,
    path: 'e/:orgId/:eventId/issue',
    access: 'staff',
  },
  {
    name: 'ManageRegistration',
    getComponent: () => ManageRegistrationScreen,
    path: 'registrations/:orgId/:registrationId',
    access: 'staff',
  },
];
