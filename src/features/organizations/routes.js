import CloseOrganizationScreen from './screens/CloseOrganizationScreen';
import CreateOrganizationScreen from './screens/CreateOrganizationScreen';
import EditTierScreen from './screens/EditTierScreen';
import InviteScreen from './screens/InviteScreen';
import JoinScreen from './screens/JoinScreen';
import JoinSettingsScreen from './screens/JoinSettingsScreen';
import ManageOrganizationScreen from './screens/ManageOrganizationScreen';
import OrganizationDetailsScreen from './screens/OrganizationDetailsScreen';
import OrganizationsScreen from './screens/OrganizationsScreen';
import TiersScreen from './screens/TiersScreen';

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
  {
    name: 'ManageOrganization',
    component: ManageOrganizationScreen,
    path: 'manage',
    access: 'staff',
  },
  {
    name: 'OrganizationDetails',
    component: OrganizationDetailsScreen,
    path: 'manage/details',
    access: 'staff',
  },
  { name: 'JoinSettings', component: JoinSettingsScreen, path: 'manage/joining', access: 'staff' },
  { name: 'Tiers', component: TiersScreen, path: 'manage/tiers', access: 'staff' },
  { name: 'EditTier', component: EditTierScreen, path: 'manage/tier/:tierId?', access: 'staff' },
  {
    name: 'CloseOrganization',
    component: CloseOrganizationScreen,
    path: 'manage/close',
    access: 'staff',
  },
];
