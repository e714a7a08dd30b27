import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';

export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation('errors');
  return <Notice icon="pause-circle" color="warning" message={t('accountSuspended')} />;
}
