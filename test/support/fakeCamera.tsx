// Stands in for expo-camera. A test scans with `fireEvent(getByTestId('camera'), 'barcodeScanned')`.
import { useCallback, useState } from 'react';
import { View } from 'react-native';

export const fakeCamera = { isGranted: true, canAskAgain: false };

function getPermission() {
  const { isGranted: granted, canAskAgain } = fakeCamera;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain };
}

export function useCameraPermissions() {
  const [permission, setPermission] = useState(getPermission);
  const refreshPermission = useCallback(async () => setPermission(getPermission()), []);
  const requestPermission = useCallback(async () => {
    fakeCamera.isGranted ||= fakeCamera.canAskAgain;
    await refreshPermission();
  }, [refreshPermission]);
  return [permission, requestPermission, refreshPermission];
}

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
