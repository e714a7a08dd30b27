import type { Macronutrient } from '../../nutrition';
import { type Amount, findAmounts } from './rows';

/** With French and Spanish names, which identify a bilingual row whose English name is misread. */
const NUTRIENT_NAMES: Record<Macronutrient, string> = {
  protein: String.raw`\bprotein[ae]?s?`,
  carbs: String.raw`(?<!(?:net|other|autres) )\b(?:[a-z]*hydrates?|carbs?|cho|total c[a-z]+|glucides)`,
  fat: String.raw`(?<!(?:saturated|sat|trans|from|poly|mono|low|milk)[.,]? ?)\b(?:fats?|total f[a-z]{1,2}|lipid[eo]s|grasa total)`,
  fiber: String.raw`(?<!soluble )\bfib(?:er|re)s?`,
};

/** Words that are never part of a translated name: other rows, and amounts without digits. */
const TRANSLATION_END = 'satur|trans|sugar|sucre|sodium|salt|cholest|trace|nil|less than';

/** Another script reads as arbitrary letters, with digits among them. */
const TRANSLATION_CHARACTER = String.raw`(?:[^\d\t\n<,]|\d(?=[a-z])(?!m?c?g|k))`;

/** A name wraps after a slash, or when its unit is in the next row. */
const NAME_LINE_BREAK = String.raw`(?<=/)\n|(?<!\))\n(?=[^\d\t\n]*\(g\))`;

const UNIT_IN_NAME = String.raw`[([]? ?g ?[)\]]?(?![a-z])`;

/** Matches the name of `nutrient`, its translations after a slash, and a unit before the amounts. */
function buildNamePattern(nutrient: Macronutrient): string {
  const otherNames = Object.entries(NUTRIENT_NAMES).flatMap(([key, name]) =>
    key === nutrient ? [] : name,
  );
  const words = `(?:(?!${[TRANSLATION_END, ...otherNames].join('|')})${TRANSLATION_CHARACTER})*`;
  const translation = `[ *]*/${words}(?:(?:${NAME_LINE_BREAK})(?=[a-z])${words})?`;
  return String.raw`${NUTRIENT_NAMES[nutrient]}(?:[, -]+total)?(?:${translation})?[\s*^:.,-]*(?:${UNIT_IN_NAME})?`;
}

/** The recognizer reads a `g` as a 9. */
function restoreUnit(amount: Amount): Amount {
  if (amount.value === null || amount.unit !== '' || !/\d9$/.test(amount.digits)) return amount;
  const digits = amount.digits.slice(0, -1);
  return { ...amount, value: Number(digits), digits, unit: 'g' };
}

export function findNutrientAmounts(panelText: string, nutrient: Macronutrient): Amount[] {
  const name = buildNamePattern(nutrient);
  // A bare "fat" may be the end of a misread "Calories from Fat" or "Saturated Fat".
  const totalAmounts = findAmounts(panelText, `(?<=total ?)${name}`, ['g', '']);
  const amounts = totalAmounts.length > 0 ? totalAmounts : findAmounts(panelText, name, ['g', '']);
  const areUnitsInNames = /[([]g|[a-z],?\sg[)\]\t]/.test(panelText);
  return areUnitsInNames ? amounts : amounts.map(restoreUnit);
}
