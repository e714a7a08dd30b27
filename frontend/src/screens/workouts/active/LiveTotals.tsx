import { SECOND_MS } from '@fuelmark/domain/dates';
import {
  type ActiveWorkout,
  countSets,
  formatClock,
  getElapsedSeconds,
  resolveExercise,
  selectCompletedSets,
} from '@fuelmark/domain/workoutDrafts';
import { getVolumeKilograms } from '@fuelmark/domain/workoutProgress';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, StatStrip, Toolbar } from '../../../components/ui';
import { useNow } from '../../../hooks/app/useClock';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { formatVolume } from '../../../i18n/formatWorkout';

export function LiveTotals({ workout }: { workout: ActiveWorkout }): ReactElement {
  const { t } = useTranslation('workouts');
  const now = useNow(SECOND_MS);
  const unit = useWeightUnit();
  const { exercises } = workout;
  const volume = useMemo(
    () => getVolumeKilograms(selectCompletedSets(exercises).map(resolveExercise)),
    [exercises],
  );
  const { completedCount, totalCount } = countSets(exercises);
  return (
    <Toolbar>
      <StatStrip
        stats={[
          {
            value: formatClock(getElapsedSeconds(workout, now)),
            label: t('active.time'),
            color: 'accentText',
          },
          { value: `${completedCount} / ${totalCount}`, label: t('active.sets') },
          {
            value: formatVolume(volume, unit),
            label: t('stats.volume', { unit: t(`units.${unit}`) }),
          },
        ]}
      />
      <ProgressBar label={t('active.progress')} progress={completedCount / totalCount} />
    </Toolbar>
  );
}
