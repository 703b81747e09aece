import ContactScreen from './screens/ContactScreen';
import ContactTagsScreen from './screens/ContactTagsScreen';
import EditContactScreen from './screens/EditContactScreen';

export default [
  {
    name: 'Contact',
    getComponent: () => ContactScreen,
    path: 'people/:contactId',
    access: 'person',
  },
  {
    name: 'EditContact',
    getComponent: () => EditContactScreen,
    path: 'contacts/edit',
    access: 'person',
  },
  {
    name: 'ContactTags',
    getComponent: () => ContactTagsScreen,
    path: 'contacts/tags',
    access: 'person',
  },
];
