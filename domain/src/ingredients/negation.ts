import { createOverlapTest, type Span } from './nameIndex';
import type { Statement } from './statements';
import { CONJUNCTIONS, createWordSet, getTokenText, skipTokens, type Token } from './tokens';

const NEGATIONS = createWordSet('no non not never un without sans');
const MODIFIERS = new Set([
  ...CONJUNCTIONS,
  ...createWordSet('added any artificial synthetic fdc'),
]);
const WORDS_AFTER_FREE = createWordSet('range run flow flowing form acid base from of');

function isNegation(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  const followsFree = getTokenText(tokens, index - 1) === 'free';
  return NEGATIONS.has(text) || (followsFree && ['from', 'of'].includes(text));
}

/** True for `Red 40 free`, false for `Red 40 free range eggs`. */
function isFollowedByFree(tokens: readonly Token[], { endIndex }: Span): boolean {
  return (
    getTokenText(tokens, endIndex) === 'free' &&
    !WORDS_AFTER_FREE.has(getTokenText(tokens, endIndex + 1))
  );
}

/** Removes the `matches` that the label says are absent. `matches` must be sorted by start. */
export function removeNegated<Match extends Span>(
  tokens: readonly Token[],
  statements: readonly Statement[],
  matches: readonly Match[],
): Match[] {
  const isInClaim = createOverlapTest(statements.filter(({ type }) => type === 'absenceClaim'));
  const negatedIndexes = new Set<number>();
  tokens.forEach((_, index) => {
    if (!isNegation(tokens, index)) return;
    const negatedIndex = skipTokens(tokens, index + 1, MODIFIERS);
    negatedIndexes.add(negatedIndex);
    // The first alternative of `never bleached or bromated` is not a match.
    if (['or', 'nor'].includes(getTokenText(tokens, negatedIndex + 1))) {
      negatedIndexes.add(skipTokens(tokens, negatedIndex + 1, MODIFIERS));
    }
  });
  return matches.filter((match) => {
    if (!negatedIndexes.has(match.startIndex)) {
      return !isInClaim(match) && !isFollowedByFree(tokens, match);
    }
    // The negation carries over in `no Red 40 or Yellow 5`.
    if (CONJUNCTIONS.has(getTokenText(tokens, match.endIndex))) {
      negatedIndexes.add(skipTokens(tokens, match.endIndex, MODIFIERS));
    }
    return false;
  });
}
