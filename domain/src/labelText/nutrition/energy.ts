import { KILOJOULES_PER_KCAL } from '../../nutrition';
import { type Amount, findAmounts, parseAmounts } from './rows';

const CALORIES_NAME = String.raw`(?<!fat |\d ?)\b(?:calories|k?cal)\b(?: ?/ ?calories| per serving)?[\s*:.)\]]*`;
/** The large figure of a US panel may be level with the row above or below its name. */
const DETACHED_CALORIES =
  /(?:per serving\t|^)(\d{1,4})\n(?:.*\t)?calories\b|\bcalories\n(?:per serving\t)?(\d{1,4})(?:\t|$)|\b(\d{1,4})\scalories from fat/m;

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
