import type { MealSlot } from '@fuelmark/domain/nutrition';
import type { IconName } from '../../components/ui';

export const SLOT_ICONS: Record<MealSlot, IconName> = {
  breakfast: 'sunny-outline',
  lunch: 'partly-sunny-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
};
