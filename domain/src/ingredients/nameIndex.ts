import { createWordSet, getTokenText, type TextRange, type Token, tokenizeLabel } from './tokens';

/** Consecutive tokens without a separator between them; `endIndex` is exclusive. */
export interface Span extends TextRange {
  startIndex: number;
  endIndex: number;
  /** The tokens' texts, joined without spaces: `propyl paraben` equals `propylparaben`. */
  key: string;
}

export interface NameIndex<Value> {
  valuesByKey: Map<string, Value[]>;
  /** The length of the longest key that starts with each two characters. */
  maxLengthByInitials: Map<string, number>;
}

export interface NameMatch<Value> extends Span {
  value: Value;
}

const INITIALS_LENGTH = 2;
const ABBREVIATION = /^([a-z]{1,2}|part)$/;
/** These words name no ingredient alone, so a separator after one is a misprint. */
const INCOMPLETE_NAMES = createWordSet('partially partly titanium');

export function removeParenthetical(name: string): string {
  return name.replace(/ ?\(.*\)/, '');
}

/** Returns the key of the spans that spell `name`, ignoring its part in parentheses. */
export function getNameKey(name: string): string {
  return tokenizeLabel(removeParenthetical(name))
    .map((token) => (token.isSeparator ? '' : token.text))
    .join('');
}

/**
 * True for the separator in `St. John's wort`, `C.I. 16035` and `titanium, dioxide`.
 * `key` is the part of the name before `index`.
 */
function isInnerSeparator(tokens: readonly Token[], index: number, key: string): boolean {
  if (!tokens[index]?.isSeparator) return false;
  if (INCOMPLETE_NAMES.has(key)) return true;
  return (
    getTokenText(tokens, index) === '.' &&
    ABBREVIATION.test(key) &&
    /^([a-z]{3}|\d{5})/.test(getTokenText(tokens, index + 1))
  );
}

/** Lists spans by start, then length. A span grows by another token while `canExtend` its key. */
export function listSpans(tokens: readonly Token[], canExtend: (key: string) => boolean): Span[] {
  const spans: Span[] = [];
  tokens.forEach(({ start }, startIndex) => {
    let key = '';
    let endIndex = startIndex;
    do {
      if (isInnerSeparator(tokens, endIndex, key)) endIndex += 1;
      const token = tokens[endIndex];
      if (!token || token.isSeparator) return;
      const { end, qualifier } = token;
      key += token.text;
      endIndex += 1;
      spans.push({ start, end, startIndex, endIndex, key });
      if (qualifier) spans.push({ start, end, startIndex, endIndex, key: key + qualifier });
    } while (canExtend(key));
  });
  return spans;
}

export function buildNameIndex<Value>(
  entries: readonly (readonly [name: string, value: Value])[],
): NameIndex<Value> {
  const valuesByKey = new Map<string, Value[]>();
  const maxLengthByInitials = new Map<string, number>();
  for (const [name, value] of entries) {
    const key = getNameKey(name);
    const initials = key.slice(0, INITIALS_LENGTH);
    valuesByKey.set(key, [...(valuesByKey.get(key) ?? []), value]);
    maxLengthByInitials.set(initials, Math.max(key.length, maxLengthByInitials.get(initials) ?? 0));
  }
  return { valuesByKey, maxLengthByInitials };
}

/** Finds every span that is exactly a name. A name never matches a part of a word or number. */
export function findAllNames<Value>(
  tokens: readonly Token[],
  { valuesByKey, maxLengthByInitials }: NameIndex<Value>,
): NameMatch<Value>[] {
  const canExtend = (key: string): boolean =>
    key.length < (maxLengthByInitials.get(key.slice(0, INITIALS_LENGTH)) ?? INITIALS_LENGTH);
  return listSpans(tokens, canExtend)
    .filter((span) => valuesByKey.has(span.key))
    .flatMap((span) => valuesByKey.get(span.key)?.map((value) => ({ ...span, value })) ?? []);
}

/** Keeps the leftmost of overlapping `ranges`, and of those the longest. */
export function removeOverlaps<Range extends TextRange>(ranges: readonly Range[]): Range[] {
  let previousEnd = 0;
  return [...ranges]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .filter(({ start, end }) => {
      if (start < previousEnd) return false;
      previousEnd = end;
      return true;
    });
}

/** Returns a test of whether a span shares a token with any of `spans`. */
export function createOverlapTest(
  spans: readonly Pick<Span, 'startIndex' | 'endIndex'>[],
): (span: Pick<Span, 'startIndex' | 'endIndex'>) => boolean {
  const tokenCount = spans.reduce((count, { endIndex }) => Math.max(count, endIndex), 0);
  const isCovered = new Array<boolean>(tokenCount).fill(false);
  for (const { startIndex, endIndex } of spans) isCovered.fill(true, startIndex, endIndex);
  return ({ startIndex, endIndex }) => isCovered.slice(startIndex, endIndex).includes(true);
}
