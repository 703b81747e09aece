import CodeScreen from './screens/CodeScreen';
import EmailScreen from './screens/EmailScreen';
import WelcomeScreen from './screens/WelcomeScreen';

export default [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', access: 'signedOut' },
  { name: 'SignInEmail', component: EmailScreen, path: 'sign-in', access: 'signedOut' },
  { name: 'SignInCode', component: CodeScreen, path: 'sign-in/:email', access: 'signedOut' },
];
