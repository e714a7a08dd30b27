import type { LogTotals } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { formatNumber } from '../../i18n/format';
import { formatVolume } from '../../i18n/formatWorkout';
import { Inset, type Stat, StatStrip } from '../ui';

interface WorkoutStatsProps {
  totals: LogTotals;
  /** Draws the figures on a dark panel. Default: true. */
  isInset?: boolean;
}

/** A log's minutes, sets and volume. Sets and volume are omitted at 0. */
export function WorkoutStats({ totals, isInset = true }: WorkoutStatsProps): ReactElement {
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
  const strip = <StatStrip stats={stats} />;
  return isInset ? <Inset>{strip}</Inset> : strip;
}
