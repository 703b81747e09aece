import AddressBookImportScreen from './screens/AddressBookImportScreen';
import DuplicateContactsScreen from './screens/DuplicateContactsScreen';
import ExportContactsScreen from './screens/ExportContactsScreen';
import ImportContactsScreen from './screens/ImportContactsScreen';
import MergeContactsScreen from './screens/MergeContactsScreen';

export default [
  {
    name: 'ImportContacts',
    getComponent: () => ImportContactsScreen,
    path: 'contacts/import',
    access: 'person',
  },
  {
    name: 'AddressBookImport',
    getComponent: () => AddressBookImportScreen,
    path: 'contacts/from-phone',
    access: 'person',
  },
  {
    name: 'DuplicateContacts',
    getComponent: () => DuplicateContactsScreen,
    path: 'contacts/duplicates',
    access: 'person',
  },
  {
    name: 'MergeContacts',
    getComponent: () => MergeContactsScreen,
    path: 'contacts/merge',
    access: 'person',
  },
  {
    name: 'ExportContacts',
    getComponent: () => ExportContactsScreen,
    path: 'contacts/export',
    access: 'person',
  },
];
