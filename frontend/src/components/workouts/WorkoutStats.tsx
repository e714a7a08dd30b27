import type { LogTotals } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { formatNumber } from '../../i18n/format';
import { formatVolume } from '../../i18n/formatWorkout';
import { Inset, type Stat, StatStrip } from '../ui';

/** A log's minutes, sets and volume on a dark panel. Sets and volume are omitted at 0. */
export function WorkoutStats({ totals }: { totals: LogTotals }): ReactElement {
  const { t } = useTranslation('workouts');
  const unit = useWeightUnit();
  const { minutes, setCount, volumeKilograms } = totals;
  const stats: Stat[] = [
    // Some imported files have no durations.
    { value: formatNumber(minutes || null), label: t('stats.minutes', { count: minutes }) },
  ];
  if (setCount > 0) {
    stats.push({ value: formatNumber(setCount), label: t('stats.sets', { count: setCount }) });
  }
  if (volumeKilograms > 0) {
    const label = t('stats.volume', { unit: t(`units.${unit}`) });
    stats.push({ value: formatVolume(volumeKilograms, unit), label });
  }
  return (
    <Inset>
      <StatStrip stats={stats} />
    </Inset>
  );
}
