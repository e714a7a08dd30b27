import type { FunctionMap } from '../platform/callable';

export function createProFunctions(): FunctionMap {
  return {};
}
