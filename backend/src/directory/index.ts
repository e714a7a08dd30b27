import type { FunctionMap } from '../platform/callable';

export function createDirectoryFunctions(): FunctionMap {
  return {};
}
