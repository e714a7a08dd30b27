import { getFirstWeekStart } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../components/SyncNotice';
import { CoachingCards } from '../../components/trainers/CoachingCards';
import {
  EmptyState,
  FixedScreen,
  IconButton,
  OfflineState,
  PagedList,
  Section,
  SkeletonCards,
  TabHeader,
} from '../../components/ui';
import { useToday } from '../../hooks/app/useClock';
import { useExerciseSummaries } from '../../hooks/workouts/useExerciseSummaries';
import { useWorkoutHistory } from '../../hooks/workouts/useWorkoutLogs';
import { useAppNavigation } from '../../navigation/routes';
import { GenerateCard } from './GenerateCard';
import { HistoryCard } from './history/HistoryCard';
import { TrainActions } from './TrainActions';
import { WeekCard } from './WeekCard';

const CHART_WEEK_COUNT = 6;

export function TrainScreen(): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const history = useWorkoutHistory(getFirstWeekStart(today, CHART_WEEK_COUNT));
  const summaries = useExerciseSummaries();
  const logs = history.data ?? [];
  return (
    <FixedScreen
      header={
        <TabHeader
          title={t('common:tabs.Train')}
          trailing={
            <>
              <IconButton
                icon="stats-chart"
                variant="raised"
                label={t('progress.title')}
                onPress={() => navigation.navigate('Progress')}
              />
              <IconButton
                icon="calendar-outline"
                variant="raised"
                label={t('calendar.title')}
                onPress={() => navigation.navigate('WorkoutCalendar')}
              />
            </>
          }
        />
      }
    >
      <PagedList
        query={history}
        layout="cards"
        header={
          <>
            <SyncNotice />
            <CoachingCards />
            <GenerateCard />
            <TrainActions />
            {logs.length > 0 && <WeekCard logs={logs} weekCount={CHART_WEEK_COUNT} />}
            {logs.length > 0 && <Section title={t('train.history')} />}
          </>
        }
        renderItem={(log) => <HistoryCard log={log} summaries={summaries} today={today} />}
        skeleton={<SkeletonCards heights={[160, 144, 144]} />}
        empty={
          history.isComplete ? (
            <EmptyState
              icon="barbell-outline"
              title={t('train.emptyTitle')}
              message={t('train.emptyMessage')}
              action={{
                label: t('import.open'),
                icon: 'download-outline',
                onPress: () => navigation.navigate('ImportWorkouts'),
              }}
            />
          ) : (
            <OfflineState />
          )
        }
      />
    </FixedScreen>
  );
}
