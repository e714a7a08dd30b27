import { clampValue } from '@fuelmark/domain/numbers';
import {
  findWorkout,
  listScheduledWorkoutIds,
  type ProgramContent,
  type ProgramWorkout,
  REST_WEEK,
} from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, RowIcon, Stack } from '../../../components/ui';
import { DayRow } from './DayRow';
import { WeekSelector } from './WeekSelector';
import { WorkoutSheet } from './WorkoutSheet';

interface ProgramWeeksProps {
  program: ProgramContent;
  initialWeekIndex?: number;
}

/** A read-only view of a program, one week at a time. */
export function ProgramWeeks({ program, initialWeekIndex = 0 }: ProgramWeeksProps): ReactElement {
  const { t } = useTranslation('trainers');
  const [selectedIndex, setSelectedIndex] = useState(initialWeekIndex);
  const [openWorkout, setOpenWorkout] = useState<ProgramWorkout | null>(null);
  const weekIndex = clampValue(selectedIndex, 0, program.weeks.length - 1);
  const week = program.weeks[weekIndex] ?? REST_WEEK;
  return (
    <Stack>
      <WeekSelector weeks={program.weeks} selectedIndex={weekIndex} onSelect={setSelectedIndex} />
      <ListCard>
        {week.workoutIds.map((workoutId, dayIndex) => {
          const workout = findWorkout(program.workouts, workoutId);
          return (
            workout && (
              <DayRow
                key={dayIndex}
                dayIndex={dayIndex}
                workout={workout}
                hasChevron
                onPress={() => setOpenWorkout(workout)}
              />
            )
          );
        })}
        {listScheduledWorkoutIds([week]).length === 0 && (
          <ListRow title={t('restWeek')} leading={<RowIcon icon="moon" />} />
        )}
      </ListCard>
      {openWorkout && <WorkoutSheet workout={openWorkout} onClose={() => setOpenWorkout(null)} />}
    </Stack>
  );
}
