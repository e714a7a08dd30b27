import type { FunctionMap } from '../platform/callable';

export function createProductFunctions(): FunctionMap {
  return {};
}
