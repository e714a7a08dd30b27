import { listWeeklyTotals, type LogTotals } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { useToday } from '../../hooks/app/useClock';
import { formatDate } from '../../i18n/format';

const MAX_AXIS_LABEL_COUNT = 6;

interface WeeklyChartProps {
  logs: readonly WorkoutLog[];
  weekCount: number;
  measure: keyof LogTotals;
  formatValue: (value: number) => string;
}

export function WeeklyChart({
  logs,
  weekCount,
  measure,
  formatValue,
}: WeeklyChartProps): ReactElement {
  const { t } = useTranslation('workouts');
  const labelInterval = Math.ceil(weekCount / MAX_AXIS_LABEL_COUNT);
  const bars = listWeeklyTotals(logs, useToday(), weekCount).map((week, index) => {
    const date = formatDate(week.weekStart, 'monthDay');
    const isCurrent = index === weekCount - 1;
    const label = isCurrent ? t('train.now') : date;
    return {
      id: week.weekStart,
      value: week[measure],
      axisLabel: (index + 1) % labelInterval === 0 ? label : undefined,
      accessibilityLabel: t('train.weekSummary', { date, totals: formatValue(week[measure]) }),
      isHighlighted: isCurrent,
    };
  });
  return <BarChart bars={bars} height={56} />;
}
