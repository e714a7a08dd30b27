import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatFoodRow, type GenericFood } from '../src/genericFoods/genericFood';
import { STAPLES } from '../src/genericFoods/staples';
import { isEverydayFood } from './isEverydayFood';
import { readUsdaFoods } from './readUsdaFoods';
import { simplifyFood } from './simplifyFood';

const OUTPUT_PATH = join(__dirname, '../src/genericFoods/usdaFoods.generated.json');
const STAPLE_IDS = new Set(STAPLES.map(([usdaNumber]) => usdaNumber));

function selectFoods(): GenericFood[] {
  const usedNames = new Set(STAPLES.map(([, name]) => name.toLowerCase()));
  return readUsdaFoods().flatMap((usdaFood) => {
    // A staple's name and portions come from its own catalog entry.
    if (STAPLE_IDS.has(usdaFood.id)) return { ...usdaFood, name: '', portions: [] };
    const food = simplifyFood(usdaFood);
    const nameKey = food.name.toLowerCase();
    if (!isEverydayFood(usdaFood) || usedNames.has(nameKey)) return [];
    usedNames.add(nameKey);
    return food;
  });
}

// Search keeps this order among equal matches, and a shorter name is the plainer food.
const foods = selectFoods().sort((first, second) => first.name.length - second.name.length);
const json = `[\n${foods.map((food) => JSON.stringify(formatFoodRow(food))).join(',\n')}\n]\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${foods.length} foods (${json.length} bytes) to ${OUTPUT_PATH}.`);
