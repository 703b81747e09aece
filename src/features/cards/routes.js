import CardHoldersScreen from './screens/CardHoldersScreen';
import CardLinkScreen from './screens/CardLinkScreen';
import CardRepliesScreen from './screens/CardRepliesScreen';
import EditCardScreen from './screens/EditCardScreen';
import HeldCardScreen from './screens/HeldCardScreen';
import MyCardScreen from './screens/MyCardScreen';
import ScanCardScreen from './screens/ScanCardScreen';

export default [
  { name: 'MyCard', getComponent: () => MyCardScreen, path: 'card', access: 'person' },
  { name: 'EditCard', getComponent: () => EditCardScreen, path: 'card/edit', access: 'person' },
  { name: 'ScanCard', getComponent: () => ScanCardScreen, path: 'card/scan', access: 'person' },
  {
    name: 'CardHolders',
    getComponent: () => CardHoldersScreen,
    path: 'card/holders',
    access: 'person',
  },
  {
    name: 'CardReplies',
    getComponent: () => CardRepliesScreen,
    path: 'card/replies',
    access: 'person',
  },
  { name: 'CardLink', getComponent: () => CardLinkScreen, path: 'c/:token', access: 'person' },
  {
    name: 'HeldCard',
    getComponent: () => HeldCardScreen,
    path: 'people/:contactId/card',
    access: 'person',
  },
];
