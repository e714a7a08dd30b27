import { workoutsCollection } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Header, ListCard, Row, Screen, Text } from '../../../components/ui';
import { WorkoutBlockRow } from '../../../components/workouts/WorkoutBlockRow';
import { useSyncedRecord } from '../../../hooks/sync/useSyncedRecords';
import { useStartWorkout } from '../../../hooks/workouts/useStartWorkout';
import { formatMinutes } from '../../../i18n/formatWorkout';
import type { ScreenProps } from '../../../navigation/routes';
import { WorkoutQueryView } from '../WorkoutQueryView';
import { SavedWorkoutMenuButton } from './SavedWorkoutMenuButton';

export function SavedWorkoutScreen({ route }: ScreenProps<'SavedWorkout'>): ReactElement {
  const { t } = useTranslation('workouts');
  const query = useSyncedRecord(workoutsCollection, route.params.workoutId);
  const startWorkout = useStartWorkout();
  const workout = query.data;
  return (
    <Screen
      header={
        <Header
          title={t('saved.detailTitle')}
          trailing={workout && <SavedWorkoutMenuButton workout={workout} />}
        />
      }
      footer={
        workout && (
          <Button
            icon="play"
            label={t('train.start')}
            onPress={() => startWorkout(workout, workout.id)}
          />
        )
      }
    >
      <WorkoutQueryView query={query}>
        {({ title, minutes, origin, blocks }) => (
          <>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Row gap="sm" isWrapping>
              <Badge icon="time-outline" label={formatMinutes(minutes)} />
              <Badge label={t('exerciseCount', { count: blocks.length })} />
              {origin === 'ai' && (
                <Badge icon="sparkles" color="accentText" label={t('saved.generated')} />
              )}
            </Row>
            <ListCard>
              {blocks.map((block, index) => (
                <WorkoutBlockRow key={index} block={block} />
              ))}
            </ListCard>
          </>
        )}
      </WorkoutQueryView>
    </Screen>
  );
}
