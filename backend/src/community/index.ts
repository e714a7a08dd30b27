import type { FunctionMap } from '../platform/callable';

export function createCommunityFunctions(): FunctionMap {
  return {};
}
