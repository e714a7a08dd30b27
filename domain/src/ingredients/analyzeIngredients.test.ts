import fc from 'fast-check';
import { analyzeIngredients, listChangedMatchKeys } from '.';
import { DEFAULT_FLAGGED_ADDITIVES } from '../flaggedAdditives';

const analyzeText = (text) => analyzeIngredients(text, DEFAULT_FLAGGED_ADDITIVES);
const listFlags = (text) => analyzeText(text).flaggedIngredientIds;

function buildEntry(fields) {
  return { id: 'entry', name: 'Entry', codes: [], aliases: [], exclusions: [], ...fields };
}

describe('flags', () => {
  test.each([
    'Red 40.',
    'RED40',
    'FD&C Red #40',
    'FD&CRED NO, 40',
    'FD&C #40',
    'Red No. 40 Aluminum Lake',
    'Red Lake #40',
    'color [Red 40]',
    'colour: E 129',
    'colour (129)',
    'E-129',
    'INS 129',
    'INS No 129',
    'F.D. & C. No. 40',
    'rouge allura',
    'sugar red 40 salt',
    'contains 2% or less of red 40 (0.1%)',
    'Ｒｅｄ ４０',
    'Red 40, 3 cheese blend',
    'Red No . 40',
    'Red Nr. 40',
    'Red (No. 40)',
    'Red Al Lk #40',
    'Red Allura',
    'C.I. 16035',
    'INS No.: 129',
    'colourant 129',
    'colouring matter (129)',
    'dyes: 129',
    'colour(s) (129)',
    'colours (natural 160b, artificial 129)',
    '\u0415129',
  ])('%j flags Red 40', (text) => {
    expect(listFlags(text)).toEqual(['e129']);
  });

  test.each([
    ['Red 40 and Yellow 5', ['e129', 'e102']],
    ['Yellow No 5 and No 6', ['e102', 'e110']],
    ['Yellows 5 & 6', ['e102', 'e110']],
    ['yellow nos. 6, and #5 lakes', ['e110', 'e102']],
    ['Yellow (#5 & #6)', ['e102', 'e110']],
    ['YEL. 5 & 6', ['e102', 'e110']],
    ['colours (102, 110)', ['e102', 'e110']],
    ['colours (150d,102,110)', ['e102', 'e110']],
    ['sprinkles (sugar, 102, 110)', ['e102', 'e110']],
    ['colours (tartrazine, 110)', ['e102', 'e110']],
    ['synthetic food colours-102 and 110', ['e102', 'e110']],
  ])('%j has two flags', (text, expected) => {
    expect(listFlags(text)).toEqual(expected);
  });

  test.each([
    'titanium dioxide (E171)',
    'titanium\ndioxide',
    'tita-\nnium dioxide',
    'titanium dioxide added for color',
    'titanium, dioxide',
    'TiO₂',
  ])('%j is one flag and one additive', (text) => {
    expect(analyzeText(text)).toMatchObject({ flaggedIngredientIds: ['e171'], additiveCount: 1 });
  });

  test.each([
    ['partially hydrogenated soybean and cottonseed oils', 'partially-hydrogenated-oils'],
    ['shea oil (partially hydrogenated)', 'partially-hydrogenated-oils'],
    ['1,3-dimethylamylamine', 'dmaa'],
    ['β-methylphenethylamine', 'bmpea'],
    ['wheat flour (bleached)', 'bleached-flour'],
    ['potasium bromate', 'e924a'],
    ['potassium bromated', 'e924a'],
    ['colour: amaranth', 'e123'],
    ['colours (annatto, amaranth)', 'e123'],
    ['amaranth (for colour)', 'e123'],
    ['citric acid, amaranth, brilliant blue FCF', 'e123'],
    ['water, sodium benzoate, amaranth.', 'e123'],
    ['natural flavour, amaranth and brilliant blue FCF', 'e123'],
    ['E924 b', 'e924b'],
    ['calcium bromate', 'e924b'],
    ['bromated high gluten flour', 'e924a'],
    ['flour (unbleached, bromated)', 'e924a'],
    ['bromated vegetable oil', 'e443'],
    ['brominated veg. oil', 'e443'],
    ['wheat flour, bleached, niacin', 'bleached-flour'],
    ['bleached soft wheat flour', 'bleached-flour'],
    ['dough conditioners (DATEM, ADA)', 'e927a'],
    ['ADA (dough conditioner)', 'e927a'],
    ['part. hydrog. palm oil', 'partially-hydrogenated-oils'],
    ['partially and/or fully hydrogenated oils', 'partially-hydrogenated-oils'],
    ['propyl and methyl parabens', 'e216'],
    ['Brown H.T.', 'e155'],
    ['anti-oxidant (311)', 'e311'],
    ['ß-methylphenethylamine', 'bmpea'],
    ['β-phenyl-γ-aminobutyric acid', 'phenibut'],
  ])('%j flags %s', (text, expectedId) => {
    expect(listFlags(text)).toEqual([expectedId]);
  });

  test.each([
    'vitamin C (171 mg)',
    'folic acid (171 mcg)',
    'vitamin E 110',
    'Oats. Call 1.800.123.4567',
    'amaranth flour',
    'quinoa, amaranth, millet',
    'xanthan gum, amaranth, quinoa',
    'quinoa, amaranth, annatto',
    'colour: caramel, amaranth, millet',
    'unbleached, unbromated flour',
    'citrus red no. 2',
    'D&C Red No. 33',
    'peppers (red 3%, yellow 5%)',
    'pepper red 2 g',
    'mixed greens',
    'calcium ascorbate',
    'fully hydrogenated vegetable oil',
    'E1518',
    'peppers, red (2)',
    'colour (160a), 110 calories',
    "amarante, jaune d'œuf",
    'flour, bleached lecithin',
    'bleached wheat starch',
    'leeks (white part, hydrogenated oil)',
    'rice ada, milk',
  ])('%j only resembles a flagged name', (text) => {
    expect(listFlags(text)).toEqual([]);
  });

  test.each([
    'free from Red 40',
    'oats, no Red 40 or Yellow 5',
    'Oats. Contains no Red No. 40, Yellow 5 or titanium dioxide.',
    'Oats. Free from: gluten, Red 40',
    'Oats. No gluten, Red 40 or Yellow 5.',
    'no 1,3-dimethylamylamine',
    'ephedra-free',
    'non-bromated flour',
    'flour, never bleached or bromated',
    'sans dioxyde de titane',
  ])('%j says that the additive is absent', (text) => {
    expect(analyzeText(text).additiveIds).toEqual([]);
  });

  test.each([
    'No salt added tomatoes, Red 40',
    'Water. No salt added tomatoes, Red 40',
    'oats (free from gluten), Red 40',
    'Free from gluten. Sugar, Red 40',
    'Crust: oats. No sugar added filling: cherries, Red 40',
    'non-GMO corn Red 40 free range eggs',
  ])('the negation in %j does not cover Red 40', (text) => {
    expect(listFlags(text)).toEqual(['e129']);
  });

  test('an entry matches by its name without the part in parentheses', () => {
    const additives = [buildEntry({ name: 'Blue lotus (flower)' })];
    expect(analyzeIngredients('tea, blue lotus', additives).flaggedIngredientIds).toEqual([
      'entry',
    ]);
  });

  test('an alias can contain an abbreviation', () => {
    const additives = [buildEntry({ aliases: ["St. John's wort"] })];
    expect(analyzeIngredients('Tea, ST. JOHN’S WORT', additives).flaggedIngredientIds).toEqual([
      'entry',
    ]);
  });

  test('an additive removed from the flagged list is still counted', () => {
    expect(analyzeIngredients('sugar, Red 40', [])).toMatchObject({
      flaggedIngredientIds: [],
      additiveIds: ['e129'],
    });
  });
});

describe('additives', () => {
  test.each([
    ['soy lecithin (E322), sunflower lecithin', ['e322']],
    ['cellulose gum', ['e466']],
    ['mono & diglycerides', ['e471']],
    ['raising agents (500(ii), 450i)', ['e500', 'e450']],
    ['colour (160(b))', ['e160b']],
    ['sodium metabisulphite', ['e223']],
    ['flour, niacin, riboflavin, ascorbic acid (vitamin C)', []],
    ['colour: riboflavin, antioxidant (ascorbic acid)', ['e101', 'e300']],
    ['milk, lactic acid bacteria', []],
  ])('%j has the additives %j', (text, expected) => {
    expect(analyzeText(text).additiveIds).toEqual(expected);
  });

  test('highlights cover the printed names', () => {
    const text = 'Purée, FD&C Red No. 40, soy lecithin, salt.';
    const highlights = analyzeText(text).highlights;
    expect(
      highlights.map(({ start, end, isFlagged }) => [text.slice(start, end), isFlagged]),
    ).toEqual([
      ['Red No. 40', true],
      ['soy lecithin', false],
    ]);
  });
});

describe('processing level', () => {
  test.each([
    ['Ingredients: 100% rolled oats*. *Organic', 1],
    ['Almonds. Contains: tree nuts. May contain peanuts, soy.', 1],
    ['Salmon (fish)', 1],
    ['peanuts and salt', 2],
    ['oats\nraisins', 2],
    ['chocolate (cocoa, sugar)', 2],
    ['oats, dates, almonds, honey, cinnamon, salt', 2],
    ['tomatoes, citric acid', 3],
    ['cream, guar gum, carrageenan', 3],
    ['cream, guar gum, carrageenan, Red 40', 4],
  ])('%j is level %d', (text, expected) => {
    expect(analyzeText(text).processingLevel).toBe(expected);
  });

  test('ingredients omit headings, amounts and statements', () => {
    const text = 'INGREDIENTS: Oats 60%, jam (plums, sugar), less than 2% of salt. Contains: oats.';
    expect(analyzeText(text).ingredients).toEqual(['oats', 'jam', 'plums', 'sugar', 'salt']);
  });
});

describe('properties', () => {
  const words = fc.constantFrom(
    ...'red yellow 40 5 6 no free color e 171 amaranth titanium dioxide soy lecithin and'.split(
      ' ',
    ),
  );
  const separators = fc.constantFrom(' ', ' ', ' ', '', ', ', ' (', ') ', ': ', '. ', '\n');
  const labels = fc
    .array(fc.tuple(words, separators), { size: 'medium' })
    .map((pairs) => pairs.flat().join(''));
  const phrases = fc.array(words, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(' '));
  const entries = fc
    .record({ aliases: fc.array(phrases), exclusions: fc.array(phrases) })
    .map(buildEntry);

  test('highlights are sorted, disjoint and inside any text', () => {
    fc.assert(
      fc.property(fc.oneof(labels, fc.string({ unit: 'binary' })), (text) => {
        const ranges = analyzeText(text).highlights.flatMap(({ start, end }) => [start, end]);
        const offsets = [0, ...ranges, text.length];
        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }),
    );
  });

  test('letter case does not change the result', () => {
    fc.assert(
      fc.property(labels, (text) => {
        expect(analyzeText(text.toUpperCase())).toEqual(analyzeText(text));
      }),
    );
  });

  test('a label whose flags differ under two lists has one of their changed match keys', () => {
    fc.assert(
      fc.property(labels, entries, entries, (text, previousEntry, nextEntry) => {
        const previous = analyzeIngredients(text, [previousEntry]);
        const next = analyzeIngredients(text, [nextEntry]);
        fc.pre(previous.flaggedIngredientIds.length !== next.flaggedIngredientIds.length);
        const changedKeys = listChangedMatchKeys([previousEntry], [nextEntry]);
        expect(previous.matchKeys.some((key) => changedKeys.includes(key))).toBe(true);
      }),
    );
  });
});
