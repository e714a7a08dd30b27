import { findExerciseById } from '@fuelmark/domain/exercises';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FixedScreen,
  Header,
  IconButton,
  PagedList,
  Section,
  SkeletonCards,
  Text,
  TouchableCard,
} from '../../../components/ui';
import { ExerciseGuideSheet } from '../../../components/workouts/ExerciseGuideSheet';
import { LoggedSetList } from '../../../components/workouts/LoggedSetList';
import { useExerciseSessions } from '../../../hooks/workouts/useExerciseSessions';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { ExerciseChart } from './ExerciseChart';
import { ExerciseRecords } from './ExerciseRecords';

export function ExerciseProgressScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseProgress'>): ReactElement {
  const { t } = useTranslation('workouts');
  const { exerciseId, name, tracking } = route.params;
  const query = useExerciseSessions(exerciseId);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const catalogExercise = findExerciseById(exerciseId);
  const sessions = query.data ?? [];
  return (
    <FixedScreen
      header={
        <Header
          title={name}
          trailing={
            catalogExercise && (
              <IconButton
                icon="information-circle-outline"
                label={t('guide.open', { name })}
                onPress={() => setIsGuideOpen(true)}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={query}
        layout="cards"
        header={
          sessions.length > 0 && (
            <>
              <ExerciseChart
                sessions={sessions}
                tracking={tracking}
                onShowEarlier={query.hasNextPage ? query.fetchNextPage : null}
              />
              <ExerciseRecords exerciseId={exerciseId} />
              <Section title={t('train.history')} />
            </>
          )
        }
        renderItem={({ logId, startedAt, sets }) => (
          <TouchableCard
            label={formatDate(startedAt, 'fullDate')}
            onPress={() => navigation.navigate('WorkoutLog', { logId })}
          >
            <Text variant="bodyStrong">{formatDate(startedAt, 'fullDate')}</Text>
            <LoggedSetList sets={sets} />
          </TouchableCard>
        )}
        skeleton={<SkeletonCards heights={[46, 290, 190]} />}
        empty={
          <EmptyState
            icon="trending-up"
            title={t('progress.noSessions')}
            message={t('progress.emptyMessage')}
          />
        }
      />
      {isGuideOpen && catalogExercise && (
        <ExerciseGuideSheet exercise={catalogExercise} onClose={() => setIsGuideOpen(false)} />
      )}
    </FixedScreen>
  );
}
