import { DAYS_PER_WEEK } from '@fuelmark/domain/dates';
import {
  moveDay,
  type ProgramDay,
  type ProgramWorkout,
  scheduleWorkout,
} from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../components/ui';
import { formatProgramDay } from '../../../i18n/formatProgram';
import { DayRow } from '../programs/DayRow';
import { CopyDaySheet } from './CopyDaySheet';
import { listMoveActions } from './listMoveActions';
import type { ProgramEditor } from './useProgramEditor';
import { WorkoutChoiceSheet } from './WorkoutChoiceSheet';

interface EditableDayProps {
  editor: ProgramEditor;
  day: ProgramDay;
  workout: ProgramWorkout | null;
}

export function EditableDay({ editor, day, workout }: EditableDayProps): ReactElement {
  const { t } = useTranslation('trainers');
  const { program, setProgram, addWorkout } = editor;
  const [sheet, setSheet] = useState<'choice' | 'menu' | 'copy' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const name = formatProgramDay(day);

  function addDayVariant({ title, blocks }: ProgramWorkout): void {
    addWorkout({ title: t('builder.dayVariant', { title, number: day.weekIndex + 1 }), blocks }, [
      day,
    ]);
  }

  return (
    <>
      <DayRow
        dayIndex={day.dayIndex}
        workout={workout}
        trailing={
          workout && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="muted"
              label={t('optionsFor', { name })}
              onPress={() => setSheet('menu')}
            />
          )
        }
        onPress={() => setSheet('choice')}
      />
      {sheet === 'choice' && (
        <WorkoutChoiceSheet
          title={name}
          workouts={program.workouts}
          onSelect={({ id }) => setProgram(scheduleWorkout(program, id, [day]))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'menu' && workout && (
        <ActionSheet
          title={name}
          actions={[
            { label: t('builder.copyDay'), icon: 'copy-outline', onPress: () => setSheet('copy') },
            {
              label: t('builder.editDay'),
              icon: 'create-outline',
              onPress: () => addDayVariant(workout),
            },
            ...listMoveActions(day.dayIndex, DAYS_PER_WEEK, (toIndex) =>
              setProgram(moveDay(program, day, toIndex)),
            ),
            {
              label: t('builder.makeRestDay'),
              icon: 'moon-outline',
              onPress: () => setProgram(scheduleWorkout(program, null, [day])),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'copy' && workout && (
        <CopyDaySheet
          title={workout.title}
          source={day}
          weekCount={program.weeks.length}
          onCopy={(days) => setProgram(scheduleWorkout(program, workout.id, days))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
