/** A `piece` can be cut, like an onion. A `whole` cannot, like an egg. */
export const AMOUNT_UNITS = [
  'cup',
  'tbsp',
  'tsp',
  'oz',
  'lb',
  'slice',
  'clove',
  'scoop',
  'piece',
  'whole',
] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export interface Amount {
  quantity: number;
  unit: AmountUnit;
}

const UNIT_LABELS: Record<AmountUnit, readonly [singular: string, plural: string]> = {
  cup: ['cup', 'cups'],
  tbsp: ['tbsp', 'tbsp'],
  tsp: ['tsp', 'tsp'],
  oz: ['oz', 'oz'],
  lb: ['lb', 'lb'],
  slice: ['slice', 'slices'],
  clove: ['clove', 'cloves'],
  scoop: ['scoop', 'scoops'],
  piece: ['', ''],
  whole: ['', ''],
};

const FRACTIONS_BY_TWELFTHS: Record<number, string> = { 3: '¼', 4: '⅓', 6: '½', 8: '⅔', 9: '¾' };

export const TEASPOONS_PER_TABLESPOON = 3;

function formatQuantity(quantity: number): string {
  const wholePart = Math.floor(quantity);
  const fraction = FRACTIONS_BY_TWELFTHS[Math.round((quantity - wholePart) * 12)];
  return fraction ? `${wholePart || ''}${fraction}` : String(quantity);
}

/** Formats an amount as a recipe prints it: `1½ cups`, `1 tbsp`, or a bare `2` for eggs. */
export function formatAmount({ quantity, unit }: Amount): string {
  if (unit === 'tsp' && quantity % TEASPOONS_PER_TABLESPOON === 0) {
    return formatAmount({ quantity: quantity / TEASPOONS_PER_TABLESPOON, unit: 'tbsp' });
  }
  const [singular, plural] = UNIT_LABELS[unit];
  return `${formatQuantity(quantity)} ${quantity > 1 ? plural : singular}`.trim();
}
