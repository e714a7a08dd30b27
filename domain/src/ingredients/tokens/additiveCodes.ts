import { FUNCTION_WORDS } from './qualifiers';
import { getTokenText, isItemBoundary, skipTokens, type Token } from './scanTokens';
import { createWordSet } from './words';

/** Captures the code without a subtype in Roman numerals: `160a` of `160aii`. */
const CODE = /^((?:[1-9]\d\d|1[1-5]\d\d)[a-h]?)[iv]*$/;
const CODE_LETTER = /^[a-f]$/;
const CYRILLIC_E = '\u0435';
const CODE_PREFIXES = createWordSet(`e ${CYRILLIC_E} ins sin`);
const VITAMIN_WORDS = createWordSet('vitamin vitamine vit');
const PREFIX_CONNECTORS = new Set(['.', ':', '(']);
const LIST_CONNECTORS = new Set([
  ...[',', ':', '(', ')'],
  ...createWordSet('and or et natural artificial synthetic s a b c d i ii iii iv v vi'),
]);

/** Reads the letter of `150 d` and `160(b)`. */
function findDetachedLetter(tokens: readonly Token[], numberIndex: number): string {
  const letterIndex = numberIndex + (getTokenText(tokens, numberIndex + 1) === '(' ? 2 : 1);
  const text = getTokenText(tokens, letterIndex);
  return CODE_LETTER.test(text) && isItemBoundary(tokens, letterIndex + 1) ? text : '';
}

function isLoneCode(tokens: readonly Token[], index: number): boolean {
  const isWholeItem = isItemBoundary(tokens, index - 1) && isItemBoundary(tokens, index + 1);
  return isWholeItem && CODE.test(getTokenText(tokens, index));
}

/** True for `110` in `colors (tartrazine, 110)` and in `sprinkles (110, 133)`. */
function isListedCode(tokens: readonly Token[], index: number): boolean {
  const precedesCode = getTokenText(tokens, index + 1) === ',' && isLoneCode(tokens, index + 2);
  return isLoneCode(tokens, index) && (precedesCode || Boolean(tokens[index]?.qualifier));
}

function startsCodeList(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  const isSaltClass =
    text === 'salt' && ['mineral', 'emulsifying'].includes(getTokenText(tokens, index - 1));
  return isSaltClass || FUNCTION_WORDS.has(text);
}

/**
 * Rewrites `E 129`, `INS No. 129` and the bare numbers of `colors (102, 110)` as tokens like
 * `e129`. A bare number is a code only after a functional class or beside another code.
 */
export function normalizeAdditiveCodes(tokens: readonly Token[]): Token[] {
  const rewritten: (Token | null)[] = [...tokens];
  let expectedIndex = -1;
  let prefix: Token | null = null;
  tokens.forEach((token, index) => {
    const code = CODE.exec(token.text)?.[1];
    if (code && (index === expectedIndex || isListedCode(tokens, index))) {
      const isPrefixed = prefix === tokens[index - 1];
      const start = prefix && isPrefixed ? prefix.start : token.start;
      if (isPrefixed) rewritten[index - 1] = null;
      rewritten[index] = { ...token, start, text: `e${code}${findDetachedLetter(tokens, index)}` };
      expectedIndex = skipTokens(tokens, index + 1, LIST_CONNECTORS);
    } else if (token.text === 'e' && VITAMIN_WORDS.has(getTokenText(tokens, index - 1))) {
      // Names match across spaces, so `vitamin E 110` would otherwise contain `e110`.
      if (CODE.test(getTokenText(tokens, index + 1))) rewritten[index + 1] = null;
    } else if (CODE_PREFIXES.has(token.text)) {
      prefix = token;
      expectedIndex = skipTokens(tokens, index + 1, PREFIX_CONNECTORS);
    } else if (startsCodeList(tokens, index)) {
      expectedIndex = skipTokens(tokens, index + 1, LIST_CONNECTORS);
    }
  });
  return rewritten.filter((token) => token !== null);
}
