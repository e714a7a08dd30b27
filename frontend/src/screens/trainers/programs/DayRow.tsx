import type { ProgramWorkout } from '@fuelmark/domain/programs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps, RowIcon } from '../../../components/ui';
import { joinDetails } from '../../../i18n/format';
import { formatWorkoutSize } from '../../../i18n/formatProgram';

interface DayRowProps extends Pick<ListRowProps, 'trailing' | 'onPress' | 'hasChevron'> {
  dayIndex: number;
  /** null on a rest day. */
  workout: ProgramWorkout | null;
}

export function DayRow({ dayIndex, workout, ...rowProps }: DayRowProps): ReactElement {
  const { t } = useTranslation('trainers');
  return (
    <ListRow
      title={joinDetails(t('day', { number: dayIndex + 1 }), workout?.title ?? t('rest'))}
      titleColor={workout ? 'text' : 'secondaryText'}
      subtitle={workout ? formatWorkoutSize(workout) : undefined}
      leading={workout ? <RowIcon icon="barbell" color="accentText" /> : <RowIcon icon="add" />}
      {...rowProps}
    />
  );
}
