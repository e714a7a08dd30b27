import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/ui';
import { RecentScans } from './RecentScans';
import { Scanner } from './Scanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Scanner
      renderHeader={(torchButton) => <TabHeader title={t('tabs.Scan')} trailing={torchButton} />}
    >
      <RecentScans />
    </Scanner>
  );
}
