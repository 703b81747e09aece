import { useBanner } from '../hooks/useBanner';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useTappedPush } from '../hooks/useTappedPush';
import { useTimeZoneSync } from '../hooks/useTimeZoneSync';
import NotificationBanner from './NotificationBanner';

/** Mounted once, above the navigator, while someone is signed in. */
export default function NotificationHost() {
  usePushRegistration();
  useTappedPush();
  useTimeZoneSync();
  const { notification, dismiss } = useBanner();
  const open = useOpenNotification();
  if (!notification) return null;

  function openAndDismiss() {
    dismiss();
    open(notification);
  }

  return (
    <NotificationBanner notification={notification} onOpen={openAndDismiss} onDismiss={dismiss} />
  );
}
