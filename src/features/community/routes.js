import CommunityScreen from './screens/CommunityScreen';

export default [
  {
    name: 'Community',
    component: CommunityScreen,
    path: 'community',
    access: 'person',
    tab: { icon: 'people' },
  },
];
