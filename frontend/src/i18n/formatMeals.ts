import { toLocalDate } from '@fuelmark/domain/dates';
import type { Portion } from '@fuelmark/domain/meals';
import { i18n } from '.';
import type { MealTarget } from '../navigation/params/meals';
import { formatDate, formatNumber } from './format';

/** Matches a serving of one whose unit has no plural, and captures the unit. */
const INVARIANT_UNIT = /^1 (small|medium|large|oz|fl oz|tbsp|tsp)$/;

const t = i18n.getFixedT(null, 'meals');

export function formatKcal(kcal: number | null): string {
  return t('kcal', { value: formatNumber(kcal) });
}

/** "150 g", "1 cup", "2 large", "2 × 1 cup" or "2 servings". */
export function formatPortion({ grams, servings, servingSize }: Portion): string {
  if (grams !== null) return t('grams', { value: formatNumber(grams, 1) });
  const value = formatNumber(servings, 2);
  if (servingSize === '') return t('servings', { count: servings, value });
  if (servings === 1) return servingSize;
  const unit = INVARIANT_UNIT.exec(servingSize)?.[1];
  return unit ? `${value} ${unit}` : `${value} × ${servingSize}`;
}

/** "lunch" for today, and otherwise "lunch on Jan 4". */
export function formatMealTarget({ date, slot }: MealTarget): string {
  const slotName = t(`slotNames.${slot}`);
  return date === toLocalDate(Date.now())
    ? slotName
    : t('slotOnDate', { slot: slotName, date: formatDate(date, 'monthDay') });
}
