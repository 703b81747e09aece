import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera when first shown. `status` is checking, asking, granted, denied or missing. */
export function useCameraAccess() {
  const [status, setStatus] = useState('checking');
  const markMissing = useCallback(() => setStatus('missing'), []);

  useEffect(() => {
    Camera.getCameraPermissionsAsync()
      .then((permission) => {
        if (permission.granted || !permission.canAskAgain) return permission;
        setStatus('asking');
        return Camera.requestCameraPermissionsAsync();
      })
      .then(({ granted }) => setStatus(granted ? 'granted' : 'denied'), markMissing);
  }, [markMissing]);

  // Someone who allowed the camera in Settings, or closed the app that held it, returns to a scanner.
  useEffect(() => {
    if (status !== 'denied' && status !== 'missing') return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setStatus('granted'),
        markMissing,
      );
    });
    return () => subscription.remove();
  }, [status, markMissing]);

  return { status, markMissing };
}
