export default [
  {
    name: 'Notifications',
    route: 'Notifications',
    as: 'ada',
    link: '/notifications',
    shows: 'Your membership is approved',
  },
  {
    name: 'Notification settings',
    route: 'NotificationSettings',
    as: 'nora',
    link: '/notifications/settings',
    shows: 'Staff tasks',
  },
];
