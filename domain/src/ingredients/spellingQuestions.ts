import { distance } from 'fastest-levenshtein';
import type { FlaggedAdditive } from '../products';
import { isKnownWord } from './detectLanguage';
import { type AdditiveMatch, getFlaggedIndex, matchFlaggedAdditives } from './matchAdditives';
import { listSpans, removeParenthetical } from './nameIndex';
import { removeNegated } from './negation';
import { findStatements } from './statements';
import { CONJUNCTIONS, type TextRange, type Token, tokenizeLabel } from './tokens';

/** "Does the label say `suggestedText`?" about the text in the range. */
interface SpellingQuestion extends TextRange {
  additiveId: string;
  printedText: string;
  suggestedText: string;
}

interface Spelling {
  key: string;
  /** The key with characters that look alike made equal. */
  foldedKey: string;
  digits: string;
}

interface NearMiss extends AdditiveMatch {
  name: string;
  editCount: number;
}

const MAX_SPAN_LENGTH = 30;
const MIN_LENGTH_FOR_LOOKALIKES = 4;
const MIN_LENGTH_FOR_ONE_EDIT = { withNumber: 5, withoutNumber: 7 };
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'l', i: 'l', 5: 's', 8: 'b', rn: 'm' };

function describeSpelling(key: string): Spelling {
  const foldedKey = key
    .replace(/[01i58]|rn/g, (characters) => LOOKALIKES[characters] ?? characters)
    .replaceAll('ll', 'l');
  return { key, foldedKey, digits: key.replace(/\D/g, '') };
}

/** Returns null when `printed` is too different from `name` to be a misreading of it. */
function countEdits(printed: Spelling, name: Spelling): number | null {
  const { length } = name.key;
  if (length >= MIN_LENGTH_FOR_LOOKALIKES && printed.foldedKey === name.foldedKey) return 0;
  const hasNumber = name.digits !== '';
  if (length < MIN_LENGTH_FOR_ONE_EDIT[hasNumber ? 'withNumber' : 'withoutNumber']) return null;
  // Another number is another substance: Yellow 7 is not Yellow 5.
  if (hasNumber && printed.digits !== name.digits) return null;
  const maxEditCount = length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  if (Math.abs(printed.key.length - length) > maxEditCount) return null;
  const editCount = distance(printed.foldedKey, name.foldedKey);
  return editCount <= maxEditCount ? editCount : null;
}

/** Correctly spelled words are never a misreading: `blanched flour` is not `bleached flour`. */
function isPossibleMisreading({ text }: Token): boolean {
  return !isKnownWord(text) && !CONJUNCTIONS.has(text) && !/^(\d+|e\d+[a-h]?)$/.test(text);
}

function findNearMisses(tokens: Token[], additives: readonly FlaggedAdditive[]): NearMiss[] {
  const { valuesByKey } = getFlaggedIndex(additives);
  const names = [...valuesByKey].flatMap(([key, entries]) =>
    entries
      .filter((entry) => !entry.isExclusion)
      .map(({ additiveId, name }) => ({ additiveId, name, spelling: describeSpelling(key) })),
  );
  const nearMisses: NearMiss[] = [];
  for (const span of listSpans(tokens, (key) => key.length < MAX_SPAN_LENGTH)) {
    const spanTokens = tokens.slice(span.startIndex, span.endIndex);
    if (valuesByKey.has(span.key) || !spanTokens.some(isPossibleMisreading)) continue;
    // A stated function lengthens the key, but does not make `as a` resemble `ADA`.
    if (spanTokens.map(({ text }) => text).join('').length < MIN_LENGTH_FOR_LOOKALIKES) continue;
    // `unbleached` is two edits from `bleached`, and its opposite.
    if (spanTokens.some(({ text }) => text.startsWith('un'))) continue;
    const printed = describeSpelling(span.key);
    for (const { additiveId, name, spelling } of names) {
      const editCount = countEdits(printed, spelling);
      if (editCount !== null) nearMisses.push({ ...span, additiveId, name, editCount });
    }
  }
  return nearMisses;
}

/** Keeps the near misses that share no additive and no text with a closer or an exact match. */
function selectClosest(nearMisses: NearMiss[], exactMatches: AdditiveMatch[]): NearMiss[] {
  const selected: NearMiss[] = [];
  for (const nearMiss of [...nearMisses].sort(
    (first, second) => first.editCount - second.editCount,
  )) {
    const hasConflict = ({ additiveId, start, end }: AdditiveMatch): boolean =>
      additiveId === nearMiss.additiveId || (start < nearMiss.end && nearMiss.start < end);
    if (!selected.some(hasConflict) && !exactMatches.some(hasConflict)) selected.push(nearMiss);
  }
  return selected.sort((first, second) => first.start - second.start);
}

/** Finds near misses of flagged names: at most one for each additive that is not flagged yet. */
export function findSpellingQuestions(
  text: string,
  flaggedAdditives: readonly FlaggedAdditive[],
): SpellingQuestion[] {
  const tokens = tokenizeLabel(text);
  const exactMatches = matchFlaggedAdditives(tokens, flaggedAdditives);
  const nearMisses = selectClosest(findNearMisses(tokens, flaggedAdditives), exactMatches);
  return removeNegated(tokens, findStatements(tokens), nearMisses).map(
    ({ start, end, additiveId, name }) => ({
      start,
      end,
      additiveId,
      printedText: text.slice(start, end),
      suggestedText: removeParenthetical(name),
    }),
  );
}

/** Applies a "yes". Returns `text` unchanged if it was edited since `question` was found. */
export function applySpellingQuestion(text: string, question: SpellingQuestion): string {
  const { start, end, printedText, suggestedText } = question;
  if (text.slice(start, end) !== printedText) return text;
  return text.slice(0, start) + suggestedText + text.slice(end);
}
