import { parseFoodRow, readFoodRowId, readFoodRowName, type GenericFood } from './genericFood';
import { STAPLES } from './staples';
import FOOD_ROWS from './usdaFoods.generated.json';

/** What the search index needs of a food. The rest of its row is parsed only when it is shown. */
interface FoodListing {
  id: string;
  name: string;
  keywords: string;
  isStaple: boolean;
}

const ROWS_BY_ID = new Map(FOOD_ROWS.map((row) => [readFoodRowId(row), row]));
const STAPLES_BY_ID = new Map(STAPLES.map((staple) => [staple[0], staple]));

export function getGenericFood(id: string): GenericFood | null {
  const row = ROWS_BY_ID.get(id);
  if (!row) return null;
  const food = parseFoodRow(row);
  const staple = STAPLES_BY_ID.get(id);
  if (!staple) return food;
  const [, name, gramsByPortion] = staple;
  const portions = Object.entries(gramsByPortion).map(([label, grams]) => ({ label, grams }));
  return { ...food, name, portions };
}

/** Returns the first `count` staples, which are the most commonly logged ones. */
export function listCommonFoods(count: number): GenericFood[] {
  return STAPLES.slice(0, count).flatMap(([id]) => getGenericFood(id) ?? []);
}

export function listFoods(): FoodListing[] {
  const staples = STAPLES.map(([id, name, , keywords = '']) => ({
    id,
    name,
    keywords,
    isStaple: true,
  }));
  const otherFoods = FOOD_ROWS.map((row) => ({
    id: readFoodRowId(row),
    name: readFoodRowName(row),
    keywords: '',
    isStaple: false,
  })).filter(({ id }) => !STAPLES_BY_ID.has(id));
  return [...staples, ...otherFoods];
}
