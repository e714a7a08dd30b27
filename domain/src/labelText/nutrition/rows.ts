import { distance } from 'fastest-levenshtein';
import type { Macronutrient } from '../../nutrition';
import { isKnownWord } from '../words/vocabulary';

const KEYWORDS = [
  'calories',
  'carbohydrate',
  'dietary',
  'energy',
  'fiber',
  'fibre',
  'protein',
  'saturated',
  'serving',
  'total',
];

/** A translation after a slash, as on Canadian panels, and a unit before the amounts. */
const NAME_SUFFIX = String.raw`(?:[, -]+total)?(?: ?/ ?[a-z]+(?: [a-z]+){0,2})*[\s*^:.,-]*(?:[([]? ?g ?[)\]]?(?![a-z]))?`;

const NUTRIENT_NAMES: Record<Macronutrient, string> = {
  protein: String.raw`\bproteins?`,
  carbs: String.raw`(?<!(?:net|other) )\b(?:carbohydrates?|carbs?|cho|total c[a-z]+)`,
  fat: String.raw`(?<!(?:saturated|sat|trans|from|poly|mono|low|milk)[.,]? ?)(?:\bfats?|\btotal f[a-z]{1,2})`,
  fiber: String.raw`(?<!soluble )\bfib(?:er|re)s?`,
};

const AMOUNT =
  /[\s([/|*^#,:;=)\]-]*(?:(?<zero>trace|nil)\b|(?<bound><|less than)? ?(?<digits>\d+(?:\.\d+)?)\s?(?<unit>%(?! ?(?:daily|val))(?: ?dv)?|(?:kcal|cal|kj|mc?g|gms?|g)(?![a-z]))?)/gy;

/** The line break of a linear panel that falls between a name and its amount. */
const WRAPPED_AMOUNT = /(?<=[,:] ?[a-z. ]+)\n(?=\d)/g;

/** Australian panels may give the total of a nutrient in the row below its name. */
const WRAPPED_TOTAL = /(?<=^(?:fat|carbohydrate))\b[^\d\n]*\n\W*total(?=\s\d)/gm;

export interface Amount {
  /** null for a bound such as "<1 g". */
  value: number | null;
  /** As recognized, for telling `35` from `3.5` or `3g`. */
  digits: string;
  /** Empty when none follows the number. */
  unit: string;
}

function correctKeyword(word: string): string {
  if (isKnownWord(word)) return word;
  return KEYWORDS.find((keyword) => distance(word, keyword) <= keyword.length / 3.5) ?? word;
}

/** Lowercases `text`, and repairs misread keywords, digits, units and decimal separators. */
export function normalizePanelText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[a-z]{4,}/g, correctKeyword)
    .replace(WRAPPED_AMOUNT, ' ')
    .replace(WRAPPED_TOTAL, '')
    .replace(/\bo(?= ?m?g\b|[.,]\d)|(?<=\d[.,]?)o(?![a-fh-z])/g, '0')
    .replace(/\b[il](?=\d|g\b|\.\d)/g, '1')
    .replace(/(?<=\d ?)k ?ca[a-z1]?\b/g, 'kcal')
    .replace(/(?<=\d ?)k[il]?\b/g, 'kj')
    .replace(/(?<=\b[1-9]),(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)(?:,| ?\. ?)(?=\d)/g, '.')
    .replace(/[ .,]+(?=\t)/g, '');
}

/** Moves a column of units, whose lone `g` reads as a 9, into the names of its rows. */
export function mergeUnitColumn(panelText: string): string {
  const hasUnitColumn = /[a-z]\tkcal\t\d/.test(panelText);
  return hasUnitColumn ? panelText.replace(/(?<=[a-z])\t[9g](?=\t\d)/g, ' (g)') : panelText;
}

/** Parses the amounts at the start of `text`, up to the next word or the end of the row. */
export function parseAmounts(text: string): Amount[] {
  const [row = ''] = text.split('\n', 1);
  return [...row.matchAll(AMOUNT)].map(({ groups = {} }) => {
    const { zero, bound, digits = '0', unit = '' } = groups;
    return {
      value: bound ? null : Number(digits),
      digits,
      unit: zero ? 'g' : unit.replace(/^([g%]).*/, '$1'),
    };
  });
}

/** Returns the amounts after the first match of `namePattern` that has an amount in `units`. */
export function findAmounts(panelText: string, namePattern: string, units: string[]): Amount[] {
  const rows = [...panelText.matchAll(new RegExp(namePattern, 'g'))].map((match) =>
    parseAmounts(panelText.slice(match.index + match[0].trimEnd().length)),
  );
  return rows.find(([first]) => first && units.includes(first.unit)) ?? [];
}

/** The recognizer reads a `g` as a 9. */
function restoreUnit(amount: Amount): Amount {
  if (amount.value === null || amount.unit !== '' || !/\d9$/.test(amount.digits)) return amount;
  const digits = amount.digits.slice(0, -1);
  return { value: Number(digits), digits, unit: 'g' };
}

export function findNutrientAmounts(panelText: string, nutrient: Macronutrient): Amount[] {
  const amounts = findAmounts(panelText, NUTRIENT_NAMES[nutrient] + NAME_SUFFIX, ['g', '']);
  const areUnitsInNames = /[([]g|[a-z],?\sg[)\]\t]/.test(panelText);
  return areUnitsInNames ? amounts : amounts.map(restoreUnit);
}
