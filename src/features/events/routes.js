import EventDetailScreen from './screens/EventDetailScreen';
import EventEditorScreen from './screens/EventEditorScreen';
import EventsScreen from './screens/EventsScreen';

export default [
  {
    name: 'Events',
    getComponent: () => EventsScreen,
    path: 'events',
    access: 'member',
    tab: { icon: 'calendar' },
  },
  // An event that is open to guests needs no membership.
  {
    name: 'EventDetail',
    getComponent: () => EventDetailScreen,
    path: 'e/:orgId/:eventId',
    access: 'person',
  },
  {
    name: 'EventEditor',
    getComponent: () => EventEditorScreen,
    path: 'events/edit',
    access: 'staff',
  },
];
