import { type ExerciseReference, MAX_EXERCISES_PER_WORKOUT } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toast';
import { Button } from '../ui';
import { ExercisePicker } from './ExercisePicker';

interface AddExercisesButtonProps {
  /** How many exercises the workout has already. */
  exerciseCount: number;
  onAdd: (exercises: ExerciseReference[]) => void;
}

export function AddExercisesButton({
  exerciseCount,
  onAdd,
}: AddExercisesButtonProps): ReactElement {
  const { t } = useTranslation('workouts');
  const [isPicking, setIsPicking] = useState(false);

  function addExercises(exercises: ExerciseReference[]): void {
    const freeCount = MAX_EXERCISES_PER_WORKOUT - exerciseCount;
    onAdd(exercises.slice(0, freeCount));
    if (exercises.length > freeCount) {
      showToast({
        message: t('exerciseLimit', { limit: MAX_EXERCISES_PER_WORKOUT }),
        isError: true,
      });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('addExercises')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <ExercisePicker onSelect={addExercises} onClose={() => setIsPicking(false)} />}
    </>
  );
}
