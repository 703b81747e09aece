import { destinationOf } from '@lapel/functions/shared/notifications';
import { toast } from '../../../components';
import { useData } from '../../../data';
import { useOpenLink } from '../../../store';
import { markRead } from '../services/readMarkers';

export function useOpenNotification() {
  const data = useData();
  const openLink = useOpenLink();
  return (notification) => {
    if (notification.isUnread) markRead(data, [notification]).catch(toast.error);
    openLink(destinationOf(notification));
  };
}
