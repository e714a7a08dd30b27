import { RECORD_TYPES } from '@fuelmark/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Section } from '../../../components/ui';
import { useExerciseSummaries } from '../../../hooks/workouts/useExerciseSummaries';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { formatDate, joinDetails } from '../../../i18n/format';
import { formatSet } from '../../../i18n/formatWorkout';
import { useAppNavigation } from '../../../navigation/routes';
import { RecordRow } from '../RecordRow';

export function ExerciseRecords({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const unit = useWeightUnit();
  const summary = useExerciseSummaries().get(exerciseId);
  const records = RECORD_TYPES.flatMap((type) => {
    const record = summary?.records[type];
    return record ? { ...record, type } : [];
  });
  if (records.length === 0) return null;
  return (
    <Section title={t('records.title')}>
      <ListCard>
        {records.map(({ type, value, set, achievedAt, logId }) => (
          <RecordRow
            key={type}
            title={t(`records.types.${type}`)}
            subtitle={joinDetails(
              set.load && formatSet(set, unit),
              formatDate(achievedAt, 'fullDate'),
            )}
            type={type}
            value={value}
            onPress={() => navigation.navigate('WorkoutLog', { logId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
