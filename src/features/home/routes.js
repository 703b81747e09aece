import HomeScreen from './screens/HomeScreen';

export default [
  {
    name: 'Home',
    getComponent: () => HomeScreen,
    path: 'home',
    access: 'member',
    tab: { icon: 'home' },
  },
];
