import { getGenericFood } from '../genericFoods';
import { convertGenericFood, type Food } from '../meals';

/** Returns `food` once for each serving that it can be counted in, including its current one. */
export function listServings(food: Food): Food[] {
  const genericFood = food.genericFoodId === null ? null : getGenericFood(food.genericFoodId);
  const servings =
    genericFood?.portions.map((measure) => convertGenericFood(genericFood, measure)) ?? [];
  const isListed = servings.some(({ servingSize }) => servingSize === food.servingSize);
  return isListed ? servings : [food, ...servings];
}
