import { getTokenText, isItemBoundary, skipTokens, type Token } from './scanTokens';
import { createWordSet } from './words';

/** The last word of each functional class that labels print, such as `acidity regulator`. */
export const FUNCTION_WORDS = createWordSet(`
  acid acidifier acidulant additive agent antioxidant color conditioner dye emulsifier enhancer gas
  gum humectant improver inhibitor leavening matter opacifier oxidant preservative propellant
  regulator sequestrant stabilizer substance sweetener thickener whitener
  acidifiant antioxydant conservateur édulcorant émulsifiant épaississant gélifiant stabilisant
`);
const TRAILING_QUALIFIERS = new Set([...FUNCTION_WORDS, 'bleached', 'bromated']);
const QUALIFIER_PREFIXES = new Set([
  '(',
  ...createWordSet('added used for as a an natural artificial food dough'),
]);

/** Finds the qualifier in `amaranth (color)`, `turmeric added for color` and `flour, bleached`. */
function findTrailingQualifier(tokens: readonly Token[], index: number): string | null {
  const precedesBleached =
    getTokenText(tokens, index + 1) === ',' && getTokenText(tokens, index + 2) === 'bleached';
  if (precedesBleached && isItemBoundary(tokens, index + 3)) return 'bleached';
  const qualifierIndex = skipTokens(tokens, index + 1, QUALIFIER_PREFIXES);
  const text = getTokenText(tokens, qualifierIndex);
  return qualifierIndex > index + 1 && TRAILING_QUALIFIERS.has(text) ? text : null;
}

/**
 * Sets `qualifier` on the last token of each ingredient whose function the label states.
 * A heading covers everything in its brackets, but after a colon only up to the next separator.
 */
export function addQualifiers(tokens: readonly Token[]): Token[] {
  const bracketHeadings: (string | null)[] = [];
  let colonHeading: string | null = null;
  return tokens.map((token, index) => {
    if (token.isSeparator) {
      const previousText = getTokenText(tokens, index - 1);
      const heading = FUNCTION_WORDS.has(previousText) ? previousText : null;
      if (token.text === '(') bracketHeadings.push(previousText === ':' ? colonHeading : heading);
      if (token.text === ')') bracketHeadings.pop();
      colonHeading = token.text === ':' ? heading : null;
      return token;
    }
    const heading = isItemBoundary(tokens, index + 1) && (colonHeading ?? bracketHeadings.at(-1));
    const qualifier = findTrailingQualifier(tokens, index) ?? heading;
    return qualifier ? { ...token, qualifier } : token;
  });
}
