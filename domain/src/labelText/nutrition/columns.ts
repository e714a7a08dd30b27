import type { Amount } from './rows';
import type { Serving } from './serving';

const PER_100_HEADING = /(?<!size\W{0,3}|[\d(])100 ?(g|ml)/;
const SERVING_COLUMN_FIRST = /\b(?:per|quantity)\s(?:serv|portion).*100 ?(?:g|ml)|^serv\w*\s100/m;
const RATIO_TOLERANCE = 0.12;
const MIN_AGREEING_ROW_COUNT = 2;

/** Which of a row's amounts are for what. An index is null when the panel lacks that column. */
export interface ColumnLayout extends Serving {
  servingIndex: number | null;
  per100GramsIndex: number | null;
}

/** The ratio of the second amount to the first, for each row that has both. */
function listRatios(rows: Amount[][]): number[] {
  return rows.flatMap(([first, second]) =>
    first?.value && second?.value ? second.value / first.value : [],
  );
}

/**
 * Column headings span several rows and are often misread, so the columns are told apart by their
 * ratio, which is the serving's share of 100 g. `rows` holds no percentages.
 */
export function findColumnLayout(
  panelText: string,
  rows: Amount[][],
  serving: Serving,
): ColumnLayout {
  const ratios = listRatios(rows);
  const per100Unit = PER_100_HEADING.exec(panelText)?.[1];
  const countRowsWithRatio = (expected: number): number =>
    ratios.filter((ratio) => Math.abs(ratio / expected - 1) < RATIO_TOLERANCE).length;
  const hasRatio = (ratio: number): boolean => countRowsWithRatio(ratio) >= MIN_AGREEING_ROW_COUNT;

  if (serving.servingGrams !== null) {
    const share = serving.servingGrams / 100;
    if (hasRatio(share)) return { ...serving, servingIndex: 1, per100GramsIndex: 0 };
    if (hasRatio(1 / share)) return { ...serving, servingIndex: 0, per100GramsIndex: 1 };
  }
  if (!per100Unit || /amount ?(?:per|\/) ?serving(?!.*100)/.test(panelText)) {
    return { ...serving, servingIndex: 0, per100GramsIndex: null };
  }

  if (SERVING_COLUMN_FIRST.test(panelText))
    return { ...serving, servingIndex: 0, per100GramsIndex: 1 };
  if (serving.servingGrams !== null) return { ...serving, servingIndex: null, per100GramsIndex: 0 };

  // Rows that agree on a ratio reveal a serving column whose heading was not read.
  const share = ratios.find((ratio) => countRowsWithRatio(ratio) > MIN_AGREEING_ROW_COUNT);
  return share
    ? { ...serving, servingGrams: Math.round(share * 100), servingIndex: 1, per100GramsIndex: 0 }
    : {
        servingSize: `100 ${per100Unit}`,
        servingGrams: 100,
        servingIndex: null,
        per100GramsIndex: 0,
      };
}
