import { distance } from 'fastest-levenshtein';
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

const AMOUNT =
  /[\s([/|*^#,:;=)\]-]*(?:(?<zero>trace|nil)\b|(?<bound><|less than)? ?(?<digits>\d+(?:\.\d+)?)\s?(?<unit>%(?! ?(?:daily|val))(?: ?dv)?|(?:kcal|cal|kj|mc?g|gms?|g)(?![a-z]))?)/gy;

/** The line break of a linear panel that falls between a name and its amount. */
const WRAPPED_AMOUNT = /(?<=[,:] ?[a-z. ]+)\n(?=\d)/g;

/** Australian panels may give the total of a nutrient in the row below its name. */
const WRAPPED_TOTAL = /(?<=^(?:fat|carbohydrate))\b[^\d\n]*\n\W*total(?=\s\d)/gm;

/** A unit whose digits were lost, before the amount of the next column. */
const UNIT_WITHOUT_DIGITS = /[ \t]g(?=\t[\d.]+ ?g\b)/g;

const SPACE_IN_KILOJOULES = /(?<=kj\)\s[1-3]) (?=\d{3}\b)|(?<=\b[1-3]) (?=\d{3} ?kj)/g;

export interface Amount {
  /** null for a bound such as "<1 g". */
  value: number | null;
  /** As recognized, for telling `35` from `3.5` or `3g`. */
  digits: string;
  /** Empty when none follows the number. */
  unit: string;
  /** An illegible cell is empty in the text. */
  followsEmptyCell: boolean;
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
    .replace(/\b[il](?=\d|g\b|\.\d)|(?<=\d)l(?= ?(?:g|kcal|kj)\b)/g, '1')
    .replace(/(?<=\d ?)k ?ca[a-z1]?\b/g, 'kcal')
    .replace(/(?<=\d ?)k[il]?\b/g, 'kj')
    .replace(/(?<=\b[1-9]),(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)(?:,| ?\. ?)(?=\d)/g, '.')
    .replace(SPACE_IN_KILOJOULES, '')
    .replace(/[ .,]+(?=\t)/g, '')
    .replace(UNIT_WITHOUT_DIGITS, '\t');
}

/** Moves a column of units, whose lone `g` reads as a 9, into the names of its rows. */
export function mergeUnitColumn(panelText: string): string {
  const hasUnitColumn = /[a-z]\tkcal\t\d/.test(panelText);
  return hasUnitColumn ? panelText.replace(/(?<=[a-z])\t[9g](?=\t\d)/g, ' (g)') : panelText;
}

/** Parses the amounts at the start of `text`, up to the next word or the end of the row. */
export function parseAmounts(text: string): Amount[] {
  const [row = ''] = text.split('\n', 1);
  return [...row.matchAll(AMOUNT)].map((match) => {
    const { zero, bound, digits = '0', unit = '' } = match.groups ?? {};
    return {
      value: bound ? null : Number(digits),
      digits,
      unit: zero ? 'g' : unit.replace(/^([g%]).*/, '$1'),
      followsEmptyCell: match[0].includes('\t\t'),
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
