import type { Amount } from './rows';
import type { Serving } from './serving';

const PER_100_HEADING = /(?<!size\W{0,3}|[\d(])100 ?(g|ml)/;
const SERVING_COLUMN_FIRST = /\b(?:per|quantity)\s(?:serv|portion).*100 ?(?:g|ml)|^serv\w*\s100/m;
const RATIO_TOLERANCE = 0.12;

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
  const hasRatio = (expected: number): boolean =>
    ratios.filter((ratio) => Math.abs(ratio / expected - 1) < RATIO_TOLERANCE).length >= 2;

  if (serving.servingGrams !== null) {
    const share = serving.servingGrams / 100;
    if (hasRatio(share)) return { ...serving, servingIndex: 1, per100GramsIndex: 0 };
    if (hasRatio(1 / share)) return { ...serving, servingIndex: 0, per100GramsIndex: 1 };
  }
  if (!per100Unit || /amount ?(?:per|\/) ?serving(?!.*100)/.test(panelText)) {
    return { ...serving, servingIndex: 0, per100GramsIndex: null };
  }

  const isServingFirst = SERVING_COLUMN_FIRST.test(panelText);
  if (isServingFirst) return { ...serving, servingIndex: 0, per100GramsIndex: 1 };
  const weighedServing =
    serving.servingGrams === null
      ? { servingSize: `100 ${per100Unit}`, servingGrams: 100 }
      : serving;
  return { ...weighedServing, servingIndex: null, per100GramsIndex: 0 };
}
