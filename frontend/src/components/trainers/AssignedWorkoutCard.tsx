import { findCurrentWorkout, findWorkout } from '@fuelmark/domain/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getTint, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/app/useClock';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { useThisWeekLogs } from '../../hooks/trainers/useCoaching';
import { useStartProgramWorkout } from '../../hooks/trainers/useStartProgramWorkout';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatSchedulePosition, formatWorkoutSize } from '../../i18n/formatProgram';
import { useAppNavigation } from '../../navigation/routes';
import type { AssignedProgram } from '../../services/trainers/trainerQueries';
import { Button, Card, IconTile, ListCard, ListRow, Text, Touchable } from '../ui';

interface AssignedWorkoutCardProps {
  program: AssignedProgram;
  trainerUsername: string;
}

/** Today's workout or, on a rest day, the next one. Renders nothing after the last one. */
export function AssignedWorkoutCard({
  program,
  trainerUsername,
}: AssignedWorkoutCardProps): ReactNode {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const startWorkout = useStartProgramWorkout();
  const scheduled = findCurrentWorkout(program, useThisWeekLogs(), today);
  const workout = scheduled && findWorkout(program.workouts, scheduled.workoutId);
  if (!scheduled || !workout) return null;

  const { title } = workout;
  const position = joinDetails(program.name, formatSchedulePosition(program, today));
  const openMyTrainer = (): void => navigation.navigate('MyTrainer');

  if (scheduled.status !== 'due') {
    const isDone = scheduled.status === 'done';
    return (
      <ListCard>
        <ListRow
          title={t(isDone ? 'assigned.done' : 'assigned.next', { title })}
          subtitle={
            isDone
              ? position
              : joinDetails(formatDate(scheduled.date, 'weekdayMonthDay'), program.name)
          }
          leading={
            isDone ? <IconTile icon="checkmark" color="success" /> : <IconTile icon="calendar" />
          }
          hasChevron
          onPress={openMyTrainer}
        />
      </ListCard>
    );
  }

  const heading = t('assigned.due', { username: trainerUsername });
  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <Touchable
        label={joinDetails(heading, title)}
        accessibilityHint={position}
        onPress={openMyTrainer}
        style={[styles.summary, !isCompact && styles.flexible]}
      >
        <Text variant="label" color="accentText">
          {heading}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{formatWorkoutSize(workout)}</Text>
        <Text variant="caption">{position}</Text>
      </Touchable>
      <Button
        size="small"
        icon="play"
        label={t('assigned.start')}
        accessibilityLabel={t('startWorkout', { title })}
        onPress={() => startWorkout(workout)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: getTint('accent', 0.5) },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: spacing.xxs },
  flexible: { flex: 1 },
});
