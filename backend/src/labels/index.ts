import type { FunctionMap } from '../platform/callable';

export function createLabelFunctions(): FunctionMap {
  return {};
}
