import type { ClientActivity, ClientSummary } from '@fuelmark/domain/trainers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  OfflineNotice,
  QueryView,
  Screen,
  SegmentedControl,
  SkeletonCards,
} from '../../../components/ui';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { useClientActivityQuery, useDashboardQuery } from '../../../hooks/trainers/useDashboard';
import { formatDate } from '../../../i18n/format';
import { getErrorReason } from '../../../i18n/messages';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { TrainerGate } from '../dashboard/TrainerGate';
import { PersonHeading } from '../PersonHeading';
import { ClientLogs } from './ClientLogs';
import { ClientMeals } from './ClientMeals';
import { ClientMenuButton } from './ClientMenuButton';
import { ClientSteps } from './ClientSteps';
import { ClientWeek } from './ClientWeek';

const TABS = ['workouts', 'meals', 'steps'] as const;
const SKELETON = <SkeletonCards heights={[56, 250, 44, 144]} />;

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  return (
    <TrainerGate>
      <ClientView clientId={route.params.clientId} />
    </TrainerGate>
  );
}

function ClientView({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const dashboardQuery = useDashboardQuery();
  const activityQuery = useClientActivityQuery(clientId);
  const hasLinkEnded = getErrorReason(activityQuery.error) === 'clientLinkInactive';
  const client = hasLinkEnded
    ? null
    : dashboardQuery.data?.clients.find(({ id }) => id === clientId);

  return (
    <Screen
      header={
        <Header
          title={t('client.title')}
          trailing={client && <ClientMenuButton client={client} />}
        />
      }
      footer={
        client?.assignment === null && (
          <Button
            label={t('client.assign')}
            onPress={() => navigation.navigate('AssignProgram', { clientId })}
          />
        )
      }
      onRefresh={activityQuery.refetch}
    >
      <QueryView query={dashboardQuery} skeleton={SKELETON}>
        {() =>
          client ? (
            <QueryView query={activityQuery} skeleton={SKELETON}>
              {(activity) => <ClientDetails client={client} activity={activity} />}
            </QueryView>
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              color="silver"
              title={t('client.goneTitle')}
              message={t('client.goneMessage')}
              action={{ label: t('client.backToClients'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ClientDetails({
  client,
  activity,
}: {
  client: ClientSummary;
  activity: ClientActivity;
}): ReactElement {
  const { t } = useTranslation('trainers');
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('workouts');
  const { logs, mealDays, stepDays } = activity;
  return (
    <>
      {!isOnline && <OfflineNotice />}
      <PersonHeading
        username={client.username}
        caption={t('client.since', { date: formatDate(client.sharedFromDate, 'fullDate') })}
        badge={client.isSubscribed && <Badge color="info" label={t('clients.subscribed')} />}
      />
      {client.assignment && <ClientWeek assignment={client.assignment} logs={logs} />}
      <SegmentedControl
        options={TABS}
        getLabel={(option) => t(`client.tabs.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'workouts' && <ClientLogs logs={logs} />}
      {tab === 'meals' &&
        (mealDays ? <ClientMeals days={mealDays} /> : <NotSharedState kind={tab} />)}
      {tab === 'steps' &&
        (stepDays ? <ClientSteps days={stepDays} /> : <NotSharedState kind={tab} />)}
    </>
  );
}

function NotSharedState({ kind }: { kind: 'meals' | 'steps' }): ReactElement {
  const { t } = useTranslation('trainers');
  return (
    <EmptyState
      icon="eye-off-outline"
      color="silver"
      title={t(`client.notShared.${kind}`)}
      message={t('client.notSharedMessage')}
    />
  );
}
