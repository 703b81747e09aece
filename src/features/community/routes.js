import CommunityScreen from './screens/CommunityScreen';

export default [
  {
    name: 'Community',
    getComponent: () => CommunityScreen,
    path: 'community',
    access: 'person',
    tab: { icon: 'people' },
  },
];
