import { findDislikedRecipes } from './dislikes';

function listDislikedNames(dislikes: string): string[] {
  return [...findDislikedRecipes(dislikes)].map(({ name }) => name);
}

describe('findDislikedRecipes', () => {
  test.each([
    ['mushrooms', "Lentil shepherd's pie"],
    ['I really hate MUSHROOMS!', "Lentil shepherd's pie"],
    ['brocoli', 'Ginger tofu with brown rice'],
    ['aubergine', 'Ratatouille with polenta'],
    ['seafood', 'Shrimp pad Thai'],
    ['nuts', 'Apple with peanut butter'],
    ['no spicy food', 'Chana masala'],
    ['cheese', 'Spinach and feta omelet'],
    ['red meat', 'Lamb kofta with bulgur'],
    ['soup', 'Chicken and rice soup'],
    ['lactose', 'Berry protein smoothie'],
    ['soya', 'Salted edamame'],
    ['nightshades', 'Shakshuka with pita'],
    ['raw fish', 'Smoked salmon bagel'],
    ['kale tuna', 'Nicoise salad'],
    ['beef broccoli', 'Beef tacos'],
  ])('reads %j as excluding %s', (dislikes, recipeName) => {
    expect(listDislikedNames(dislikes)).toContain(recipeName);
  });

  test.each([
    ['eggs', 'Pasta with eggplant and tomato'],
    ['olives', 'Vegetable paella'],
    ['peas', 'Apple with peanut butter'],
    ['raw fish', 'Chickpea tabbouleh'],
    ['black pepper', 'Black bean quesadilla'],
    ['sweet potatoes', 'Corn and potato chowder'],
  ])('reads %j as keeping %s', (dislikes, recipeName) => {
    expect(listDislikedNames(dislikes)).not.toContain(recipeName);
  });

  test.each(['', ' , ', 'none', 'liver'])('excludes nothing for %j', (dislikes) => {
    expect(listDislikedNames(dislikes)).toEqual([]);
  });
});
