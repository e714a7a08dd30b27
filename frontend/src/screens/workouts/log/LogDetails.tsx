import { getLogTotals, listHeldRecords } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, Section, Text } from '../../../components/ui';
import { LoggedExerciseCard } from '../../../components/workouts/LoggedExerciseCard';
import { WorkoutStats } from '../../../components/workouts/WorkoutStats';
import { useExerciseSummaries } from '../../../hooks/workouts/useExerciseSummaries';
import { useAppNavigation } from '../../../navigation/routes';
import { RecordRow } from '../RecordRow';

/** A log's totals, notes, records and sets. */
export function LogDetails({ log }: { log: WorkoutLog }): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const records = listHeldRecords(log, useExerciseSummaries());
  return (
    <>
      <Card>
        <WorkoutStats totals={getLogTotals(log)} isInset={Boolean(log.notes)} />
        {log.notes ? <Text>{log.notes}</Text> : null}
      </Card>
      {records.length > 0 && (
        <Section title={t('records.count', { count: records.length })} titleColor="gold">
          <ListCard>
            {records.map(({ exerciseId, exerciseName, type, value, margin }) => (
              <RecordRow
                key={exerciseId}
                title={exerciseName}
                subtitle={t(`records.types.${type}`)}
                type={type}
                value={value}
                margin={margin}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {log.exercises.length > 0 && <Section title={t('form.exercises')} />}
      {log.exercises.map(({ sets, ...reference }, index) => (
        <LoggedExerciseCard
          key={index}
          exercise={{ ...reference, sets }}
          onPress={() => navigation.navigate('ExerciseProgress', reference)}
        />
      ))}
    </>
  );
}
