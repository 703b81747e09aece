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
    getComponent: () => OrganizationsScreen,
    path: 'organizations',
    access: 'person',
  },
  {
    name: 'CreateOrganization',
    getComponent: () => CreateOrganizationScreen,
    path: 'organizations/new',
    access: 'person',
  },
  { name: 'Join', getComponent: () => JoinScreen, path: 'j/:code', access: 'person' },
  { name: 'Invite', getComponent: () => InviteScreen, path: 'invite', access: 'staff' },
  {
    name: 'ManageOrganization',
    getComponent: () => ManageOrganizationScreen,
    path: 'manage',
    access: 'staff',
  },
  {
    name: 'OrganizationDetails',
    getComponent: () => OrganizationDetailsScreen,
    path: 'manage/details',
    access: 'staff',
  },
  {
    name: 'JoinSettings',
    getComponent: () => JoinSettingsScreen,
    path: 'manage/joining',
    access: 'staff',
  },
  { name: 'Tiers', getComponent: () => TiersScreen, path: 'manage/tiers', access: 'staff' },
  {
    name: 'EditTier',
    getComponent: () => EditTierScreen,
    path: 'manage/tier/:tierId?',
    access: 'staff',
  },
  {
    name: 'CloseOrganization',
    getComponent: () => CloseOrganizationScreen,
    path: 'manage/close',
    access: 'staff',
  },
];
