import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './ui';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('errors');
  return <Notice icon="cloud-offline-outline" color="warning" message={t('offline')} />;
}
