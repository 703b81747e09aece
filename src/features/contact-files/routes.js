import AddressBookImportScreen from './screens/AddressBookImportScreen';
import DuplicateContactsScreen from './screens/DuplicateContactsScreen';
import ExportContactsScreen from './screens/ExportContactsScreen';
import ImportContactsScreen from './screens/ImportContactsScreen';
import MergeContactsScreen from './screens/MergeContactsScreen';

export default [
  {
    name: 'ImportContacts',
    component: ImportContactsScreen,
    path: 'contacts/import',
    access: 'person',
  },
  {
    name: 'AddressBookImport',
    component: AddressBookImportScreen,
    path: 'contacts/from-phone',
    access: 'person',
  },
  {
    name: 'DuplicateContacts',
    component: DuplicateContactsScreen,
    path: 'contacts/duplicates',
    access: 'person',
  },
  {
    name: 'MergeContacts',
    component: MergeContactsScreen,
    path: 'contacts/merge',
    access: 'person',
  },
  {
    name: 'ExportContacts',
    component: ExportContactsScreen,
    path: 'contacts/export',
    access: 'person',
  },
];
