import { isNutritionPanelComplete, isNutritionText } from '@fuelmark/domain/labelText';
import type { Page } from './ocr/detectPage';
import { createPageReader } from './ocr/pageReader';
import { groupTableRows } from './ocr/rows';

/**
 * Returns the page's rows from the top to the end of the nutrition panel, with tabs between cells.
 * A line whose first words do not belong to a panel is not read further.
 */
export async function readNutritionText(page: Page): Promise<string> {
  const reader = createPageReader(page);
  let text = '';
  for (const row of groupTableRows(page.lines)) {
    const cells: string[] = [];
    for (const line of row) {
      const lineStart = await reader.readLineStart(line);
      cells.push(isNutritionText(lineStart) ? await reader.readLineThoroughly(line) : lineStart);
    }
    text += `${cells.join('\t')}\n`;
    if (isNutritionPanelComplete(text)) break;
  }
  return text;
}
