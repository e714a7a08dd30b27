import type { FoodPortion, GenericFood } from '../src/genericFoods';
import { roundTo } from '../src/numbers';

type Replacement = readonly [pattern: RegExp, replacement: string];

/** Comma-separated parts of a description that say nothing about the macros. */
const BOILERPLATE_PARTS = [
  /^(separable lean and fat|trimmed to .*|all grades|choice|boneless|bone-in|lip[- ]o(n|ff))$/,
  /^(variety meats and by-products|broilers? or fryers|domestic|mixed species|retail parts)$/,
  /^(mature seeds|solids and liquids?|(dry|moist) heat|fluid|year round average|all \w+)$/,
  /^(commercial(ly prepared)?|ready[- ]to[- ](serve|drink|eat|bake or -fry)|regular pack)$/,
  /^((un)?enriched|with(out)? (added )?salt( added)?|no salt added|salt (not )?added in .*)$/,
  /^(fortified )?with(out)? (added )?(vitamins? |ascorbic acid|calcium propionate).*$/,
  /^(beverages|alcoholic beverages?|snacks|spices|nuts|seeds|crustaceans|mollusks|game meat)$/,
  /^(immature seeds|vitamin a and vitamin d.*|niacin|pantothenic acid|vitamins b6 and b12)$/,
  /^(leavening agents|mars snackfood us|frozen novelties|family style)$/,
];

const NAME_REPLACEMENTS: readonly Replacement[] = [
  [/ ?\((includes|ribs|may |not previously|[^)]{30})[^)]*\)/gi, ''],
  [/^Cereals( ready-to-eat)?/, 'Cereal'],
  [/^Candies/, 'Candy'],
  [/^Pork, fresh/, 'Pork'],
  [/KELLOGG, (?=KELLOGG)/, ''],
  [/^(Fast food|Restaurant)s?, (.*)/i, '$2, $1'],
  [/separable lean only/, 'lean'],
  [/prepared[- ]from[- ]recipe|home-prepared/, 'homemade'],
  [/prepared with (equal volume )?/, 'made with '],
  [/cooked, boiled(, drained)?/, 'cooked'],
  [/drained solids/, 'drained'],
];

const PORTION_REPLACEMENTS: readonly Replacement[] = [
  [/\s*(\(|,? NFS|,? NS as|,? yields?|,? cooked, excl|,? (excluding|without) refuse).*/, ''],
  [/^1 serving,? +(?=\d)/, ''],
  [/^(1 serving)\b.*/, '$1'],
  [/^0?\.25 /, '1/4 '],
  [/^0?\.33+ /, '1/3 '],
  [/^0?\.5 /, '1/2 '],
  [/^0?\.6[67]+ /, '2/3 '],
  [/^0?\.75 /, '3/4 '],
  [/^\./, '0.'],
  [/tablespoons?|tbsp/i, 'tbsp'],
  [/teaspoons?/, 'tsp'],
  [/NLEA /, ''],
  [/[=|].*|[, ]+$/, ''],
];

/** Heavier household weights are whole roasts, pies and packages. */
const MAX_PORTION_GRAMS = 450;
const BULK_PORTION =
  /^1 (lb|unit|recipe|quart|roast|package)|^\.\d+ package|amount to make|cubic inch/;
const SINGLE_UNIT_PORTION = /^1 (oz|fl oz|ml)$/;

function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  // One character beyond ASCII makes Hermes store the whole string in UTF-16.
  const asciiText = text
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .replace(/ +/g, ' ');
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    asciiText,
  );
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function simplifyName(description: string): string {
  const parts = applyReplacements(description, NAME_REPLACEMENTS)
    .replace(/(?!BBQ|KFC)\b(Mc)?([A-Z][A-Z']+)/g, (_match, prefix = '', word: string) => {
      return prefix + capitalizeText(word.toLowerCase());
    })
    .replace(/(Fast food|Restaurant)$/i, (source) => source.toLowerCase())
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part && !BOILERPLATE_PARTS.some((rule) => rule.test(part.toLowerCase())));
  return capitalizeText([...new Set(parts)].join(', '));
}

function simplifyPortions(portions: readonly FoodPortion[]): FoodPortion[] {
  const servedPortions = portions
    .filter(({ label, grams }) => grams <= MAX_PORTION_GRAMS && !BULK_PORTION.test(label))
    .map(({ label, grams }) => ({
      label: applyReplacements(label, PORTION_REPLACEMENTS),
      grams: roundTo(grams, 1),
    }))
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
  const householdPortions = servedPortions.filter(({ label }) => !SINGLE_UNIT_PORTION.test(label));
  return householdPortions.length > 0 ? householdPortions : servedPortions;
}

/** Shortens the name and portion labels of `food`. */
export function simplifyFood(food: GenericFood): GenericFood {
  return { ...food, name: simplifyName(food.name), portions: simplifyPortions(food.portions) };
}
