import { useEffect, useState } from 'react';
import { toast } from '../../../components';
import { useServices, useUid } from '../../../data';
import { useForegroundSince } from './useForegroundSince';

/** The system's permission (null until known), read again on each return from the phone's Settings. */
export function usePushPermission() {
  const { push } = useServices();
  const uid = useUid();
  const since = useForegroundSince();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    push?.permission().then(setPermission);
  }, [push, since]);

  const request = () =>
    push
      .register(uid)
      .then(setPermission, () => toast.error("Notifications couldn't be turned on. Try again."));

  return { isAvailable: Boolean(push), permission, request };
}
