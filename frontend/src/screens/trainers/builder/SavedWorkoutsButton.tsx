import type { ProgramWorkout } from '@fuelmark/domain/programs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useSavedWorkouts } from '../../../hooks/workouts/useSavedWorkouts';
import { WorkoutChoiceSheet } from './WorkoutChoiceSheet';

/** Offers the trainer's newest saved and generated workouts. Renders nothing without any. */
export function SavedWorkoutsButton({
  onSelect,
}: {
  onSelect: (workout: ProgramWorkout) => void;
}): ReactNode {
  const { t } = useTranslation('trainers');
  const workouts = useSavedWorkouts().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (workouts.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t('builder.copySaved')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WorkoutChoiceSheet
          title={t('builder.copySaved')}
          workouts={workouts}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
