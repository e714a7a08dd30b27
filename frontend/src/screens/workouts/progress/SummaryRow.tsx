import { toLocalDate } from '@fuelmark/domain/dates';
import { TRACKED_RECORDS } from '@fuelmark/domain/workoutProgress';
import { type ExerciseSummary, toExerciseReference } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui';
import { ExerciseIcon } from '../../../components/workouts/ExerciseIcon';
import { useToday } from '../../../hooks/app/useClock';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';
import { formatSet } from '../../../i18n/formatWorkout';
import { useAppNavigation } from '../../../navigation/routes';

export function SummaryRow({ summary }: { summary: ExerciseSummary }): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const today = useToday();
  const unit = useWeightUnit();
  const reference = toExerciseReference(summary);
  const [record] = TRACKED_RECORDS[summary.tracking].flatMap((type) => summary.records[type] ?? []);
  return (
    <ListRow
      title={summary.name}
      subtitle={joinDetails(
        record && t('progress.bestSet', { set: formatSet(record.set, unit) }),
        formatRelativeDate(toLocalDate(summary.lastPerformedAt), today),
      )}
      leading={<ExerciseIcon exercise={reference} />}
      hasChevron
      onPress={() => navigation.navigate('ExerciseProgress', reference)}
    />
  );
}
