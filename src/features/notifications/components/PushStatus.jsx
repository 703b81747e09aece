import { Notice, toast } from '../../../components';
import { useDevice } from '../../../data';
import { PUSH_PERMISSION } from '../../../device/push';
import { usePushPermission } from '../hooks/usePushPermission';

export default function PushStatus() {
  const { links } = useDevice();
  const { isAvailable, permission, request } = usePushPermission();
  const settings = { title: 'Settings', onPress: () => links.openSettings().catch(toast.error) };

  if (!isAvailable) {
    return (
      <Notice tone="neutral" title="In the app only">
        {"Push notifications aren't set up, so Lapel can only tell you things while it's open."}
      </Notice>
    );
  }

  switch (permission) {
    case PUSH_PERMISSION.granted:
      return (
        <Notice icon="notifications-outline" title="Push notifications are on" action={settings}>
          They reach you when Lapel is closed.
        </Notice>
      );
    case PUSH_PERMISSION.denied:
      return (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Push notifications are off"
          action={settings}
        >
          {"Allow them in your phone's settings. Badges and banners in Lapel still work."}
        </Notice>
      );
    case PUSH_PERMISSION.undetermined:
      return (
        <Notice
          icon="notifications-outline"
          title="Get push notifications"
          action={{ title: 'Turn on', onPress: request }}
        >
          Hear about messages and events even when Lapel is closed.
        </Notice>
      );
    default:
      return null;
  }
}
