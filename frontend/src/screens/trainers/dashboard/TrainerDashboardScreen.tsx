import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EarningsPanel } from '../../../components/referrals/EarningsPanel';
import {
  Button,
  FixedScreen,
  Header,
  IconButton,
  OfflineNotice,
  Screen,
  SegmentedControl,
} from '../../../components/ui';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { useDashboardQuery, useRefreshDashboard } from '../../../hooks/trainers/useDashboard';
import { useAppNavigation } from '../../../navigation/routes';
import { useBuildProgramAction } from '../useBuildProgramAction';
import { ClientList } from './ClientList';
import { DashboardTiles } from './DashboardTiles';
import { ProgramList } from './ProgramList';
import { TrainerGate } from './TrainerGate';

const TABS = ['clients', 'programs', 'earnings'] as const;

export function TrainerDashboardScreen(): ReactElement {
  return (
    <TrainerGate>
      <UnlockedDashboard />
    </TrainerGate>
  );
}

function UnlockedDashboard(): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useDashboardQuery();
  const refreshDashboard = useRefreshDashboard();
  const buildProgramAction = useBuildProgramAction();
  const [tab, setTab] = useState<(typeof TABS)[number]>('clients');

  const header = (
    <Header
      title={t('dashboard.title')}
      trailing={
        <IconButton
          icon="person-add-outline"
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteClient', {})}
        />
      }
    />
  );
  const footer = tab !== 'earnings' && <Button {...buildProgramAction} />;
  const overview = (
    <>
      {!isOnline && query.data && <OfflineNotice />}
      <DashboardTiles clients={query.data?.clients ?? null} />
      <SegmentedControl
        options={TABS}
        getLabel={(option) => t(`dashboard.tabs.${option}`)}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return tab === 'clients' ? (
    <FixedScreen header={header} footer={footer}>
      <ClientList query={query} header={overview} onRefresh={refreshDashboard} />
    </FixedScreen>
  ) : (
    <Screen header={header} footer={footer} onRefresh={refreshDashboard}>
      {overview}
      {tab === 'programs' ? <ProgramList query={query} /> : <EarningsPanel />}
    </Screen>
  );
}
