import { useQuery } from '@tanstack/react-query';
import { useOnline, useServices, useUid } from '../../../data';
import { PUSH_PERMISSION } from '../../../device/push';
import { usePushPermission } from './usePushPermission';

/** Ties the phone to whoever is signed in, where that shows no prompt, trying until it works. */
export function usePushRegistration() {
  const { push } = useServices();
  const uid = useUid();
  const isOnline = useOnline();
  const { permission } = usePushPermission();

  useQuery({
    queryKey: ['pushRegistration', uid],
    queryFn: () => push.register(uid),
    enabled: isOnline && permission === PUSH_PERMISSION.granted,
    retry: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}
