import NotificationSettingsScreen from './screens/NotificationSettingsScreen';
import NotificationsScreen from './screens/NotificationsScreen';

export default [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
    access: 'person',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'notifications/settings',
    access: 'person',
  },
];
