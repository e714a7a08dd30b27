import type { RecordType } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps, RowIcon, Stack, Text } from '../../components/ui';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { formatRecordChange, formatRecordValue } from '../../i18n/formatWorkout';

interface RecordRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  type: RecordType;
  value: number;
  /** The lead over the next best result. */
  margin?: number;
}

export function RecordRow({ type, value, margin = 0, ...rowProps }: RecordRowProps): ReactElement {
  const unit = useWeightUnit();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      {...rowProps}
      leading={<RowIcon icon="trophy" color="gold" />}
      detail={
        <Stack gap="none" align={hasLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="bodyStrong">{formatRecordValue(type, value, unit)}</Text>
          {margin > 0 && (
            <Text variant="captionStrong" color="success">
              {formatRecordChange(type, margin, unit)}
            </Text>
          )}
        </Stack>
      }
    />
  );
}
