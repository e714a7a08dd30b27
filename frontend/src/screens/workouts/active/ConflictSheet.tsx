import { type ActiveWorkout, countSets } from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/ui';
import { useSaveWorkoutLog } from './useSaveWorkoutLog';

interface ConflictSheetProps {
  workout: ActiveWorkout;
  nextTitle: string;
  onStartNext: () => void;
  onClose: () => void;
}

/** Asks what to do with the active `workout` when the user starts another one. */
export function ConflictSheet({
  workout,
  nextTitle,
  onStartNext,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const saveWorkoutLog = useSaveWorkoutLog();

  function startNextWorkout(): void {
    onClose();
    onStartNext();
  }

  return (
    <Sheet
      title={t('active.conflictTitle')}
      message={t('active.conflictMessage', { current: workout.title, next: nextTitle })}
      onClose={onClose}
    >
      <Button label={t('active.conflictResume')} onPress={onClose} />
      {countSets(workout.exercises).completedCount > 0 && (
        <Button
          variant="secondary"
          label={t('active.conflictFinish')}
          onPress={async () => (await saveWorkoutLog(workout)) && startNextWorkout()}
        />
      )}
      <Button variant="danger" label={t('active.conflictDiscard')} onPress={startNextWorkout} />
    </Sheet>
  );
}
