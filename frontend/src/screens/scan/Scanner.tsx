import { BARCODE_TYPES } from '@fuelmark/domain/barcodes';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, IconButton, Screen, Stack, Text } from '../../components/ui';
import { colors, getTint, radii, spacing } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import type { MealTarget } from '../../navigation/params/meals';
import { CameraDeniedState } from './CameraDeniedState';
import { ManualBarcodeForm } from './ManualBarcodeForm';
import { ScanPromptSheet } from './ScanPromptSheet';
import { useScanFlow } from './useScanFlow';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };
/** Keeps the header and the hint legible over a bright package. */
const SCRIM_COLORS = [
  getTint('black', 0.7),
  getTint('black', 0.05),
  getTint('black', 0.55),
  getTint('black', 0.8),
] as const;

interface ScannerProps {
  renderHeader: (torchButton: ReactNode) => ReactNode;
  mealTarget?: MealTarget;
  /** A panel below the camera. */
  children?: ReactNode;
}

export function Scanner({ renderHeader, mealTarget, children }: ScannerProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const cameraAccess = useCameraAccess();
  const flow = useScanFlow(mealTarget);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const promptSheet = <ScanPromptSheet flow={flow} mealTarget={mealTarget} />;

  if (cameraAccess.isDenied || hasCameraFailed) {
    return (
      <Screen header={renderHeader(null)}>
        {hasCameraFailed ? (
          <EmptyState
            icon="camera-outline"
            {...t('cameraFailed', { returnObjects: true })}
            action={{ label: t('common:retry'), onPress: () => setHasCameraFailed(false) }}
          />
        ) : (
          <CameraDeniedState access={cameraAccess} />
        )}
        <ManualBarcodeForm onSubmit={flow.submitBarcode} isLoading={flow.isLookingUp} />
        {children ? <View style={[styles.panel, styles.inlinePanel]}>{children}</View> : null}
        {promptSheet}
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {cameraAccess.isGranted && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={flow.handleCameraResult}
          onMountError={() => setHasCameraFailed(true)}
        />
      )}
      <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      {renderHeader(
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'accent' : 'overlay'}
          role="switch"
          aria-checked={isTorchOn}
          label={t('camera.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />,
      )}
      <Stack gap="lg" align="center" justify="center" isFlexible style={styles.target}>
        <Viewfinder>
          {flow.isLookingUp && (
            <ActivityIndicator size="large" color={colors.accent} style={styles.spinner} />
          )}
        </Viewfinder>
        <Text aria-live="polite" style={styles.hint}>
          {t(flow.isLookingUp ? 'camera.lookingUp' : 'camera.hint')}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon="keypad"
          label={t('typeInstead')}
          onPress={flow.openManualEntry}
          style={styles.typeButton}
        />
      </Stack>
      {children ? <View style={styles.panel}>{children}</View> : null}
      {promptSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  target: { paddingVertical: spacing.md },
  spinner: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.background },
  // The background keeps it readable over a white package.
  hint: {
    flexShrink: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: getTint('black', 0.6),
  },
  typeButton: { borderRadius: radii.full, backgroundColor: getTint('background', 0.85) },
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  inlinePanel: { borderRadius: radii.sheet },
});
