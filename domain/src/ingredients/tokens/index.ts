import { normalizeAdditiveCodes } from './additiveCodes';
import { normalizeDyeNumbers } from './dyeNumbers';
import { addQualifiers } from './qualifiers';
import { scanTokens, type Token } from './scanTokens';

export * from './scanTokens';
export * from './words';

/** Normalizes label spellings. Uses no catalog and no flagged list, so match keys outlast both. */
export function tokenizeLabel(labelText: string): Token[] {
  return normalizeAdditiveCodes(addQualifiers(normalizeDyeNumbers(scanTokens(labelText))));
}
