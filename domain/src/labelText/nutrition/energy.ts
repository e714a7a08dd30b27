import { KILOJOULES_PER_KCAL, type Macros } from '../../nutrition';
import { fitsEnergy } from './resolveMacros';
import { startsWithOtherNutrient } from './rowNames';
import { type Amount, findAmounts, parseAmounts } from './rows';

const CALORIES_NAME = String.raw`(?<!fat |\d ?)\b(?:calories(?: ?/ ?\w*[a-z]\b)?|k?cal)\b(?: per serving)?[\s*:.)\]]*`;
/** The large figure of a US panel may be level with the row above or below its name. */
const DETACHED_CALORIES =
  /(?:per serving\t|^)(\d{1,4})\n(?:.*\t)?calories\b|\bcalories\n(?:per serving\t)?(\d{1,4})(?:\t|$)|\b(\d{1,4})\scalories from fat/m;

/** The first number of a row, without a unit, after a text that names no other figure. */
const UNNAMED_FIGURE =
  /^(?:(?!fat|carb|fib|prot|servings|size|contain|pack)[^\d\n])*([1-9]\d{1,2})(?=\t|$| vit)/gm;

/** Returns the amounts in `unit` of the row that is nearest to the word "energy". */
function findAmountsByUnit(panelText: string, unit: RegExp): Amount[] {
  const rows = panelText.split('\n');
  const nameIndex = Math.max(
    0,
    rows.findLastIndex((row) => /(?:^|\t)energy/.test(row)),
  );
  const candidates = rows
    .map((row, index) => ({
      rowDistance: Math.abs(index - nameIndex),
      amounts: (row.match(/[\d.]+\s?[a-z]+/g) ?? [])
        .flatMap(parseAmounts)
        .filter((amount) => unit.test(amount.unit) && !/^(?:2000|8400|8700)$/.test(amount.digits)),
    }))
    .filter(({ amounts }) => amounts.length > 0);
  return (
    candidates.sort((first, second) => first.rowDistance - second.rowDistance)[0]?.amounts ?? []
  );
}

function convertKilojoules(amount: Amount): Amount {
  const isConvertible = amount.value !== null && amount.unit !== '%';
  return isConvertible
    ? { ...amount, value: Math.round(Number(amount.value) / KILOJOULES_PER_KCAL) }
    : amount;
}

/** Returns the energy of each column in kcal. A printed kcal figure outranks a converted one. */
export function findEnergyAmounts(panelText: string): Amount[] {
  const pairs = findAmounts(panelText, String.raw`\bkj ?[/(] ?kcal[)\]]?`, ['']);
  const candidates = [
    pairs.filter((_, index) => index % 2 === 1),
    findAmounts(panelText, CALORIES_NAME, ['', 'kcal', 'cal']),
    findAmountsByUnit(panelText, /cal/),
    parseAmounts(DETACHED_CALORIES.exec(panelText)?.slice(1).join('') ?? ''),
    findAmounts(panelText, String.raw`(?<!\d\s?)\bkj[)\]]?`, ['']).map(convertKilojoules),
    findAmountsByUnit(panelText, /kj/).map(convertKilojoules),
  ];
  return candidates.find((amounts) => amounts.length > 0) ?? [];
}

/**
 * Finds the calories of a panel on which their name is illegible or apart from them: the only
 * figure without a name or a unit that agrees with `macros`.
 */
export function findUnnamedKcal(panelText: string, macros: Macros): number | null {
  if ([macros.protein, macros.carbs, macros.fat].includes(null)) return null;
  const figures = [...panelText.matchAll(UNNAMED_FIGURE)]
    .filter(([row]) => !startsWithOtherNutrient(row))
    .map(([, digits]) => Number(digits))
    .filter((kcal) => fitsEnergy({ ...macros, kcal }));
  return figures.length === 1 ? (figures[0] ?? null) : null;
}
