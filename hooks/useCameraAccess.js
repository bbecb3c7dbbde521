import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { services } from './services.js';

/**
 * Requests the camera permission and returns 'pending', 'granted' or 'denied'. The permission is
 * read again when the app returns to the foreground, as the user may have changed it in Settings.
 */
export default function useCameraAccess() {
  const [access, setAccess] = useState('pending');
  useEffect(() => {
    const { photos } = services();
    async function updateAccess(permissionPromise) {
      const isGranted = await permissionPromise.catch(() => false);
      setAccess(isGranted ? 'granted' : 'denied');
    }
    updateAccess(photos.requestCameraPermission());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateAccess(photos.hasCameraPermission());
    });
    return () => subscription.remove();
  }, []);
  return access;
}
