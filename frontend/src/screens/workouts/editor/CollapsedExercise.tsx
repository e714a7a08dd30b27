import {
  countSets,
  type DraftExercise,
  isExerciseCompleted,
  isWarmUpSet,
  resolveExercise,
} from '@fuelmark/domain/workoutDrafts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, IconTile, ListCard, ListRow } from '../../../components/ui';
import { ExerciseIcon } from '../../../components/workouts/ExerciseIcon';
import { spacing } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { formatPrescription } from '../../../i18n/formatWorkout';

interface CollapsedExerciseProps {
  exercise: DraftExercise;
  isNext: boolean;
  badge: ReactNode;
  onPress: () => void;
}

function formatPlannedSets(exercise: DraftExercise): string {
  const workingSets = resolveExercise(exercise).sets.filter((set) => !isWarmUpSet(set));
  return formatPrescription({
    sets: workingSets.length || exercise.sets.length,
    reps: workingSets[0]?.reps ?? null,
    seconds: workingSets[0]?.seconds ?? null,
    isEachSide: exercise.isEachSide,
  });
}

export function CollapsedExercise({
  exercise,
  isNext,
  badge,
  onPress,
}: CollapsedExerciseProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { completedCount, totalCount } = countSets([exercise]);
  const status =
    completedCount > 0
      ? t('active.completedSets', { completedCount, totalCount })
      : formatPlannedSets(exercise);
  return (
    <ListCard>
      <ListRow
        title={exercise.name}
        subtitle={joinDetails(isNext && t('active.upNext'), status)}
        leading={
          isExerciseCompleted(exercise) ? (
            <IconTile icon="checkmark" color="success" />
          ) : (
            <ExerciseIcon exercise={exercise} />
          )
        }
        detail={badge}
        trailing={
          <IconButton
            icon="chevron-down"
            variant="muted"
            label={t('sets.show', { name: exercise.name })}
            onPress={onPress}
            style={styles.expandButton}
          />
        }
        onPress={onPress}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ expandButton: { marginHorizontal: -spacing.sm } });
