import { MEAL_SLOTS, type MealSlot } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, type SelectProps } from '../../../components/ui';

export function SlotControl(
  props: Pick<SelectProps<MealSlot>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl options={MEAL_SLOTS} getLabel={(slot) => t(`mealSlots.${slot}`)} {...props} />
  );
}
