import type { AiDependencies } from '../ai';
import type { FunctionMap } from '../platform/callable';

export function createMealPlanFunctions(_dependencies: AiDependencies): FunctionMap {
  return {};
}
