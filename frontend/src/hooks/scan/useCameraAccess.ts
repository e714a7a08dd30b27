import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

export interface CameraAccess {
  isGranted: boolean;
  isDenied: boolean;
  /** Android asks again after one denial, and after "Only this time". Otherwise only Settings can. */
  canAskAgain: boolean;
  requestAccess: () => unknown;
}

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

  return {
    isGranted: permission?.status === 'granted',
    isDenied: permission?.status === 'denied',
    canAskAgain: permission?.canAskAgain ?? true,
    requestAccess: requestPermission,
  };
}
