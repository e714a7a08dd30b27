import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoReferralsState(): ReactElement {
  const { t } = useTranslation('market');
  return (
    <EmptyState
      icon="wallet-outline"
      color="warning"
      title={t('earnings.emptyTitle')}
      message={t('earnings.emptyMessage')}
    />
  );
}
