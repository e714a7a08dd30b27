import { createSearchIndex } from '@fuelmark/domain/search';
import { getFirstWeekStart, listRecentSummaries } from '@fuelmark/domain/workoutProgress';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FixedScreen,
  Header,
  List,
  QueryView,
  SearchField,
  Section,
  SkeletonCards,
  Toolbar,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useExerciseSummaries } from '../../../hooks/workouts/useExerciseSummaries';
import { useWorkoutHistory } from '../../../hooks/workouts/useWorkoutLogs';
import type { ScreenProps } from '../../../navigation/routes';
import { SummaryRow } from './SummaryRow';
import { ToolsButton } from './ToolsButton';
import { WeeklyTrendCard } from './WeeklyTrendCard';

const TREND_WEEK_COUNT = 12;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation('workouts');
  const startDate = getFirstWeekStart(useToday(), TREND_WEEK_COUNT);
  const history = useWorkoutHistory(startDate);
  const summaryMap = useExerciseSummaries();
  const summaries = useMemo(() => listRecentSummaries(summaryMap), [summaryMap]);
  const searchIndex = useMemo(() => createSearchIndex(summaries), [summaries]);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const recentLogs = history.data?.filter(({ date }) => date >= startDate) ?? [];
  return (
    <FixedScreen header={<Header title={t('progress.title')} trailing={<ToolsButton />} />}>
      {summaries.length > 0 && (
        <Toolbar>
          <SearchField label={t('progress.search')} value={query} onChangeText={setQuery} />
        </Toolbar>
      )}
      <List
        items={isSearching ? searchIndex.search(query, summaries.length) : summaries}
        renderItem={(summary) => <SummaryRow summary={summary} />}
        header={
          !isSearching && (
            <>
              {recentLogs.length > 0 && (
                <WeeklyTrendCard logs={recentLogs} weekCount={TREND_WEEK_COUNT} />
              )}
              {summaries.length > 0 && <Section title={t('progress.exercises')} />}
            </>
          )
        }
        empty={
          isSearching ? (
            <EmptyState
              icon="search"
              title={t('picker.emptyTitle')}
              message={t('progress.noMatch')}
            />
          ) : (
            <QueryView query={history} skeleton={<SkeletonCards heights={[260, 320]} />}>
              {() => (
                <EmptyState
                  icon="trending-up"
                  title={t('progress.emptyTitle')}
                  message={t('progress.emptyMessage')}
                  action={{
                    label: t('form.createTitle'),
                    icon: 'add',
                    onPress: () => navigation.navigate('LogWorkout'),
                  }}
                />
              )}
            </QueryView>
          )
        }
      />
    </FixedScreen>
  );
}
