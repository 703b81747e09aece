import CreateOrganizationScreen from './screens/CreateOrganizationScreen';
import InviteScreen from './screens/InviteScreen';
import JoinScreen from './screens/JoinScreen';
import OrganizationsScreen from './screens/OrganizationsScreen';

export default [
  {
    name: 'Organizations',
    component: OrganizationsScreen,
    path: 'organizations',
    access: 'person',
  },
  {
    name: 'CreateOrganization',
    component: CreateOrganizationScreen,
    path: 'organizations/new',
    access: 'person',
  },
  { name: 'Join', component: JoinScreen, path: 'j/:code', access: 'person' },
  { name: 'Invite', component: InviteScreen, path: 'invite', access: 'staff' },
];
