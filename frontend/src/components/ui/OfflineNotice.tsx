import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function OfflineNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('errors');
  return <Notice icon="cloud-offline-outline" color="warning" message={message ?? t('offline')} />;
}
