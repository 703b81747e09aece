import BlockedPeopleScreen from './screens/BlockedPeopleScreen';
import ConfirmDeletionScreen from './screens/ConfirmDeletionScreen';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import DownloadDataScreen from './screens/DownloadDataScreen';

export default [
  {
    name: 'BlockedPeople',
    getComponent: () => BlockedPeopleScreen,
    path: 'me/blocked',
    access: 'person',
  },
  {
    name: 'DownloadData',
    getComponent: () => DownloadDataScreen,
    path: 'me/data',
    access: 'person',
  },
  {
    name: 'DeleteAccount',
    getComponent: () => DeleteAccountScreen,
    path: 'me/delete',
    access: 'person',
  },
  {
    name: 'ConfirmDeletion',
    getComponent: () => ConfirmDeletionScreen,
    path: 'me/delete/confirm',
    access: 'person',
  },
];
