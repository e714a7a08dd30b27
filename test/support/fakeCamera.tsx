// Stands in for expo-camera. A test scans with `fireEvent(getByTestId('camera'), 'barcodeScanned')`.
import { useCallback, useState } from 'react';
import { View } from 'react-native';

export const fakeCamera = { isGranted: true };

function getPermission() {
  const granted = fakeCamera.isGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

export function useCameraPermissions() {
  const [permission, setPermission] = useState(getPermission);
  const refreshPermission = useCallback(async () => setPermission(getPermission()), []);
  return [permission, refreshPermission, refreshPermission];
}

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
