import { Notice } from '../../../components';
import { useOnline } from '../../../data';

export default function OfflineNotice() {
  if (useOnline()) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline">
      {"You're offline. Sign-in needs a connection."}
    </Notice>
  );
}
