import EditProfileScreen from './screens/EditProfileScreen';
import ProfileSetupScreen from './screens/ProfileSetupScreen';

export default [
  { name: 'ProfileSetup', component: ProfileSetupScreen, path: 'setup', access: 'setup' },
  { name: 'EditProfile', component: EditProfileScreen, path: 'me/profile', access: 'person' },
];
