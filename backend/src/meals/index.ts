import type { FunctionMap } from '../platform/callable';

export function createMealFunctions(): FunctionMap {
  return {};
}
