import EventDetailScreen from './screens/EventDetailScreen';
import EventEditorScreen from './screens/EventEditorScreen';
import EventsScreen from './screens/EventsScreen';

export default [
  {
    name: 'Events',
    component: EventsScreen,
    path: 'events',
    access: 'member',
    tab: { icon: 'calendar' },
  },
  // An event that is open to guests needs no membership.
  {
    name: 'EventDetail',
    component: EventDetailScreen,
    path: 'e/:orgId/:eventId',
    access: 'person',
  },
  { name: 'EventEditor', component: EventEditorScreen, path: 'events/edit', access: 'staff' },
];
