import BlockedPeopleScreen from './screens/BlockedPeopleScreen';
import ConfirmDeletionScreen from './screens/ConfirmDeletionScreen';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import DownloadDataScreen from './screens/DownloadDataScreen';

export default [
  { name: 'BlockedPeople', component: BlockedPeopleScreen, path: 'me/blocked', access: 'person' },
  { name: 'DownloadData', component: DownloadDataScreen, path: 'me/data', access: 'person' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'me/delete', access: 'person' },
  {
    name: 'ConfirmDeletion',
    component: ConfirmDeletionScreen,
    path: 'me/delete/confirm',
    access: 'person',
  },
];
