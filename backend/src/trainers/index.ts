import type { FunctionMap } from '../platform/callable';

export function createTrainerFunctions(): FunctionMap {
  return {};
}
