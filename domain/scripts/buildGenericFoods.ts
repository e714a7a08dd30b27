import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatFoodRow, type GenericFood } from '../src/genericFoods/genericFood';
import { STAPLES } from '../src/genericFoods/staples';
import { INGREDIENTS } from '../src/recipes/ingredients';
import { isEverydayFood } from './isEverydayFood';
import { readUsdaFoods } from './readUsdaFoods';
import { simplifyFood } from './simplifyFood';

const OUTPUT_PATH = join(__dirname, '../src/genericFoods/usdaFoods.generated.json');
const STAPLE_IDS = new Set(STAPLES.map(([usdaNumber]) => usdaNumber));
const INGREDIENT_IDS = new Set(Object.values(INGREDIENTS).map(({ usdaNumber }) => usdaNumber));

function selectFoods(): GenericFood[] {
  const usdaFoods = readUsdaFoods();
  // A staple's name and portions come from its own catalog entry.
  const staples = usdaFoods
    .filter(({ id }) => STAPLE_IDS.has(id))
    .map((food) => ({ ...food, name: '', portions: [] }));
  // Recipe ingredients come first, so that they are kept when two foods get the same name.
  const otherFoods = [
    ...usdaFoods.filter(({ id }) => INGREDIENT_IDS.has(id)),
    ...usdaFoods.filter(isEverydayFood),
  ]
    .filter(({ id }) => !STAPLE_IDS.has(id))
    .map(simplifyFood);
  return [...staples, ...removeDuplicateNames(otherFoods)];
}

function removeDuplicateNames(foods: readonly GenericFood[]): GenericFood[] {
  const usedNames = new Set(STAPLES.map(([, name]) => name.toLowerCase()));
  return foods.filter(({ name }) => {
    const isDuplicate = usedNames.has(name.toLowerCase());
    usedNames.add(name.toLowerCase());
    return !isDuplicate;
  });
}

// Search keeps this order among equal matches, and a shorter name is the plainer food.
const foods = selectFoods().sort((first, second) => first.name.length - second.name.length);
const json = `[\n${foods.map((food) => JSON.stringify(formatFoodRow(food))).join(',\n')}\n]\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${foods.length} foods (${json.length} bytes) to ${OUTPUT_PATH}.`);
