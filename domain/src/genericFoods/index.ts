export { getGenericFood } from './catalog';
export type { FoodPortion, GenericFood } from './genericFood';
export * from './searchGenericFoods';
