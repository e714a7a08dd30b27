import type { LocalDate } from '@fuelmark/domain/dates';
import type { ProgramSummary, ScheduledWorkout } from '@fuelmark/domain/programs';
import { type ClientSummary, findAssignedProgram } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, ListRow, Row } from '../../../components/ui';
import { colors, radii } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import {
  formatLastWorkout,
  formatSchedulePosition,
  formatWeekProgress,
} from '../../../i18n/formatProgram';
import { useAppNavigation } from '../../../navigation/routes';

const MAX_NARROW_METER_LENGTH = 3;

interface ClientRowProps {
  client: ClientSummary;
  programs: readonly ProgramSummary[];
  today: LocalDate;
}

export function ClientRow({ client, programs, today }: ClientRowProps): ReactElement {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const { id: clientId, username, weekWorkouts } = client;
  const program = findAssignedProgram(programs, client.assignment);
  const hasPlannedWorkouts = weekWorkouts.length > 0;
  const subtitle = [
    program
      ? joinDetails(program.name, formatSchedulePosition(program, today))
      : t('clients.noProgram'),
    joinDetails(
      formatLastWorkout(client.lastWorkoutDate, today),
      client.isSubscribed && t('clients.subscribed'),
    ),
  ].join('\n');

  return (
    <ListRow
      title={username}
      subtitle={subtitle}
      accessibilityHint={joinDetails(
        subtitle,
        hasPlannedWorkouts && formatWeekProgress(weekWorkouts),
      )}
      leading={<Avatar username={username} />}
      isDetailWide={weekWorkouts.length > MAX_NARROW_METER_LENGTH}
      detail={hasPlannedWorkouts && <WeekMeter workouts={weekWorkouts} />}
      action={
        !program && (
          <Button
            variant="secondary"
            size="small"
            label={t('clients.assign')}
            accessibilityLabel={t('clients.assignLabel', { username })}
            onPress={() => navigation.navigate('AssignProgram', { clientId })}
          />
        )
      }
      onPress={() => navigation.navigate('ClientDetail', { clientId })}
    />
  );
}

function WeekMeter({ workouts }: { workouts: readonly ScheduledWorkout[] }): ReactElement {
  return (
    <Row gap="xs">
      {workouts.map(({ date, status }) => (
        <View key={date} style={[styles.segment, status === 'done' && styles.done]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 8, height: 22, borderRadius: radii.full, backgroundColor: colors.selected },
  done: { backgroundColor: colors.success },
});
