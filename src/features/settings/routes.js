import { createElement } from 'react';
import MyAvatar from './components/MyAvatar';
import MeScreen from './screens/MeScreen';
import UnsentChangesScreen from './screens/UnsentChangesScreen';

export default [
  {
    name: 'Me',
    getComponent: () => MeScreen,
    path: 'me',
    access: 'person',
    tab: { renderIcon: ({ size }) => createElement(MyAvatar, { size }) },
  },
  {
    name: 'UnsentChanges',
    getComponent: () => UnsentChangesScreen,
    path: 'unsent',
    access: 'person',
  },
];
