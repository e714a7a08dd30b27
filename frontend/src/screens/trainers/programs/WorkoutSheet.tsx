import type { ProgramWorkout } from '@fuelmark/domain/programs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Stack, Text } from '../../../components/ui';
import { WorkoutBlockRow } from '../../../components/workouts/WorkoutBlockRow';
import { formatWorkoutSize } from '../../../i18n/formatProgram';
import { formatRest } from '../../../i18n/formatWorkout';

interface WorkoutSheetProps {
  workout: ProgramWorkout;
  /** Adds a Start button. */
  onStart?: (workout: ProgramWorkout) => void;
  onClose: () => void;
}

export function WorkoutSheet({ workout, onStart, onClose }: WorkoutSheetProps): ReactElement {
  const { t } = useTranslation('trainers');
  return (
    <Sheet title={workout.title} onClose={onClose}>
      <Stack gap="none">
        <Text variant="label">{formatWorkoutSize(workout)}</Text>
        {workout.blocks.map((block, index) => (
          <WorkoutBlockRow key={index} block={block} note={formatRest(block.restSeconds)} />
        ))}
      </Stack>
      {onStart && (
        <Button
          icon="play"
          label={t('assigned.start')}
          accessibilityLabel={t('startWorkout', { title: workout.title })}
          onPress={() => {
            onClose();
            onStart(workout);
          }}
        />
      )}
    </Sheet>
  );
}
