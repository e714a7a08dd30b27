import { type DraftExercise, hasSetError } from '@fuelmark/domain/workoutDrafts';
import { i18n } from '../../../i18n';
import { showToast } from '../../../store/toast';

/** Returns whether every set is valid. An invalid one can be out of view, so a toast names it. */
export function validateSets(exercises: readonly DraftExercise[]): boolean {
  const invalidExercise = exercises.find(hasSetError);
  if (!invalidExercise) return true;
  const message = i18n.t('active.invalidSets', { ns: 'workouts', name: invalidExercise.name });
  showToast({ message, isError: true });
  return false;
}
