import { CONJUNCTIONS, normalizeWord } from './words';

/** Offsets into the original text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** A normalized word or number, or one of the separators `,` `.` `:` `(` `)`. */
  text: string;
  isSeparator: boolean;
  /** Describes the ingredient that this token ends: `color` in `color: amaranth`. */
  qualifier: string | null;
}

const UNIT = String.raw`(?:[mµμuk]g|mcg|ml|iu|ppm|oz|k?cal|calories|kj|percent)(?!\p{L})`;
/** `2g` is not an amount here, because it is also part of the name Red 2G. */
const AMOUNT = String.raw`\d+(?:[.,]\d+)?(?:\s?(?:%|${UNIT})|\sg(?!\p{L}))|\d+[.,]\d+g(?!\p{L})`;
/** `No.` before a number is not a negation. */
const NUMBER_SIGN = String.raw`(?:nos?|nr|n[°º.]|number) ?[.,:]{0,2}(?=[\s#]{0,3}\d(?!,\d-|-\p{L}))`;
const LOCANTS = String.raw`\d(?:,\d){1,3}(?=-|\s?di|\s?tri)`;
const NUMBER = String.raw`[\p{Nd}₀-₉]+(?:\.\d(?!\d\d)\d?|[a-z]?[iv]{0,3}(?!\p{L}))?`;
const FDC = String.raw`f\.? ?d\.? ?[&,] ?c`;
const INITIALISM = String.raw`\p{L}(?:\.\p{L}(?!\p{L}))+`;
const WORD = String.raw`[\p{L}\p{M}]+(?:['’]s(?!\p{L}))?`;
const SYMBOL = String.raw`[,;•·●|.!:()[\]{}&+/]`;
const TOKEN = new RegExp(
  `(${AMOUNT}|${NUMBER_SIGN})|(${SYMBOL})|${[LOCANTS, NUMBER, FDC, INITIALISM, WORD].join('|')}`,
  'giu',
);

const SYMBOL_TEXTS: Record<string, string> = {
  '(': '(',
  '[': '(',
  '{': '(',
  ')': ')',
  ']': ')',
  '}': ')',
  '.': '.',
  '!': '.',
  ':': ':',
  '&': 'and',
  '+': 'and',
  '/': 'or',
};

/** Splits `labelText` into words, numbers and separators. Amounts and other symbols are dropped. */
export function scanTokens(labelText: string): Token[] {
  const tokens: Token[] = [];
  for (const match of labelText.matchAll(TOKEN)) {
    const [printedText, droppedText, symbol] = match;
    if (droppedText) continue;
    const text = symbol ? (SYMBOL_TEXTS[symbol] ?? ',') : normalizeWord(printedText);
    if (text === '') continue;
    tokens.push({
      text,
      start: match.index,
      end: match.index + printedText.length,
      isSeparator: Boolean(symbol) && !CONJUNCTIONS.has(text),
      qualifier: null,
    });
  }
  return tokens;
}

/** Returns an empty string for an `index` out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Tells whether `index` is out of range, a separator or a conjunction. */
export function isItemBoundary(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return !token || token.isSeparator || CONJUNCTIONS.has(token.text);
}

/** Bounds each look-ahead, which keeps tokenizing linear. */
const MAX_SKIPPED_TOKEN_COUNT = 6;

/** Returns the first index from `startIndex` whose token is not in `skippedTexts`. */
export function skipTokens(
  tokens: readonly Token[],
  startIndex: number,
  skippedTexts: ReadonlySet<string>,
): number {
  const maxIndex = startIndex + MAX_SKIPPED_TOKEN_COUNT;
  let index = startIndex;
  while (index < maxIndex && skippedTexts.has(getTokenText(tokens, index))) index += 1;
  return index;
}
