import { createDraftExercise } from '@fuelmark/domain/workoutDrafts';
import { type WorkoutLog, workoutLogsCollection } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '../../../components/SyncMark';
import { Button, Header, Row, Screen, Stack, Text } from '../../../components/ui';
import { useSyncedRecord } from '../../../hooks/sync/useSyncedRecords';
import { useExerciseDefaults } from '../../../hooks/workouts/useExerciseDefaults';
import { useStartPlan } from '../../../hooks/workouts/useStartWorkout';
import { formatDate, joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { WorkoutQueryView } from '../WorkoutQueryView';
import { LogDetails } from './LogDetails';
import { LogMenuButton } from './LogMenuButton';

export function WorkoutLogScreen({ route }: ScreenProps<'WorkoutLog'>): ReactElement {
  const { t } = useTranslation('workouts');
  const query = useSyncedRecord(workoutLogsCollection, route.params.logId);
  const startPlan = useStartPlan();
  const getDefaults = useExerciseDefaults();
  const loadedLog = query.data;

  function repeatWorkout({ title, exercises }: WorkoutLog): void {
    const drafts = exercises.map((item) => createDraftExercise(item, getDefaults(item), item.sets));
    startPlan({ title, workoutId: null, exercises: drafts });
  }

  return (
    <Screen
      header={
        <Header title={t('log.title')} trailing={loadedLog && <LogMenuButton log={loadedLog} />} />
      }
      footer={
        loadedLog && (
          <Button icon="repeat" label={t('log.repeat')} onPress={() => repeatWorkout(loadedLog)} />
        )
      }
    >
      <WorkoutQueryView query={query}>
        {(log) => (
          <>
            <Stack gap="xxs">
              <Text variant="title" role="heading">
                {log.title}
              </Text>
              <Row gap="sm">
                <Text color="secondaryText">
                  {joinDetails(
                    formatDate(log.date, 'weekday'),
                    formatDate(log.date, 'fullDate'),
                    formatDate(log.startedAt, 'time'),
                  )}
                </Text>
                <SyncMark collectionName="workoutLogs" recordId={log.id} />
              </Row>
            </Stack>
            <LogDetails log={log} />
          </>
        )}
      </WorkoutQueryView>
    </Screen>
  );
}
