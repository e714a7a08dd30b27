import { distance } from 'fastest-levenshtein';
import { FOOD_WORDS, isKnownWord } from '../words/vocabulary';

const MIN_CORRECTED_LENGTH = 4;
/** Shorter words have too many real neighbors for an arbitrary edit to be safe. */
const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const MIN_SPLIT_PART_LENGTH = 3;

/** What the recognizer emits, and what was printed. It drops narrow letters most often. */
const CONFUSIONS: [misread: string, printed: string][] = [
  ['l', 'i'],
  ['i', 'l'],
  ['t', 'i'],
  ['i', 't'],
  ['t', 'l'],
  ['l', 't'],
  ['f', 't'],
  ['t', 'f'],
  ['m', 'rn'],
  ['rn', 'm'],
  ['n', 'm'],
  ['n', 'ri'],
  ['n', 'fi'],
  ['c', 'e'],
  ['e', 'c'],
  ['o', 'c'],
  ['c', 'o'],
  ['o', 'd'],
  ['d', 'o'],
  ['o', 'q'],
  ['c', 'g'],
  ['g', 'c'],
  ['v', 'y'],
  ['y', 'v'],
  ['f', 'e'],
  ['h', 'n'],
  ['', 'i'],
  ['', 'l'],
  ['', 'r'],
  ['', 't'],
  ['', 'f'],
];

function listConfusedWords(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, index) => index)
    .flatMap((index) =>
      CONFUSIONS.filter(([misread]) => word.startsWith(misread, index)).map(
        ([misread, printed]) => word.slice(0, index) + printed + word.slice(index + misread.length),
      ),
    )
    .filter((candidate) => FOOD_WORDS.has(candidate));
}

function listSplits(word: string): string[] {
  const isPart = (part: string): boolean =>
    /^o[fr]$/.test(part) || (part.length >= MIN_SPLIT_PART_LENGTH && FOOD_WORDS.has(part));
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every(isPart))
    .map((parts) => parts.join(' '));
}

function listNeighbors(word: string, maxDistance: number): string[] {
  return [...FOOD_WORDS].filter(
    (candidate) =>
      Math.abs(candidate.length - word.length) <= maxDistance &&
      distance(word, candidate) <= maxDistance,
  );
}

/** The kinds of misreading, the most probable first. */
const CANDIDATE_SOURCES: ((word: string) => string[])[] = [
  listConfusedWords,
  listSplits,
  (word) => (word.length >= MIN_LENGTH_FOR_ONE_EDIT ? listNeighbors(word, 1) : []),
  (word) => (word.length >= MIN_LENGTH_FOR_TWO_EDITS ? listNeighbors(word, 2) : []),
];

function findCorrection(word: string): string | null {
  if (word.length < MIN_CORRECTED_LENGTH || isKnownWord(word)) return null;
  for (const listCandidates of CANDIDATE_SOURCES) {
    const [candidate, rival] = new Set(listCandidates(word));
    if (candidate) return rival ? null : candidate;
  }
  return null;
}

function copyCase(original: string, correction: string): string {
  if (/^.?[A-Z]{2}/.test(original)) return correction.toUpperCase();
  return /^[A-Z]/.test(original)
    ? correction.replace(/^./, (letter) => letter.toUpperCase())
    : correction;
}

/** Replaces each unknown word that has exactly one probable reading among the food words. */
export function correctSpelling(text: string): string {
  return text.replace(/\p{L}+/gu, (word) => {
    const correction = findCorrection(word.toLowerCase());
    return correction ? copyCase(word, correction) : word;
  });
}
