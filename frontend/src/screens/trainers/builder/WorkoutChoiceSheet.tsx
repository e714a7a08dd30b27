import type { ProgramWorkout } from '@fuelmark/domain/programs';
import type { ReactElement } from 'react';
import { IconTile, ListRow, Sheet, Stack } from '../../../components/ui';
import { formatWorkoutSize } from '../../../i18n/formatProgram';

interface WorkoutChoiceSheetProps {
  title: string;
  workouts: readonly ProgramWorkout[];
  onSelect: (workout: ProgramWorkout) => void;
  onClose: () => void;
}

export function WorkoutChoiceSheet({
  title,
  workouts,
  onSelect,
  onClose,
}: WorkoutChoiceSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="none">
        {workouts.map((workout) => (
          <ListRow
            key={workout.id}
            title={workout.title}
            subtitle={formatWorkoutSize(workout)}
            leading={<IconTile icon="barbell" />}
            onPress={() => {
              onClose();
              onSelect(workout);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
