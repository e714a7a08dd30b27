import type { UsdaFood } from './readUsdaFoods';

const FOOD_GROUPS = {
  babyFoods: '0300',
  breakfastCereals: '0800',
  beverages: '1400',
  sweets: '1900',
  fastFoods: '2100',
};

/** People search for these by brand. Other branded foods are logged by their barcode. */
const GROUPS_WITH_BRANDS = [
  FOOD_GROUPS.breakfastCereals,
  FOOD_GROUPS.beverages,
  FOOD_GROUPS.sweets,
  FOOD_GROUPS.fastFoods,
];

const BRAND_NAME = /\b(?!USDA|BBQ)[A-Z]{3,}/;

const EXCLUDED_DESCRIPTIONS = [
  // Grade, origin and brine variants of cuts that remain in the catalog.
  /, (select|prime)\b|imported|australian|new zealand|added solution|enhanced|water product/i,
  /separable fat|(external|seam|subcutaneous|intermuscular) fat|composite of trimmed|carcass/i,
  /mechanically|giblets and neck|capons|stewing|fryer-roasters|skin only/i,
  /separable lean only.*(raw|unheated)|^(veal|lamb).*separable lean only|water added/i,
  // Eaten only in a prepared form that remains in the catalog.
  /dry mix$|(dry mix|frozen), unprepared|canned, condensed$|undiluted|^Pork, cured, ham.*unheated/i,
  // Not sold in shops.
  /industrial|USDA Commodity,|school lunch/i,
];

export function isEverydayFood({ foodGroup, name }: UsdaFood): boolean {
  if (foodGroup === FOOD_GROUPS.babyFoods) return false;
  if (BRAND_NAME.test(name) && !GROUPS_WITH_BRANDS.includes(foodGroup)) return false;
  return !EXCLUDED_DESCRIPTIONS.some((pattern) => pattern.test(name));
}
