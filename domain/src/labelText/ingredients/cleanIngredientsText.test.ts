import fc from 'fast-check';
import { DEFAULT_FLAGGED_ADDITIVES } from '../../flaggedAdditives';
import { analyzeIngredients } from '../../ingredients';
import { FOOD_WORDS } from '../words/vocabulary';
import { cleanIngredientsText } from './cleanIngredientsText';
import { correctSpelling } from './correctSpelling';

test.each([
  ['a hyphenated word', 'thiamine mononi-\ntrate', 'thiamine mononitrate'],
  ['a hyphenated compound', 'cold-\npressed oil', 'cold-pressed oil'],
  ['letter-spaced print', 's u g a r, Y east', 'sugar, Yeast'],
  ['lost spaces', 'SOYLECITHIN,BLUE1', 'SOY LECITHIN, BLUE 1'],
  ['dropped letters', 'Ribofavin, Wanuts', 'Riboflavin, Walnuts'],
  ['a misread word of a common name', 'modified com starch', 'modified corn starch'],
  ['a comma read as a period', 'sugar. palm oil.', 'sugar, palm oil.'],
  ['a lost comma', 'citric acid\nguar gum', 'citric acid, guar gum'],
  ['an imagined comma', 'salt, Red,\n40', 'salt, Red 40'],
  ['a comma after a modifier', 'salt, Enriched, wheat flour', 'salt, Enriched wheat flour'],
  ['a speck inside a name', 'salt, yeast.\nextract', 'salt, yeast extract'],
  ['a speck before a bracket', 'cheese.\n(milk, salt)', 'cheese (milk, salt)'],
  ['a bracket that opens nothing', 'sea salt.(', 'sea salt.'],
  ['a bracket read as l', 'oil [palm (5%)l, salt', 'oil [palm (5%)], salt'],
  ['a bracket read twice', 'oil [palm]l, salt', 'oil [palm], salt'],
  ['a letter inside an additive code', 'salt, INS 5oo, E47l', 'salt, INS 500, E471'],
  ['a B read as 8', 'salt, vitamin 86', 'salt, vitamin B6'],
  ['the rule of a box', 'salt, ammonium\n[bicarbonate', 'salt, ammonium bicarbonate'],
  ['mixed case', 'GluCOse, COcOA', 'Glucose, COCOA'],
])('%s is repaired', (_, recognized, expected) => {
  expect(cleanIngredientsText(recognized)).toBe(expected);
});

test.each([
  'sodium nitrite, sodium nitrate',
  'vegetable fats (palm, shea, sal)',
  'water, crawfish, salt',
  'four cheese blend, milk chocolate buttons',
  'unbromated flour, blanched almonds',
  'lactic acid starter culture, honey mustard',
  'vitamin B12, vitamin E, colour (160c), E471, hazelnuts (2,5%)',
  'food starch modified, salt',
  'stabilizer (INS415)',
  'farine de blé, sucre, huile de tournesol, sel, levure',
])('the correct text %j is unchanged', (text) => {
  expect(cleanIngredientsText(text)).toBe(text);
});

test('a near miss of a flagged additive is left for the user to confirm', () => {
  expect(cleanIngredientsText('sugar, titanium dioxlde')).toBe('sugar, titanium dioxlde');
});

test('spelling correction never changes a known food word', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FOOD_WORDS)), (words) => {
      const text = words.join(' ');
      expect(correctSpelling(text)).toBe(text);
    }),
  );
});

test('spelling correction never changes the flags of a text', () => {
  const aliases = DEFAULT_FLAGGED_ADDITIVES.flatMap((additive) => additive.aliases);
  const listFlags = (text) =>
    analyzeIngredients(text, DEFAULT_FLAGGED_ADDITIVES).flaggedIngredientIds;
  fc.assert(
    fc.property(
      fc.constantFrom(...aliases),
      fc.nat(20),
      fc.constantFrom('', 'l', 'o'),
      (alias, index, letter) => {
        const text = `sugar, water, ${alias.slice(0, index)}${letter}${alias.slice(index + 1)}, salt`;
        expect(listFlags(correctSpelling(text))).toEqual(listFlags(text));
      },
    ),
  );
});
