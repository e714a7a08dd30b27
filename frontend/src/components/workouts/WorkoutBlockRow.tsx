import { findExerciseById } from '@fuelmark/domain/exercises';
import type { WorkoutBlock } from '@fuelmark/domain/workouts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { joinDetails } from '../../i18n/format';
import { formatLoad, formatPrescription } from '../../i18n/formatWorkout';
import { ListRow } from '../ui';
import { ExerciseGuideSheet } from './ExerciseGuideSheet';
import { ExerciseIcon } from './ExerciseIcon';

interface WorkoutBlockRowProps {
  block: WorkoutBlock;
  /** Appended to the prescription. */
  note?: string;
  trailing?: ReactNode;
  /** Default: opens the how-to of a catalog exercise. */
  onPress?: () => unknown;
}

export function WorkoutBlockRow({
  block,
  note,
  trailing,
  onPress,
}: WorkoutBlockRowProps): ReactElement {
  const unit = useWeightUnit();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const exercise = findExerciseById(block.exerciseId);
  return (
    <>
      <ListRow
        title={block.name}
        subtitle={joinDetails(
          formatPrescription(block),
          block.load && formatLoad(block.load, unit),
          note,
        )}
        leading={<ExerciseIcon exercise={block} />}
        trailing={trailing}
        onPress={onPress ?? (exercise ? () => setIsGuideOpen(true) : undefined)}
      />
      {isGuideOpen && exercise && (
        <ExerciseGuideSheet exercise={exercise} onClose={() => setIsGuideOpen(false)} />
      )}
    </>
  );
}
