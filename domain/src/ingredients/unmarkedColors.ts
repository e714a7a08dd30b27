import { matchCatalogAdditives } from './matchAdditives';
import { createOverlapTest } from './nameIndex';
import { createWordSet, getTokenText, isItemBoundary, type Token } from './tokens';

/** Canadian labels print these colors without the word "color", exactly like the foods. */
const COLORS_NAMED_LIKE_FOODS = createWordSet('amaranth amarante caramel');
const MINOR_INGREDIENT_WORDS = createWordSet('acid acide caramel color');
const FLAVOR_WORDS = createWordSet('artificial natural flavor arôme');
/** The first words of the Canadian names of synthetic colors. */
const DYE_WORDS = createWordSet(
  'allura brilliant erythrosine indigotine sunset tartrazine bleu jaune rouge',
);
const ITEM_SEPARATORS = new Set([',', ...createWordSet('and et')]);

/**
 * Qualifies `amaranth` as a color in `sodium benzoate, amaranth, artificial flavor`. Ingredients
 * are listed by weight, so one that stands alone among additives or before a dye is not the grain.
 */
export function qualifyUnmarkedColors(tokens: Token[]): Token[] {
  if (!tokens.some(({ text }) => COLORS_NAMED_LIKE_FOODS.has(text))) return tokens;
  const overlapsAdditive = createOverlapTest(matchCatalogAdditives(tokens));
  const isAdditive = (index: number): boolean =>
    MINOR_INGREDIENT_WORDS.has(getTokenText(tokens, index)) ||
    overlapsAdditive({ startIndex: index, endIndex: index + 1 });
  const isSeparator = (index: number): boolean => ITEM_SEPARATORS.has(getTokenText(tokens, index));
  const precedesDye = (index: number): boolean =>
    isSeparator(index + 1) &&
    DYE_WORDS.has(getTokenText(tokens, index + 2)) &&
    isAdditive(index + 2);
  const precedesAdditiveOrEnd = (index: number): boolean =>
    isSeparator(index + 1)
      ? isAdditive(index + 2) || FLAVOR_WORDS.has(getTokenText(tokens, index + 2))
      : ['', '.', ')'].includes(getTokenText(tokens, index + 1));
  const isAmongAdditives = (index: number): boolean =>
    isSeparator(index - 1) && isAdditive(index - 2) && precedesAdditiveOrEnd(index);

  return tokens.map((token, index) =>
    COLORS_NAMED_LIKE_FOODS.has(token.text) &&
    (isAmongAdditives(index) || (isItemBoundary(tokens, index - 1) && precedesDye(index)))
      ? { ...token, qualifier: 'color' }
      : token,
  );
}
