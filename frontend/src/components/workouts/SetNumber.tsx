import type { SetType } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { Text } from '../ui';

const TYPE_COLORS: Record<SetType, ColorName> = {
  normal: 'text',
  warmUp: 'warning',
  drop: 'info',
  failure: 'danger',
};

/** A working set's `number`, or the initial of another `type`. */
export function SetNumber({ type, number }: { type: SetType; number: number }): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <Text
      variant="bodyStrong"
      color={TYPE_COLORS[type]}
      align="center"
      aria-label={type === 'normal' ? t('sets.title', { number }) : t(`sets.types.${type}`)}
    >
      {type === 'normal' ? number : t(`sets.typeInitials.${type}`)}
    </Text>
  );
}
