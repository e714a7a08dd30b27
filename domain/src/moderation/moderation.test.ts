import {
  additiveFormSchema,
  comparePhrases,
  findDuplicateAdditive,
  getAdditiveFormValues,
  getNewAdditiveId,
  matchesAdditiveSearch,
} from '.';
import { DEFAULT_FLAGGED_ADDITIVES } from '../flaggedAdditives';

const TITANIUM_DIOXIDE = DEFAULT_FLAGGED_ADDITIVES.find(({ id }) => id === 'e171');

const parseForm = (values) =>
  additiveFormSchema.safeParse({ ...getAdditiveFormValues(TITANIUM_DIOXIDE), ...values });

describe('the additive form', () => {
  test('saving any default entry without an edit changes nothing', () => {
    for (const additive of DEFAULT_FLAGGED_ADDITIVES) {
      const content = additiveFormSchema.parse(getAdditiveFormValues(additive));
      expect({ ...content, id: additive.id }).toEqual(additive);
    }
  });

  test('no default entry counts as a duplicate of another', () => {
    for (const additive of DEFAULT_FLAGGED_ADDITIVES) {
      const others = DEFAULT_FLAGGED_ADDITIVES.filter((other) => other !== additive);
      expect(findDuplicateAdditive(additive, others)).toBeNull();
    }
  });

  test('E numbers are accepted in their usual spellings', () => {
    expect(parseForm({ codes: 'E171, e 924A INS 129; E-102 171' }).data.codes).toEqual([
      '171',
      '924a',
      '129',
      '102',
    ]);
  });

  test('blank and repeated alias lines are dropped', () => {
    expect(parseForm({ aliases: ' TiO2 \r\n\ntio2\n1,3-dmaa' }).data.aliases).toEqual([
      'tio2',
      '1,3-dmaa',
    ]);
  });

  test.each([
    ['aliases', 'aliasInvalid', 'red 40, allura red'],
    ['aliases', 'listItemTooLong', 'a'.repeat(81)],
    ['exclusions', 'listItemTooLong', 'a'.repeat(10_000_000)],
    ['codes', 'additiveCodeInvalid', 'red'],
    ['codes', 'listHasTooManyItems', '100 101 102 103 104 105 106 107 108 109 110'],
  ])('the %s field reports %s', (field, message, text) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test.each([
    ['E955', 'e955'],
    ['', 'generated'],
  ])('a new entry with codes "%s" gets the id %s', (codes, expectedId) => {
    expect(getNewAdditiveId(parseForm({ codes }).data, 'generated')).toBe(expectedId);
  });

  test.each([{ name: 'titanium DIOXIDE' }, { codes: ['171'] }])(
    'a new entry with %j is a duplicate',
    (fields) => {
      const additive = { ...TITANIUM_DIOXIDE, id: 'new', name: 'White', codes: [], ...fields };
      expect(findDuplicateAdditive(additive, DEFAULT_FLAGGED_ADDITIVES)).toBe(TITANIUM_DIOXIDE);
    },
  );
});

test.each(['dioxide', 'E171', 'TiO2'])(
  'searching the list for %s finds titanium dioxide',
  (searchText) => {
    expect(matchesAdditiveSearch(TITANIUM_DIOXIDE, searchText)).toBe(true);
  },
);

describe('comparing two ingredient lists', () => {
  const text = 'OATS, berries (sugar, Red 40), salt.';
  const segments = comparePhrases(text, 'Oats, berries (sugar), salt');

  test('marks only the phrase that the other list lacks', () => {
    expect(segments.filter(({ isDifferent }) => isDifferent)).toMatchObject([{ text: 'Red 40' }]);
  });

  test('keeps every character', () => {
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});
