import IssueTicketScreen from './screens/IssueTicketScreen';
import ManageRegistrationScreen from './screens/ManageRegistrationScreen';
import MyTicketsScreen from './screens/MyTicketsScreen';
import RegisterScreen from './screens/RegisterScreen';
import TicketScreen from './screens/TicketScreen';

export default [
  {
    name: 'Register',
    component: RegisterScreen,
    path: 'e/:orgId/:eventId/register',
    access: 'member',
  },
  { name: 'MyTickets', component: MyTicketsScreen, path: 'tickets', access: 'person' },
  { name: 'Ticket', component: TicketScreen, path: 'tickets/:registrationId', access: 'person' },
  {
    name: 'IssueTicket',
    component: IssueTicketScreen,
    path: 'e/:orgId/:eventId/issue',
    access: 'staff',
  },
  {
    name: 'ManageRegistration',
    component: ManageRegistrationScreen,
    path: 'registrations/:orgId/:registrationId',
    access: 'staff',
  },
];
