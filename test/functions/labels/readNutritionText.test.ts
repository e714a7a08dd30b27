import '../../support/ocrEngine';
import { detectPage, invertPage } from '@fuelmark/backend/src/labels/ocr/detectPage';
import { decodeImage } from '@fuelmark/backend/src/labels/ocr/image';
import { readNutritionText } from '@fuelmark/backend/src/labels/readNutritionText';
import { renderLabelImage } from '../../support/renderLabelImage';

test('a panel is read although its page was oriented upside down', async () => {
  const photo = await renderLabelImage('Nutrition Facts\nCalories 170\nTotal Fat 6g');
  const page = await detectPage(await decodeImage(photo));
  expect(await readNutritionText(invertPage(page))).toContain('Calories 170');
});
