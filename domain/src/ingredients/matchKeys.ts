import type { FlaggedAdditive } from '../products';
import { listFlaggedNames } from './matchAdditives';
import { getNameKey, listSpans } from './nameIndex';
import type { Token } from './tokens';

/** Longer keys select fewer products that do not match, but a product stores more of them. */
const MAX_MATCH_KEY_LENGTH = 16;

function toMatchKey(nameKey: string): string {
  return nameKey.slice(0, MAX_MATCH_KEY_LENGTH);
}

/** Includes the match key of every name that could match `tokens`, whatever the flagged list. */
export function listMatchKeys(tokens: readonly Token[]): string[] {
  const spans = listSpans(tokens, (key) => key.length < MAX_MATCH_KEY_LENGTH);
  return [...new Set(spans.map(({ key }) => toMatchKey(key)))];
}

function mapNamesToMatchKeys(additives: readonly FlaggedAdditive[]): Map<string, string> {
  return new Map(
    additives.flatMap(listFlaggedNames).map(({ additiveId, name, isExclusion }) => {
      const nameKey = getNameKey(name);
      return [`${additiveId} ${isExclusion} ${nameKey}`, toMatchKey(nameKey)];
    }),
  );
}

/** A product can score differently under the two lists only if it has one of the returned keys. */
export function listChangedMatchKeys(
  previousAdditives: readonly FlaggedAdditive[],
  nextAdditives: readonly FlaggedAdditive[],
): string[] {
  const previous = mapNamesToMatchKeys(previousAdditives);
  const next = mapNamesToMatchKeys(nextAdditives);
  const changed = [...previous, ...next].filter(([name]) => previous.has(name) !== next.has(name));
  return [...new Set(changed.map(([, matchKey]) => matchKey))];
}
