import { stemWord, toSearchTerms } from './searchTerms';
import type { TermIndex } from './termIndex';

/** Alternative spellings of one query word. An item has to match one of them. */
export type TermSpellings = string[];

const STOP_WORDS = new Set(['a', 'and', 'in', 'n', 'of', 'on', 'the', 'with']);
const MAX_QUERY_LENGTH = 80;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const MIN_COMPOUND_PART_LENGTH = 2;

function hasPrefix(termIndex: TermIndex, prefix: string): boolean {
  return !termIndex.atPrefix(prefix).keys().next().done;
}

function sortLetters(term: string): string {
  return [...term].sort().join('');
}

function findCorrections(termIndex: TermIndex, term: string): TermSpellings {
  if (term.length < MIN_LENGTH_FOR_ONE_TYPO) return [];
  const similarTerms = [...termIndex.fuzzyGet(term, 2)];
  // Two swapped letters are one typo, but two edits.
  const termsWithOneTypo = similarTerms.filter(
    ([similarTerm, [, editDistance]]) =>
      editDistance === 1 || sortLetters(similarTerm) === sortLetters(term),
  );
  const allowsTwoTypos = termsWithOneTypo.length === 0 && term.length >= MIN_LENGTH_FOR_TWO_TYPOS;
  return (allowsTwoTypos ? similarTerms : termsWithOneTypo).map(([similarTerm]) => similarTerm);
}

/** Splits two words typed without a space, such as `peanutbutter`. */
function splitCompound(termIndex: TermIndex, term: string): string[] | null {
  const lastIndex = term.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
    const parts = [stemWord(term.slice(0, index)), term.slice(index)];
    if (parts.every((part) => termIndex.has(part))) return parts;
  }
  return null;
}

function resolveTerm(termIndex: TermIndex, term: string): TermSpellings[] {
  if (hasPrefix(termIndex, term)) return [[term]];
  const corrections = findCorrections(termIndex, term);
  if (corrections.length > 0) return [corrections];
  return (splitCompound(termIndex, term) ?? [term]).map((part) => [part]);
}

/** Turns `query` into the terms to match, correcting those that no indexed word starts with. */
export function parseQuery(termIndex: TermIndex, query: string): TermSpellings[] {
  const terms = [...new Set(toSearchTerms(query.slice(0, MAX_QUERY_LENGTH)))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return (significantTerms.length > 0 ? significantTerms : terms).flatMap((term) =>
    resolveTerm(termIndex, term),
  );
}
