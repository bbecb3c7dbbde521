import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { services } from './services.js';

/** Asks for the camera: 'asking', then 'granted' or 'denied'. It notices a change in Settings. */
export default function useCameraAccess() {
  const [access, setAccess] = useState('asking');
  useEffect(() => {
    const { photos } = services();
    const settle = (isGranted) => setAccess(isGranted ? 'granted' : 'denied');
    photos.askForCamera().then(settle);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') photos.mayUseCamera().then(settle);
    });
    return () => listener.remove();
  }, []);
  return access;
}
