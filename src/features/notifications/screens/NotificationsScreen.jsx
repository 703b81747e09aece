import { QueryList, Screen } from '../../../components';
import NotificationRow from '../components/NotificationRow';
import { useNotificationList } from '../hooks/useNotificationList';

export default function NotificationsScreen({ navigation }) {
  const { query, hasUnread, markAllRead } = useNotificationList();
  const openSettings = () => navigation.navigate('NotificationSettings');

  return (
    <Screen
      title="Notifications"
      actions={[
        hasUnread && {
          icon: 'checkmark-done',
          label: 'Mark all as read',
          tone: 'accent',
          onPress: markAllRead,
        },
        { icon: 'settings-outline', label: 'Notification settings', onPress: openSettings },
      ]}
    >
      <QueryList
        query={query}
        row={NotificationRow}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          hint: 'Messages, news, new contacts and event reminders will gather here.',
          action: { title: 'Choose what you get', onPress: openSettings },
        }}
      />
    </Screen>
  );
}
