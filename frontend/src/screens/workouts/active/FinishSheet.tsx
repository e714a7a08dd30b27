import { type ActiveWorkout, countSets } from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/ui';

interface FinishSheetProps {
  workout: ActiveWorkout;
  onFinish: () => unknown;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before finishing a workout that has open sets, or no completed one. */
export function FinishSheet({
  workout,
  onFinish,
  onDiscard,
  onClose,
}: FinishSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { completedCount, totalCount } = countSets(workout.exercises);
  return (
    <Sheet
      title={t('active.finishTitle')}
      message={
        completedCount === 0
          ? t('active.noSets')
          : t('active.openSets', { count: totalCount - completedCount })
      }
      onClose={onClose}
    >
      <Button label={t('active.finishConfirm')} onPress={onFinish} />
      <Button variant="secondary" label={t('active.keepGoing')} onPress={onClose} />
      {completedCount === 0 && (
        <Button variant="danger" label={t('active.discard')} onPress={onDiscard} />
      )}
    </Sheet>
  );
}
