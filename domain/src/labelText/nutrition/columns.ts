import type { Amount } from './rows';
import { listHeadingWeights, type Serving } from './serving';

const PER_100_HEADING = /(?<!size\W{0,3}|[\d(])100 ?(g|ml)/;
const SERVING_COLUMN_FIRST = /\b(?:per|quantity)\s(?:serv|portion).*100 ?(?:g|ml)|^serv\w*\s100/m;
/** Another heading follows in the same cell or the next. */
const PER_100_COLUMN_FIRST = /100 ?(?:g|ml)[^\t\n]*\t*[^\t\n]*(?:\bper\b|serv|portion|each|[%\d])/;
/** The second column of a US panel is for the container or the prepared food. */
const US_HEADING = /per container|daily value|% ?dv/;
const RATIO_TOLERANCE = 0.12;
const MIN_AGREEING_ROW_COUNT = 2;

/** Which of a row's amounts are for what. An index is null when the panel lacks that column. */
interface ColumnIndices extends Serving {
  servingIndex: number | null;
  per100GramsIndex: number | null;
}

export interface ColumnLayout extends ColumnIndices {
  hasSecondColumn: boolean;
}

/** The ratio of the second amount to the first, for each row that has both. */
function listRatios(rows: Amount[][]): number[] {
  return rows.flatMap(([first, second]) =>
    first?.value && second?.value ? second.value / first.value : [],
  );
}

function countMatches(ratios: number[], expected: number): number {
  return ratios.filter((ratio) => Math.abs(ratio / expected - 1) < RATIO_TOLERANCE).length;
}

/** One row suffices when it is the only one with two amounts. */
function hasRatio(ratios: number[], expected: number): boolean {
  return countMatches(ratios, expected) >= (ratios.length === 1 ? 1 : MIN_AGREEING_ROW_COUNT);
}

/** Returns null unless the ratio of the columns is the share of 100 g that `serving` weighs. */
function matchColumnsByRatio(serving: Serving, ratios: number[]): ColumnIndices | null {
  if (serving.servingGrams === null) return null;
  const share = serving.servingGrams / 100;
  if (hasRatio(ratios, share)) return { ...serving, servingIndex: 1, per100GramsIndex: 0 };
  if (hasRatio(ratios, 1 / share)) return { ...serving, servingIndex: 0, per100GramsIndex: 1 };
  return null;
}

function matchColumnsByHeading(
  panelText: string,
  serving: Serving,
  ratios: number[],
): ColumnIndices {
  const per100Unit = PER_100_HEADING.exec(panelText)?.[1];
  if (!per100Unit || /amount ?(?:per|\/) ?serving(?!.*100)/.test(panelText))
    return { ...serving, servingIndex: 0, per100GramsIndex: null };
  if (SERVING_COLUMN_FIRST.test(panelText))
    return { ...serving, servingIndex: 0, per100GramsIndex: 1 };

  const hasServingColumn = ratios.some((ratio) => hasRatio(ratios, ratio));
  const isOrderUnknown = hasServingColumn && !PER_100_COLUMN_FIRST.test(panelText);
  if (isOrderUnknown) return { ...serving, servingIndex: null, per100GramsIndex: null };
  if (serving.servingGrams !== null) return { ...serving, servingIndex: null, per100GramsIndex: 0 };

  // Rows that agree on a ratio reveal the weight of a serving whose heading was not read.
  const share = ratios.find((ratio) => countMatches(ratios, ratio) > MIN_AGREEING_ROW_COUNT);
  return share
    ? { ...serving, servingGrams: Math.round(share * 100), servingIndex: 1, per100GramsIndex: 0 }
    : {
        servingSize: `100 ${per100Unit}`,
        servingGrams: 100,
        servingIndex: null,
        per100GramsIndex: 0,
      };
}

/**
 * Column headings span several rows and are often misread, so the columns are first told apart by
 * their ratio, which is the serving's share of 100 g. `rows` holds no percentages.
 */
export function findColumnLayout(
  panelText: string,
  rows: Amount[][],
  serving: Serving,
): ColumnLayout {
  const isUsPanel = US_HEADING.test(panelText) && !PER_100_HEADING.test(panelText);
  const ratios = isUsPanel ? [] : listRatios(rows);
  const servings = serving.servingGrams === null ? listHeadingWeights(panelText) : [serving];
  const indices =
    servings.map((candidate) => matchColumnsByRatio(candidate, ratios)).find(Boolean) ??
    matchColumnsByHeading(panelText, serving, ratios);
  const twoAmountRowCount = rows.filter((amounts) => amounts.length > 1).length;
  return { ...indices, hasSecondColumn: twoAmountRowCount >= MIN_AGREEING_ROW_COUNT };
}
