import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';
import { useUnread } from '../hooks/useUnread';

export default function NotificationBell() {
  const navigation = useNavigation();
  const unread = useUnread();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badge={unread.length}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
