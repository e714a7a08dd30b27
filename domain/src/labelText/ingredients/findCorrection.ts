import { distance } from 'fastest-levenshtein';
import { isIngredientName, isWordPair, NAME_WORDS } from '../words/ingredientNames';
import { FOOD_WORDS, isKnownWord } from '../words/vocabulary';

const MIN_CORRECTED_LENGTH = 3;
// Shorter words have too many real neighbors for an edit without context to be safe.
const MIN_LENGTH_FOR_CONFUSION = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const MIN_SPLIT_PART_LENGTH = 3;

/** `misread>printed`. The recognizer also drops narrow letters, which is an empty `misread`. */
const CONFUSIONS =
  'l>i i>l t>i i>t t>l l>t f>t t>f m>rn rn>m n>m n>ri n>fi h>fl c>e e>c o>c c>o o>d d>o o>q c>g g>c v>y y>v f>e >i >l >r >t >f'
    .split(' ')
    .map((confusion) => confusion.split('>'));

/** A lowercase word and its neighbors in the same ingredient, which are empty at its ends. */
interface WordInContext {
  previous: string;
  word: string;
  next: string;
}

/** Rare foods are left out: an unknown word near one is as likely to be another rare food. */
function listNeighbors(word: string, maxDistance: number): string[] {
  return NAME_WORDS.filter(
    (candidate) =>
      Math.abs(candidate.length - word.length) <= maxDistance &&
      distance(word, candidate) <= maxDistance,
  );
}

function listNameCompletions(
  { previous, word, next }: WordInContext,
  maxDistance: number,
): string[] {
  if (word.length <= 2 * maxDistance) return [];
  return [...listConfusedWords(word), ...listNeighbors(word, maxDistance)].filter((candidate) =>
    previous || next
      ? isWordPair(previous, candidate) || isWordPair(candidate, next)
      : maxDistance === 1 && isIngredientName(candidate),
  );
}

function listConfusedWords(word: string): string[] {
  return Array.from(word, (_, index) => index)
    .flatMap((index) =>
      CONFUSIONS.flatMap(([misread = '', printed]) =>
        word.startsWith(misread, index)
          ? word.slice(0, index) + printed + word.slice(index + misread.length)
          : [],
      ),
    )
    .filter((candidate) => FOOD_WORDS.has(candidate));
}

function listSplits({ word }: WordInContext): string[] {
  const isPart = (part: string): boolean =>
    part === 'of' || (part.length >= MIN_SPLIT_PART_LENGTH && FOOD_WORDS.has(part));
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every(isPart))
    .map((parts) => parts.join(' '));
}

/** The kinds of misreading, the most probable first. */
const CANDIDATE_SOURCES: ((context: WordInContext) => string[])[] = [
  (context) => listNameCompletions(context, 1),
  ({ word }) => (word.length >= MIN_LENGTH_FOR_CONFUSION ? listConfusedWords(word) : []),
  listSplits,
  ({ word }) => (word.length >= MIN_LENGTH_FOR_ONE_EDIT ? listNeighbors(word, 1) : []),
  (context) => listNameCompletions(context, 2),
  ({ word }) => (word.length >= MIN_LENGTH_FOR_TWO_EDITS ? listNeighbors(word, 2) : []),
];

/** Returns the only probable reading of an unknown word, or null when it has none or several. */
export function findCorrection(context: WordInContext): string | null {
  if (context.word.length < MIN_CORRECTED_LENGTH || isKnownWord(context.word)) return null;
  for (const listCandidates of CANDIDATE_SOURCES) {
    const [candidate, rival] = new Set(listCandidates(context));
    if (candidate) return rival ? null : candidate;
  }
  return null;
}
