import CodeScreen from './screens/CodeScreen';
import EmailScreen from './screens/EmailScreen';
import WelcomeScreen from './screens/WelcomeScreen';

export default [
  { name: 'Welcome', getComponent: () => WelcomeScreen, path: 'welcome', access: 'signedOut' },
  { name: 'SignInEmail', getComponent: () => EmailScreen, path: 'sign-in', access: 'signedOut' },
  {
    name: 'SignInCode',
    getComponent: () => CodeScreen,
    path: 'sign-in/:email',
    access: 'signedOut',
  },
];
