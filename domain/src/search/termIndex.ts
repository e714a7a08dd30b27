import SearchableMap from 'minisearch/SearchableMap';
import { stemWord, toSearchTerms } from './searchTerms';

export type Synonyms = Readonly<Record<string, readonly string[]>>;

/** `Egg, boiled` has the subject `Egg` and the detail `boiled`. */
export interface SearchDocument {
  subject: string;
  detail: string;
}

/** The indexes of the documents that have a term, by field. */
type Postings = Record<keyof SearchDocument, number[]>;

export type TermIndex = SearchableMap<Postings>;

const FIELDS = ['subject', 'detail'] as const;
const WORD = /[^ ,()-]+/g;

/**
 * Uses MiniSearch's radix tree directly. The MiniSearch class spends most of its indexing time on
 * statistics for BM25, which favors rare words and so ranks eggnog above egg.
 */
export function createTermIndex(
  documents: readonly SearchDocument[],
  synonyms: Synonyms,
): TermIndex {
  const termIndex: TermIndex = new SearchableMap();
  const synonymsByTerm = new Map(
    Object.entries(synonyms).map(([word, others]) => [stemWord(word), others.map(stemWord)]),
  );
  // Catalogs repeat a small vocabulary, so each distinct word is normalized once.
  const postingsByWord = new Map<string, Postings[]>();

  function addWord(word: string): Postings[] {
    const wordPostings = toSearchTerms(word)
      .flatMap((term) => [term, ...(synonymsByTerm.get(term) ?? [])])
      .map((term) => termIndex.fetch(term, () => ({ subject: [], detail: [] })));
    postingsByWord.set(word, wordPostings);
    return wordPostings;
  }

  documents.forEach((document, documentIndex) => {
    for (const field of FIELDS) {
      for (const word of document[field].toLowerCase().match(WORD) ?? []) {
        const wordPostings = postingsByWord.get(word) ?? addWord(word);
        for (const postings of wordPostings) postings[field].push(documentIndex);
      }
    }
  });
  return termIndex;
}
