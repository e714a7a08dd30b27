import MiniSearch, { type SearchResult } from 'minisearch';
import { clampValue, sumBy } from '../numbers';
import { splitWords, stemWord, toSearchTerms } from './searchTerms';

export interface SearchIndex<Item> {
  /** Returns up to `limit` items that match every word of `query`, best first. */
  search(query: string, limit: number): Item[];
}

export interface SearchIndexOptions<Item> {
  /** Other words that find an item. They rank below a match in its name. */
  getKeywords?: (item: Item) => string;
  /** Maps a word used in names to single words that mean the same. */
  synonyms?: Readonly<Record<string, readonly string[]>>;
}

interface NamedItem {
  name: string;
}

/** `Egg, boiled` has the subject `Egg` and the detail `boiled`. `id` is the item's array index. */
interface SearchDocument {
  id: number;
  subject: string;
  detail: string;
}

type MatchFinder<Item> = (terms: readonly string[], editDistance: number) => Item[];

const STOP_WORDS = new Set(['a', 'and', 'in', 'n', 'of', 'on', 'the', 'with']);
const MAXIMUM_QUERY_LENGTH = 80;
const EDIT_DISTANCES = [0, 1, 2];
/** A term tolerates one edit for each character beyond this length. */
const EXACT_TERM_LENGTH = 3;
const MATCH_SCORES = { wholeWord: 4, inSubject: 3, wholeSubject: 1 };

function parseQuery(query: string): string[] {
  const terms = [...new Set(toSearchTerms(query.slice(0, MAXIMUM_QUERY_LENGTH)))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

function scoreTerm(term: string, { match, terms }: SearchResult): number {
  const isWholeWord = terms.includes(term);
  const isInSubject = (isWholeWord ? [term] : terms).some(
    (matchedTerm) => matchedTerm[0] === term[0] && match[matchedTerm]?.includes('subject'),
  );
  return (isWholeWord ? MATCH_SCORES.wholeWord : 0) + (isInSubject ? MATCH_SCORES.inSubject : 0);
}

/** Stems each distinct word once, since catalogs repeat a small vocabulary. */
function createWordExpander(
  synonyms: Readonly<Record<string, readonly string[]>>,
): (word: string) => string[] {
  const synonymsByStem = new Map(
    Object.entries(synonyms).map(([word, others]) => [stemWord(word), others.map(stemWord)]),
  );
  const termsByWord = new Map<string, string[]>();
  return (word) => {
    let terms = termsByWord.get(word);
    if (!terms) {
      const stem = stemWord(word);
      terms = [stem, ...(synonymsByStem.get(stem) ?? [])];
      termsByWord.set(word, terms);
    }
    return terms;
  };
}

function createMatchFinder<Item extends NamedItem>(
  items: readonly Item[],
  { getKeywords = () => '', synonyms = {} }: SearchIndexOptions<Item>,
): MatchFinder<Item> {
  const documents = items.map((item, id): SearchDocument => {
    const [subject = '', ...details] = item.name.split(',');
    return { id, subject, detail: [...details, getKeywords(item)].join(' ') };
  });
  const subjectWordCounts = documents.map(({ subject }) => subject.split(/[ -]/).length);
  const miniSearch = new MiniSearch<SearchDocument>({
    fields: ['subject', 'detail'],
    tokenize: splitWords,
    processTerm: createWordExpander(synonyms),
    searchOptions: { combineWith: 'AND', prefix: true, processTerm: (term) => term },
  });
  miniSearch.addAll(documents);

  // MiniSearch's own BM25 score favors rare words, which would rank eggnog above egg.
  function scoreResult(result: SearchResult, terms: readonly string[]): number {
    const subjectTerms = terms.filter(
      (term) => result.terms.includes(term) && result.match[term]?.includes('subject'),
    );
    const isWholeSubject = subjectTerms.length === subjectWordCounts[result.id];
    const termScore = sumBy(terms, (term) => scoreTerm(term, result));
    return termScore + (isWholeSubject ? MATCH_SCORES.wholeSubject : 0);
  }

  return (terms, editDistance) =>
    miniSearch
      .search(terms.join(' '), {
        fuzzy: (term) => clampValue(term.length - EXACT_TERM_LENGTH, 0, editDistance),
      })
      .map((result) => ({ index: Number(result.id), score: scoreResult(result, terms) }))
      .sort((first, second) => second.score - first.score || first.index - second.index)
      .flatMap(({ index }) => items[index] ?? []);
}

/**
 * Like `createSearchIndex`, but every match in one of `tiers` ranks above those in the next.
 * A tier is indexed only when a query first needs it.
 */
export function createTieredSearchIndex<Item extends NamedItem>(
  tiers: readonly (() => readonly Item[])[],
  options: SearchIndexOptions<Item> = {},
): SearchIndex<Item> {
  const finders: MatchFinder<Item>[] = [];

  function findMatches(terms: readonly string[], editDistance: number, limit: number): Item[] {
    const matches: Item[] = [];
    tiers.forEach((getItems, tierIndex) => {
      if (matches.length >= limit) return;
      const findInTier = (finders[tierIndex] ??= createMatchFinder(getItems(), options));
      matches.push(...findInTier(terms, editDistance).slice(0, limit - matches.length));
    });
    return matches;
  }

  return {
    search(query, limit) {
      const terms = parseQuery(query);
      if (terms.length === 0) return [];
      for (const editDistance of EDIT_DISTANCES) {
        const matches = findMatches(terms, editDistance, limit);
        if (matches.length > 0) return matches;
      }
      return [];
    },
  };
}

/**
 * Indexes `items` by name. Words match by prefix, in any order, and with typos only when nothing
 * matches as typed. Equally good matches keep the order of `items`.
 */
export function createSearchIndex<Item extends NamedItem>(
  items: readonly Item[],
  options: SearchIndexOptions<Item> = {},
): SearchIndex<Item> {
  return createTieredSearchIndex([() => items], options);
}
