import { getPeriodTotals, type LogTotals } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipBar, Inset, Text } from '../../../components/ui';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { formatMinutes, formatRecordValue } from '../../../i18n/formatWorkout';
import { PeriodStats } from '../PeriodStats';
import { WeeklyChart } from '../WeeklyChart';

const MEASURES = ['minutes', 'setCount', 'volumeKilograms'] as const;

interface WeeklyTrendCardProps {
  /** The logs of the last `weekCount` weeks. */
  logs: readonly WorkoutLog[];
  weekCount: number;
}

export function WeeklyTrendCard({ logs, weekCount }: WeeklyTrendCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const unit = useWeightUnit();
  const [measure, setMeasure] = useState<keyof LogTotals>('minutes');
  const totals = getPeriodTotals(logs);

  function formatValue(value: number): string {
    if (measure === 'volumeKilograms') return formatRecordValue('setVolume', value, unit);
    return measure === 'minutes'
      ? formatMinutes(value)
      : t('setCount', { count: Math.round(value) });
  }

  return (
    <Card>
      <Text variant="label">{t('progress.recentWeeks', { count: weekCount })}</Text>
      <Inset>
        <PeriodStats totals={totals} />
      </Inset>
      <ChipBar
        options={MEASURES}
        getLabel={(option) => t(`progress.measures.${option}`)}
        value={measure}
        onChange={setMeasure}
      />
      <WeeklyChart logs={logs} weekCount={weekCount} measure={measure} formatValue={formatValue} />
      <Text variant="caption">
        {t('progress.weeklyAverage', { value: formatValue(totals[measure] / weekCount) })}
      </Text>
    </Card>
  );
}
