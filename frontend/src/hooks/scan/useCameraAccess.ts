import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

type CameraAccess = 'pending' | 'granted' | 'denied';

/** Asks for the camera the first time, and notices a change that the user makes in Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && refreshPermission()),
    [refreshPermission],
  );

  if (!permission || isUndetermined) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
