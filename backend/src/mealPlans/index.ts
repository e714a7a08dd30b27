import type { FunctionMap } from '../platform/callable';

export function createMealPlanFunctions(): FunctionMap {
  return {};
}
