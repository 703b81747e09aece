import HomeScreen from './screens/HomeScreen';

export default [
  { name: 'Home', component: HomeScreen, path: 'home', access: 'member', tab: { icon: 'home' } },
];
