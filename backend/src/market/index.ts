import type { FunctionMap } from '../platform/callable';

export function createMarketFunctions(): FunctionMap {
  return {};
}
