import type { FunctionMap } from '../platform/callable';

export function createWorkoutFunctions(): FunctionMap {
  return {};
}
