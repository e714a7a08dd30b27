import { sumBy } from '../numbers';
import { parseQuery, type TermSpellings } from './parseQuery';
import { createTermIndex, type SearchDocument, type Synonyms, type TermIndex } from './termIndex';

interface SearchIndex<Item> {
  /** Returns up to `limit` items that match every word of `query`, best first. */
  search(query: string, limit: number): Item[];
}

interface SearchIndexOptions<Item> {
  /** Other words that find an item. They rank below a match in its name. */
  getKeywords?: (item: Item) => string;
  /** A preferred item ranks above every item that is not. */
  isPreferred?: (item: Item) => boolean;
  /** Maps a word used in names to single words that mean the same. */
  synonyms?: Synonyms;
}

const WHOLE_WORD_SCORES = { subject: 8, detail: 5 };
const PREFIX_SCORES = { subject: 4, detail: 1 };
const WHOLE_SUBJECT_SCORE = 1;
const PREFERRED_SCORE = 1000;

function getSubject(name: string): string {
  const commaIndex = name.indexOf(',');
  return commaIndex === -1 ? name : name.slice(0, commaIndex);
}

function toSearchDocument(name: string, keywords: string): SearchDocument {
  const subject = getSubject(name);
  return { subject, detail: keywords + name.slice(subject.length) };
}

/** Returns each item's score for one query word, which is 0 where the word does not match. */
function scoreTerm(termIndex: TermIndex, spellings: TermSpellings, itemCount: number): Uint8Array {
  const scores = new Uint8Array(itemCount);
  function raiseScores(itemIndexes: readonly number[], score: number): void {
    for (const index of itemIndexes) scores[index] = Math.max(scores[index] ?? 0, score);
  }
  for (const spelling of spellings) {
    for (const [term, postings] of termIndex.atPrefix(spelling)) {
      const fieldScores = term === spelling ? WHOLE_WORD_SCORES : PREFIX_SCORES;
      raiseScores(postings.subject, fieldScores.subject);
      raiseScores(postings.detail, fieldScores.detail);
    }
  }
  return scores;
}

/**
 * Indexes `items` by name. Words match by prefix and in any order; a word that matches nothing is
 * read as a typo. Equally good matches keep the order of `items`.
 */
export function createSearchIndex<Item extends { name: string }>(
  items: readonly Item[],
  {
    getKeywords = () => '',
    isPreferred = () => false,
    synonyms = {},
  }: SearchIndexOptions<Item> = {},
): SearchIndex<Item> {
  const documents = items.map((item) => toSearchDocument(item.name, getKeywords(item)));
  const termIndex = createTermIndex(documents, synonyms);

  function scoreItem(item: Item, index: number, termScores: readonly Uint8Array[]): number {
    const subjectMatchCount = sumBy(termScores, (scores) =>
      Number(scores[index] === WHOLE_WORD_SCORES.subject),
    );
    const isWholeSubject =
      subjectMatchCount > 0 && subjectMatchCount === getSubject(item.name).split(/[ -]/).length;
    return (
      sumBy(termScores, (scores) => scores[index] ?? 0) +
      (isWholeSubject ? WHOLE_SUBJECT_SCORE : 0) +
      (isPreferred(item) ? PREFERRED_SCORE : 0)
    );
  }

  return {
    search(query, limit) {
      const termScores = parseQuery(termIndex, query).map((spellings) =>
        scoreTerm(termIndex, spellings, items.length),
      );
      if (termScores.length === 0) return [];
      const matches: { item: Item; score: number }[] = [];
      items.forEach((item, index) => {
        if (termScores.every((scores) => scores[index] !== 0)) {
          matches.push({ item, score: scoreItem(item, index, termScores) });
        }
      });
      return matches
        .sort((first, second) => second.score - first.score)
        .slice(0, limit)
        .map(({ item }) => item);
    },
  };
}
