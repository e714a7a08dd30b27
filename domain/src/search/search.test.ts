import { createSearchIndex, toSearchTerms } from '.';

function toItems(names: string[]) {
  return names.map((name) => ({ name }));
}

function searchNames(names: string[], query: string): string[] {
  return createSearchIndex(toItems(names))
    .search(query, 10)
    .map(({ name }) => name);
}

describe('toSearchTerms', () => {
  test.each([
    ['eggs', 'egg'],
    ['berries', 'berry'],
    ['cookies', 'cookie'],
    ['tomatoes', 'tomato'],
    ['peaches', 'peach'],
    ['Jalapeños', 'jalapeno'],
  ])('gives %s the term of %s', (variant, word) => {
    expect(toSearchTerms(variant)).toEqual(toSearchTerms(word));
  });
});

describe('createSearchIndex', () => {
  test('finds a name after every keystroke', () => {
    const name = 'Strawberries and cream';
    for (let length = 1; length <= name.length; length += 1) {
      expect(searchNames([name], name.slice(0, length))).toEqual([name]);
    }
  });

  test('requires every word, in any order', () => {
    expect(searchNames(['Bench press', 'Leg press'], 'press bench')).toEqual(['Bench press']);
  });

  test('ranks a whole subject, then a whole word, then a prefix', () => {
    expect(searchNames(['Eggnog', 'Egg noodles', 'Egg, boiled'], 'egg')).toEqual([
      'Egg, boiled',
      'Egg noodles',
      'Eggnog',
    ]);
  });

  test('ranks a match before the first comma above a match after it', () => {
    expect(searchNames(['Pie, apple', 'Green apple'], 'apple')[0]).toBe('Green apple');
  });

  test('keeps the order of equally good matches', () => {
    const names = ['White rice, cooked', 'Wild rice'];
    expect(searchNames(names, 'rice')).toEqual(names);
  });

  test.each(['chiken', 'chikcen', 'chickenn'])('tolerates the typo %s', (query) => {
    expect(searchNames(['Chicken', 'Chickpeas'], query)).toEqual(['Chicken']);
  });

  test('offers no similar spellings when the query matches as typed', () => {
    expect(searchNames(['Beef', 'Beer', 'Beet'], 'beer')).toEqual(['Beer']);
  });

  test.each(['', '  ', '?!', 'constructor'])('finds nothing for %j', (query) => {
    expect(searchNames(['Apple'], query)).toEqual([]);
  });

  test('finds an item by a keyword', () => {
    const index = createSearchIndex(toItems(['Squat']), { getKeywords: () => 'legs' });
    expect(index.search('leg', 10)).toEqual([{ name: 'Squat' }]);
  });

  test('finds an item by the prefix of a synonym', () => {
    const synonyms = { zucchini: ['courgette'] };
    const index = createSearchIndex(toItems(['Zucchini']), { synonyms });
    expect(index.search('courg', 10)).toEqual([{ name: 'Zucchini' }]);
  });

  test('tolerates swapped letters in a short word', () => {
    expect(searchNames(['Milk', 'Mint'], 'mlik')).toEqual(['Milk']);
  });

  test('splits two words typed without a space', () => {
    expect(searchNames(['Peanut butter', 'Butter'], 'peanutbutter')).toEqual(['Peanut butter']);
  });

  test('ranks a preferred item above a better match', () => {
    const index = createSearchIndex(toItems(['Apple', 'Apple juice']), {
      isPreferred: ({ name }) => name === 'Apple juice',
    });
    expect(index.search('apple', 1)).toEqual([{ name: 'Apple juice' }]);
  });

  test('finds nothing among no items', () => {
    expect(searchNames([], 'apple')).toEqual([]);
  });
});
