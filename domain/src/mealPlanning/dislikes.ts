import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../memoization';
import { INGREDIENTS, listRecipes, type Recipe } from '../recipes';
import { toSearchTerms } from '../search';

const DISLIKE_SEPARATOR = /[,;./&+\n]|\b(?:and|or|nor|with)\b/i;
/** Read as one word: someone who dislikes olives still cooks with olive oil. */
const INDIVISIBLE_NAMES = /black pepper|olive oil|rice milk|soy milk/gi;
/** In a phrase that names no ingredient, such as `raw fish`, these are not foods of their own. */
const ADJECTIVES = new Set('black canned cooked dark green raw red smoked sweet white'.split(' '));
const MIN_TERM_LENGTH = 3;
const MIN_LENGTH_FOR_TYPO = 6;
const TAG_WORDS: Readonly<Record<string, string>> = {
  treeNut: 'tree nut',
  peanut: 'peanut nut',
  gluten: 'gluten wheat',
  dairy: 'dairy lactose',
  soy: 'soy soya',
};

/** The terms of an ingredient or of a recipe's name, and the recipes that disliking it excludes. */
interface DislikeTarget {
  terms: ReadonlySet<string>;
  isIngredient: boolean;
  recipes: readonly Recipe[];
}

function toFoodTerms(text: string): string[] {
  return toSearchTerms(text.replace(INDIVISIBLE_NAMES, (name) => name.replace(' ', '')));
}

const listDislikeTargets = createLazyGetter((): readonly DislikeTarget[] =>
  [
    ...listRecipes().map((recipe) => ({
      text: recipe.name,
      isIngredient: false,
      recipes: [recipe],
    })),
    ...Object.entries(INGREDIENTS).map(([ingredientId, { name, keywords, tags }]) => ({
      // The part of a name after its comma, such as `sliced`, is not a food.
      text: [name.split(',', 1), keywords, ...tags.map((tag) => TAG_WORDS[tag] ?? tag)].join(' '),
      isIngredient: true,
      recipes: listRecipes().filter(({ ingredients }) =>
        ingredients.some(({ id }) => id === ingredientId),
      ),
    })),
  ].map(({ text, ...target }) => ({ ...target, terms: new Set(toFoodTerms(text)) })),
);

function findTargets(terms: readonly string[]): DislikeTarget[] {
  return listDislikeTargets().filter((target) => terms.every((term) => target.terms.has(term)));
}

/** Returns the catalog's spelling of `term`, or null for a word that names no food. */
function findKnownTerm(term: string): string | null {
  if (term.length < MIN_TERM_LENGTH) return null;
  if (findTargets([term]).length > 0) return term;
  if (term.length < MIN_LENGTH_FOR_TYPO) return null;
  const knownTerms = listDislikeTargets().flatMap(({ terms }) => [...terms]);
  return knownTerms.find((knownTerm) => distance(knownTerm, term) === 1) ?? null;
}

/** Reads `phrase` as one food, such as `sweet potato`, or else as a list without commas. */
function findDislikedTargets(phrase: string): DislikeTarget[] {
  const terms = toFoodTerms(phrase).flatMap((term) => findKnownTerm(term) ?? []);
  if (terms.length === 0) return [];
  const targets = findTargets(terms);
  const isOneIngredient = targets.some(({ isIngredient }) => isIngredient);
  if (isOneIngredient) return targets;
  return terms.filter((term) => !ADJECTIVES.has(term)).flatMap((term) => findTargets([term]));
}

/** Finds the recipes whose name or ingredients the free text `dislikes` mentions. */
export function findDislikedRecipes(dislikes: string): ReadonlySet<Recipe> {
  const targets = dislikes.split(DISLIKE_SEPARATOR).flatMap(findDislikedTargets);
  return new Set(targets.flatMap(({ recipes }) => recipes));
}
