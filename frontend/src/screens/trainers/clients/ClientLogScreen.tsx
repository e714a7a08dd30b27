import { getLogTotals } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { Card, Header, Screen, Text } from '../../../components/ui';
import { LoggedExerciseCard } from '../../../components/workouts/LoggedExerciseCard';
import { WorkoutStats } from '../../../components/workouts/WorkoutStats';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

export function ClientLogScreen({ route }: ScreenProps<'ClientLog'>): ReactElement {
  const { log } = route.params;
  return (
    <Screen header={<Header title={log.title} />}>
      <Card>
        <Text variant="label">{formatDate(log.date, 'weekdayMonthDay')}</Text>
        <WorkoutStats totals={getLogTotals(log)} />
        {log.notes ? <Text>{log.notes}</Text> : null}
      </Card>
      {log.exercises.map((exercise, index) => (
        <LoggedExerciseCard key={index} exercise={exercise} />
      ))}
    </Screen>
  );
}
