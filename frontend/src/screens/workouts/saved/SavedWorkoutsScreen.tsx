import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '../../../components/SyncMark';
import {
  Button,
  EmptyState,
  FixedScreen,
  Header,
  IconButton,
  IconTile,
  ListRow,
  OfflineState,
  PagedList,
} from '../../../components/ui';
import { useSavedWorkouts } from '../../../hooks/workouts/useSavedWorkouts';
import { useStartWorkout } from '../../../hooks/workouts/useStartWorkout';
import { joinDetails } from '../../../i18n/format';
import { formatMinutes } from '../../../i18n/formatWorkout';
import type { ScreenProps } from '../../../navigation/routes';

export function SavedWorkoutsScreen({ navigation }: ScreenProps<'SavedWorkouts'>): ReactElement {
  const { t } = useTranslation('workouts');
  const query = useSavedWorkouts();
  const startWorkout = useStartWorkout();
  return (
    <FixedScreen
      header={<Header title={t('saved.title')} />}
      footer={
        <Button
          icon="add"
          label={t('saved.create')}
          onPress={() => navigation.navigate('EditSavedWorkout')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(workout) => (
          <ListRow
            title={workout.title}
            subtitle={joinDetails(
              t('exerciseCount', { count: workout.blocks.length }),
              formatMinutes(workout.minutes),
            )}
            leading={
              <IconTile icon={workout.origin === 'ai' ? 'sparkles' : 'bookmark'} color="silver" />
            }
            detail={<SyncMark collectionName="workouts" recordId={workout.id} />}
            trailing={
              <IconButton
                icon="play"
                variant="tinted"
                label={t('saved.start', { title: workout.title })}
                onPress={() => startWorkout(workout, workout.id)}
              />
            }
            onPress={() => navigation.navigate('SavedWorkout', { workoutId: workout.id })}
          />
        )}
        empty={
          query.isComplete ? (
            <EmptyState
              icon="bookmark-outline"
              title={t('saved.emptyTitle')}
              message={t('saved.emptyMessage')}
            />
          ) : (
            <OfflineState />
          )
        }
      />
    </FixedScreen>
  );
}
