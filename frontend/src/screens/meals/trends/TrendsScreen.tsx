import { addLocalDays, listLocalDates } from '@fuelmark/domain/dates';
import { listTrendDays, TREND_METRICS } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  OfflineNotice,
  QueryView,
  Screen,
  SegmentedControl,
  SkeletonCards,
  Text,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { useMealEntries } from '../../../hooks/meals/useMealEntries';
import { useTargets } from '../../../hooks/meals/useTargets';
import type { ScreenProps } from '../../../navigation/routes';
import { labelDays, TrendCard } from './TrendCard';

const DAY_COUNTS = [7, 30] as const;

export function TrendsScreen({ navigation }: ScreenProps<'Trends'>): ReactElement {
  const { t } = useTranslation('meals');
  const today = useToday();
  const isOnline = useIsOnline();
  const targets = useTargets(today);
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const firstDate = addLocalDays(today, 1 - dayCount);
  const { data, error, refetch, isComplete } = useMealEntries(firstDate, today);
  // The device's part of the range would give wrong averages, so it is shown only offline.
  const entriesQuery = { data: isComplete || !isOnline ? data : undefined, error, refetch };
  const days = labelDays(listTrendDays(data ?? [], listLocalDates(firstDate, dayCount)));
  return (
    <Screen header={<Header title={t('trends.title')} />} onRefresh={refetch}>
      <SegmentedControl<number>
        options={DAY_COUNTS}
        getLabel={(count) => t('trends.dayCount', { count })}
        value={dayCount}
        onChange={setDayCount}
      />
      {!isOnline && !isComplete && <OfflineNotice message={t('trends.offline')} />}
      <QueryView query={entriesQuery} skeleton={<SkeletonCards heights={[220, 170, 170]} />}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="stats-chart"
              title={t('trends.emptyTitle')}
              message={t('trends.emptyMessage')}
              action={{
                label: t('logMeal'),
                icon: 'add',
                onPress: () => navigation.navigate('LogMeal', {}),
              }}
            />
          ) : (
            <>
              {TREND_METRICS.map((metric) => (
                <TrendCard
                  key={metric}
                  metric={metric}
                  days={days}
                  today={today}
                  targets={targets}
                />
              ))}
              <Text variant="caption">{t('trends.method')}</Text>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
