import type { Restriction } from '../accounts';
import type { DietaryTag } from './ingredients/ingredient';
import type { Recipe } from './recipeCatalog';

const FORBIDDEN_TAGS: Record<Restriction, readonly DietaryTag[]> = {
  pescatarian: ['meat', 'rennet'],
  vegetarian: ['meat', 'rennet', 'fish', 'shellfish'],
  vegan: ['meat', 'rennet', 'fish', 'shellfish', 'dairy', 'egg', 'honey'],
  gluten: ['gluten'],
  dairy: ['dairy'],
  egg: ['egg'],
  peanut: ['peanut'],
  treeNut: ['treeNut'],
  soy: ['soy'],
  fish: ['fish'],
  shellfish: ['shellfish'],
  sesame: ['sesame'],
  pork: ['pork'],
};

export function meetsRestrictions(recipe: Recipe, restrictions: readonly Restriction[]): boolean {
  return restrictions.every((restriction) =>
    FORBIDDEN_TAGS[restriction].every((tag) => !recipe.tags.has(tag)),
  );
}
