import NotificationSettingsScreen from './screens/NotificationSettingsScreen';
import NotificationsScreen from './screens/NotificationsScreen';

export default [
  {
    name: 'Notifications',
    getComponent: () => NotificationsScreen,
    path: 'notifications',
    access: 'person',
  },
  {
    name: 'NotificationSettings',
    getComponent: () => NotificationSettingsScreen,
    path: 'notifications/settings',
    access: 'person',
  },
];
