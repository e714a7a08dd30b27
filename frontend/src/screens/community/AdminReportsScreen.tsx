import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedScreen, Header, SegmentedControl, Toolbar } from '../../components/ui';
import { ReportQueue } from './ReportQueue';
import { SuspensionList } from './SuspensionList';

const SECTIONS = ['open', 'suspended'] as const;

export function AdminReportsScreen(): ReactElement {
  const { t } = useTranslation('community', { keyPrefix: 'queue' });
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <Toolbar>
        <SegmentedControl
          options={SECTIONS}
          getLabel={(option) => t(`sections.${option}`)}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      {section === 'open' ? <ReportQueue /> : <SuspensionList />}
    </FixedScreen>
  );
}
