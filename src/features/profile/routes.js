import EditProfileScreen from './screens/EditProfileScreen';
import ProfileSetupScreen from './screens/ProfileSetupScreen';

export default [
  { name: 'ProfileSetup', getComponent: () => ProfileSetupScreen, path: 'setup', access: 'setup' },
  {
    name: 'EditProfile',
    getComponent: () => EditProfileScreen,
    path: 'me/profile',
    access: 'person',
  },
];
