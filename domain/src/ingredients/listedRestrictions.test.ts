import { findListedRestrictions } from '.';

test.each([
  ['Roasted PEANUTS, salt', 'peanut', 'peanuts'],
  ['peanut butter', 'peanut', 'peanut butter'],
  ['sugar, _whey_ powder', 'dairy', 'whey'],
  ['almondmilk', 'treeNut', 'almondmilk'],
  ['Flavoring. Contains: soy.', 'soy', 'soy'],
  ['free range eggs', 'vegan', 'eggs'],
  ['sugar, gelatin', 'vegetarian', 'gelatin'],
  ['farine de blé', 'gluten', 'blé'],
  ['May contain milk. Filling: cream', 'dairy', 'cream'],
  ['oil (may contain soy), milk', 'dairy', 'milk'],
  ['corn with a trace of lime, cheese', 'dairy', 'cheese'],
])('%j lists a food restricted by %s', (text, restriction, ingredient) => {
  expect(findListedRestrictions(text, [restriction])).toEqual([
    { restriction, presence: 'listed', ingredient },
  ]);
});

test.each([
  'Oats. May contain soy, peanuts and milk.',
  'Oats. Made in a facility that also processes peanuts.',
])('%j only warns of peanuts', (text) => {
  expect(findListedRestrictions(text, ['peanut'])).toMatchObject([{ presence: 'mayContain' }]);
});

test.each([
  ['coconut milk, cocoa butter, peanut butter, cream of tartar', 'dairy'],
  ['non-dairy creamer', 'dairy'],
  ['gluten-free oats, buckwheat', 'gluten'],
  ['eggplant', 'egg'],
  ['ground nutmeg, water chestnuts', 'treeNut'],
  ['Oats. Made in a peanut free facility.', 'peanut'],
  ['salmon', 'pescatarian'],
  ['turkey bacon', 'pork'],
])('%j names nothing restricted by %s', (text, restriction) => {
  expect(findListedRestrictions(text, [restriction])).toEqual([]);
});
