import {
  findWorkout,
  listWeekWorkouts,
  type LogReference,
  type ProgramWorkout,
} from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow, RowIcon, Section, Text } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { formatDate, joinDetails } from '../../../i18n/format';
import {
  formatSchedulePosition,
  formatScheduleRange,
  formatWeekProgress,
} from '../../../i18n/formatProgram';
import type { AssignedProgram } from '../../../services/trainers/trainerQueries';
import { WorkoutSheet } from './WorkoutSheet';

const STATUS_STYLES = {
  done: { icon: 'checkmark', color: 'success' },
  missed: { icon: 'remove', color: 'silver' },
  due: { icon: 'barbell', color: 'accentText' },
  upcoming: { icon: 'barbell', color: 'silver' },
} as const;

interface WeekPlanCardProps {
  program: AssignedProgram;
  logs: readonly LogReference[];
  onStart?: (workout: ProgramWorkout) => void;
}

/** A program's workouts in the current calendar week, each with its status. */
export function WeekPlanCard({ program, logs, onStart }: WeekPlanCardProps): ReactElement {
  const { t } = useTranslation('trainers');
  const today = useToday();
  const [openWorkout, setOpenWorkout] = useState<ProgramWorkout | null>(null);
  const weekWorkouts = listWeekWorkouts(program, logs, today);
  return (
    <Section
      title={t('thisWeek')}
      trailing={
        <Text variant="caption">
          {weekWorkouts.length > 0 ? formatWeekProgress(weekWorkouts) : t('nothingPlanned')}
        </Text>
      }
    >
      <ListCard>
        <ListRow
          title={program.name}
          subtitle={joinDetails(
            formatScheduleRange(program),
            formatSchedulePosition(program, today),
          )}
          leading={<RowIcon icon="calendar" color="accentText" />}
        />
        {weekWorkouts.map(({ date, workoutId, status }) => {
          const workout = findWorkout(program.workouts, workoutId);
          const { icon, color } = STATUS_STYLES[status];
          const weekday = formatDate(date, 'weekday');
          return (
            workout && (
              <ListRow
                key={date}
                title={workout.title}
                subtitle={weekday}
                accessibilityHint={joinDetails(weekday, t(`statuses.${status}`))}
                leading={<RowIcon icon={icon} color={color} />}
                detail={<Badge color={color} label={t(`statuses.${status}`)} />}
                onPress={() => setOpenWorkout(workout)}
              />
            )
          );
        })}
      </ListCard>
      {openWorkout && (
        <WorkoutSheet
          workout={openWorkout}
          onStart={onStart}
          onClose={() => setOpenWorkout(null)}
        />
      )}
    </Section>
  );
}
