import { parseServing } from './serving';

test.each([
  ['the next block', 'serving size\tcholesterol 0mg\n1/4 cup (29g)\tsodium 190mg', '1/4 cup (29g)'],
  ['a translated name', 'serving size/ portion: 1 tbsp (15 ml)', '1 tbsp (15 ml)'],
  ['the number of servings', 'serving size: 20 g; no. of servings: 6', '20 g'],
])('the description of a serving leaves out %s', (_, panelText, expected) => {
  expect(parseServing(panelText).servingSize).toBe(expected);
});
