import CardHoldersScreen from './screens/CardHoldersScreen';
import CardLinkScreen from './screens/CardLinkScreen';
import CardRepliesScreen from './screens/CardRepliesScreen';
import EditCardScreen from './screens/EditCardScreen';
import HeldCardScreen from './screens/HeldCardScreen';
import MyCardScreen from './screens/MyCardScreen';
import ScanCardScreen from './screens/ScanCardScreen';

export default [
  { name: 'MyCard', component: MyCardScreen, path: 'card', access: 'person' },
  { name: 'EditCard', component: EditCardScreen, path: 'card/edit', access: 'person' },
  { name: 'ScanCard', component: ScanCardScreen, path: 'card/scan', access: 'person' },
  { name: 'CardHolders', component: CardHoldersScreen, path: 'card/holders', access: 'person' },
  { name: 'CardReplies', component: CardRepliesScreen, path: 'card/replies', access: 'person' },
  { name: 'CardLink', component: CardLinkScreen, path: 'c/:token', access: 'person' },
  { name: 'HeldCard', component: HeldCardScreen, path: 'people/:contactId/card', access: 'person' },
];
