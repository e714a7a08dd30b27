import { AppError } from '@fuelmark/domain/errors';
import type { LabelPanel, LabelReading } from '@fuelmark/domain/labels';
import { parseNutritionPanel } from '@fuelmark/domain/labelText';
import { detectPage } from './ocr/detectPage';
import { decodeImage } from './ocr/image';
import { readIngredients } from './readIngredients';
import { readNutritionText } from './readNutritionText';

function assertLegibleText(text: string): void {
  if (!/[a-z\d]{2}/i.test(text)) {
    throw new AppError('labelImageBlank', 'The image contains no legible text.');
  }
}

export async function readLabelImage(imageBytes: Buffer, panel: LabelPanel): Promise<LabelReading> {
  const page = await detectPage(await decodeImage(imageBytes));
  if (panel === 'ingredients') {
    const reading = await readIngredients(page);
    assertLegibleText(reading.ingredientsText);
    return { ...reading, nutritionFacts: null };
  }
  const text = await readNutritionText(page);
  assertLegibleText(text);
  return { ingredientsText: '', isSectionFound: false, nutritionFacts: parseNutritionPanel(text) };
}
