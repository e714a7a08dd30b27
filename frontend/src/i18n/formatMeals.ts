import { toLocalDate } from '@fuelmark/domain/dates';
import type { Portion } from '@fuelmark/domain/meals';
import { i18n } from '.';
import type { MealTarget } from '../navigation/params/meals';
import { formatDate, formatNumber } from './format';

// Each matches a serving size of one, and captures its unit.
const INVARIANT_UNIT = /^1 (small|medium|large|oz|fl oz|tbsp|tsp)$/;
const REGULAR_PLURAL_UNIT =
  /^1 (bag|bar|bottle|bowl|breast|can|container|cookie|cup|egg|fillet|piece|scoop|serving|slice|stick)$/;

const t = i18n.getFixedT(null, 'meals');

export function formatKcal(kcal: number | null): string {
  return t('kcal', { value: formatNumber(kcal) });
}

/** "150 g", "1 cup", "2 large", "2 cups", "2 × 3 oz" or "2 servings". */
export function formatPortion({ grams, servings, servingSize }: Portion): string {
  if (grams !== null) return t('grams', { value: formatNumber(grams, 1) });
  const value = formatNumber(servings, 2);
  if (servingSize === '') return t('servings', { count: servings, value });
  if (servings === 1) return servingSize;
  const [, invariantUnit] = INVARIANT_UNIT.exec(servingSize) ?? [];
  if (invariantUnit) return `${value} ${invariantUnit}`;
  const [, unit] = REGULAR_PLURAL_UNIT.exec(servingSize) ?? [];
  if (!unit) return `${value} × ${servingSize}`;
  return servings > 1 ? `${value} ${unit}s` : `${value} ${unit}`;
}

/** "lunch" for today, and otherwise "lunch on Jan 4". */
export function formatMealTarget({ date, slot }: MealTarget): string {
  const slotName = t(`slotNames.${slot}`);
  return date === toLocalDate(Date.now())
    ? slotName
    : t('slotOnDate', { slot: slotName, date: formatDate(date, 'monthDay') });
}
