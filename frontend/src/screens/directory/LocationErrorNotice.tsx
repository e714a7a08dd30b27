import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { getErrorMessage, getErrorReason } from '../../i18n/messages';

export function LocationErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isDenied = getErrorReason(error) === 'locationPermissionDenied';
  return (
    <Notice
      icon="navigate-outline"
      color="warning"
      message={getErrorMessage(error)}
      action={isDenied ? { label: t('openSettings'), onPress: openSettings } : undefined}
    />
  );
}
