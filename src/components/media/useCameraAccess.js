import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera when first shown. `status` is checking, asking, granted, denied or missing. */
export function useCameraAccess() {
  const [, request, check] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState('checking');
  const markMissing = useCallback(() => setStatus('missing'), []);

  useEffect(() => {
    check()
      .then((permission) => {
        if (permission.granted || !permission.canAskAgain) return permission;
        setStatus('asking');
        return request();
      })
      .then(({ granted }) => setStatus(granted ? 'granted' : 'denied'), markMissing);
  }, [check, request, markMissing]);

  // Someone who allowed the camera in Settings, or closed the app that held it, returns to a scanner.
  useEffect(() => {
    if (status !== 'denied' && status !== 'missing') return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      check().then(({ granted }) => granted && setStatus('granted'), markMissing);
    });
    return () => subscription.remove();
  }, [status, check, markMissing]);

  return { status, markMissing };
}
