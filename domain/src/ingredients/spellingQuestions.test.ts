import { analyzeIngredients, applySpellingQuestion, findSpellingQuestions } from '.';
import { DEFAULT_FLAGGED_ADDITIVES } from '../flaggedAdditives';

const findQuestions = (text) => findSpellingQuestions(text, DEFAULT_FLAGGED_ADDITIVES);
const listFlags = (text) =>
  analyzeIngredients(text, DEFAULT_FLAGGED_ADDITIVES).flaggedIngredientIds;

describe.each([
  ['titanlum dioxide', 'e171'],
  ['Red 4O', 'e129'],
  ['Rcd 40', 'e129'],
  ['Yel1ow 5', 'e102'],
  ['Yellow S', 'e102'],
  ['E17l', 'e171'],
  ['azodicarbonmide', 'e927a'],
  ['partially hyorogenated', 'partially-hydrogenated-oils'],
])('the near miss %j', (printedText, additiveId) => {
  const text = `Sugar, ${printedText}, salt`;

  test('is a question and not a flag', () => {
    expect(findQuestions(text)).toMatchObject([{ printedText, additiveId }]);
    expect(listFlags(text)).toEqual([]);
  });

  test('is flagged after a yes', () => {
    expect(listFlags(applySpellingQuestion(text, findQuestions(text)[0]))).toEqual([additiveId]);
  });
});

test.each([
  'titanium dioxide',
  'titanium dioxide, titanlum dioxide',
  'no titanlum dioxide',
  'blanched flour',
  'unbleached all-purpose flour',
  'calcium ascorbate, calcium iodide',
  'palm olein',
  'sel, aromates',
  'ascorbic acid added as a dough conditioner',
  'Yellow 7',
  'E927b',
])('%j raises no question', (text) => {
  expect(findQuestions(text)).toEqual([]);
});

test('a yes to an outdated question leaves the text as it is', () => {
  const [question] = findQuestions('Sugar, Red 4O');
  expect(applySpellingQuestion('Cane sugar, Red 4O', question)).toBe('Cane sugar, Red 4O');
});
