import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import type { CameraAccess } from '../../hooks/scan/useCameraAccess';

export function CameraDeniedState({ access }: { access: CameraAccess }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  return (
    <EmptyState
      icon="camera-outline"
      {...t(access.canAskAgain ? 'cameraDenied' : 'cameraBlocked', { returnObjects: true })}
      action={
        access.canAskAgain
          ? { label: t('allowCamera'), onPress: access.requestAccess }
          : { label: t('common:openSettings'), onPress: openSettings }
      }
    />
  );
}
