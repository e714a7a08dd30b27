import { normalizeAdditiveCodes } from './additiveCodes';
import { normalizeDyeNumbers } from './dyeNumbers';
import { addQualifiers } from './qualifiers';
import { scanTokens, type Token } from './scanTokens';

export * from './scanTokens';
export * from './words';

/** Normalizes label spellings. Labels and the names that they are matched with both pass here. */
export function tokenizeLabel(labelText: string): Token[] {
  return normalizeAdditiveCodes(addQualifiers(normalizeDyeNumbers(scanTokens(labelText))));
}
