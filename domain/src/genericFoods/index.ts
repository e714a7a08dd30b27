export { getGenericFood, listCommonFoods } from './catalog';
export type { FoodPortion, GenericFood } from './genericFood';
export * from './searchGenericFoods';
