import type { NewProduct } from '@fuelmark/domain/ingredients';
import { convertDumpRow } from './convertDumpRow';
import { importBatch, previewBatch } from './importBatch';
import type { ImportSummary, RowOutcome } from './outcomes';
import { readDumpRows } from './readDumpRows';

const BATCH_SIZE = 100;
const PROGRESS_INTERVAL_ROWS = 5000;

interface ImportOptions {
  isDryRun: boolean;
  reportProgress?: (rowCount: number) => void;
}

/** Imports an Open Food Facts dump, holding one batch of products in memory at a time. */
export async function importDump(
  dumpPath: string,
  { isDryRun, reportProgress }: ImportOptions,
): Promise<ImportSummary> {
  const summary: ImportSummary = { rowCount: 0, outcomeCounts: {} };
  const batch = new Map<string, NewProduct>();

  function countOutcome(outcome: RowOutcome): void {
    summary.outcomeCounts[outcome] = (summary.outcomeCounts[outcome] ?? 0) + 1;
  }

  async function flushBatch(): Promise<void> {
    const newProducts = [...batch.values()];
    batch.clear();
    const outcomes = isDryRun ? previewBatch(newProducts) : await importBatch(newProducts);
    outcomes.forEach(countOutcome);
  }

  for await (const row of readDumpRows(dumpPath)) {
    const result = row ? convertDumpRow(row) : 'fieldCount';
    if (typeof result === 'string') {
      countOutcome(result);
    } else {
      if (batch.has(result.id)) countOutcome('barcodeRepeated');
      batch.set(result.id, result);
      if (batch.size === BATCH_SIZE) await flushBatch();
    }
    summary.rowCount += 1;
    if (summary.rowCount % PROGRESS_INTERVAL_ROWS === 0) reportProgress?.(summary.rowCount);
  }
  if (batch.size > 0) await flushBatch();
  return summary;
}
