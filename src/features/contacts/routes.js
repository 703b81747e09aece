import ContactScreen from './screens/ContactScreen';
import ContactTagsScreen from './screens/ContactTagsScreen';
import EditContactScreen from './screens/EditContactScreen';

export default [
  { name: 'Contact', component: ContactScreen, path: 'people/:contactId', access: 'person' },
  { name: 'EditContact', component: EditContactScreen, path: 'contacts/edit', access: 'person' },
  { name: 'ContactTags', component: ContactTagsScreen, path: 'contacts/tags', access: 'person' },
];
