import type { LoggedExercise } from '@fuelmark/domain/workouts';
import { getVolumeKilograms } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { joinDetails } from '../../i18n/format';
import { formatRecordValue } from '../../i18n/formatWorkout';
import { Card, ListRow } from '../ui';
import { ExerciseIcon } from './ExerciseIcon';
import { LoggedSetList } from './LoggedSetList';

interface LoggedExerciseCardProps {
  exercise: LoggedExercise;
  onPress?: () => unknown;
}

export function LoggedExerciseCard({ exercise, onPress }: LoggedExerciseCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const unit = useWeightUnit();
  const volume = getVolumeKilograms([exercise]);
  return (
    <Card gap="xxs" style={styles.card}>
      <ListRow
        title={exercise.name}
        subtitle={joinDetails(
          t('setCount', { count: exercise.sets.length }),
          volume > 0 && formatRecordValue('setVolume', volume, unit),
        )}
        leading={<ExerciseIcon exercise={exercise} />}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
      <LoggedSetList sets={exercise.sets} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
