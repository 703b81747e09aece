import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../components';
import { SORT_OPTIONS } from '../services/contactSections';

const SELECT = 'select';

// Apart from `SELECT`, each value is a route name.
const IMPORT_OPTION = {
  value: 'ImportContacts',
  label: 'Import a file',
  hint: 'vCard or CSV, such as a LinkedIn export',
  icon: 'document-attach-outline',
};

const ADD_OPTIONS = [
  { value: 'ScanCard', label: 'Scan a card', icon: 'scan-outline' },
  { value: 'EditContact', label: 'Add by hand', icon: 'create-outline' },
  {
    value: 'AddressBookImport',
    label: "From your phone's contacts",
    icon: 'phone-portrait-outline',
  },
  IMPORT_OPTION,
];

const MORE_OPTIONS = [
  { value: SELECT, label: 'Select contacts', icon: 'checkmark-circle-outline' },
  { value: 'ContactTags', label: 'Manage tags', icon: 'pricetags-outline' },
  { value: 'DuplicateContacts', label: 'Find duplicates', icon: 'git-merge-outline' },
  IMPORT_OPTION,
  { value: 'ExportContacts', label: 'Export contacts', icon: 'share-outline' },
];

export function useListMenus({ sortOrder, onSortOrderChange, onStartSelection }) {
  const navigation = useNavigation();
  const { choose } = useDialogs();

  async function openAddMenu() {
    const routeName = await choose({ title: 'Add a contact', options: ADD_OPTIONS });
    if (routeName) navigation.navigate(routeName);
  }

  async function openSortMenu() {
    const nextOrder = await choose({ title: 'Sort by', options: SORT_OPTIONS, value: sortOrder });
    if (nextOrder) onSortOrderChange(nextOrder);
  }

  async function openMoreMenu() {
    const choice = await choose({ title: 'My contacts', options: MORE_OPTIONS });
    if (choice === SELECT) onStartSelection();
    else if (choice) navigation.navigate(choice);
  }

  return { openAddMenu, openSortMenu, openMoreMenu };
}
