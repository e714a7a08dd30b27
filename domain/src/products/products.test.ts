import {
  getProductSearchPrefix,
  getTier,
  getTierRank,
  listNamePrefixes,
  matchesProductSearch,
} from '.';

test.each([
  [0, null, 'bronze'],
  [0, 'certification', 'silver'],
  [0, 'labReport', 'gold'],
  [1, null, 'unverified'],
  [1, 'labReport', 'unverified'],
])('%d flags with the evidence %s give %s', (flagCount, type, expected) => {
  expect(getTier(flagCount, type && { type, issuer: 'Northlab', date: '2026-03-01' })).toBe(
    expected,
  );
});

test('ranks put Gold first and Unverified last', () => {
  expect(['gold', 'silver', 'bronze', 'unverified'].map(getTierRank)).toEqual([0, 1, 2, 3]);
});

describe('product search', () => {
  const product = { name: 'Jalapeño Mediterranean dip', brand: "Hill's" };

  test.each(['ja', 'JALAPENO', 'mediterranean', 'dip jal', 'hills dip', 'jalapeno d', 'dip me'])(
    '%j finds the product',
    (searchText) => {
      expect(listNamePrefixes(product)).toContain(getProductSearchPrefix(searchText));
      expect(matchesProductSearch(product, searchText)).toBe(true);
    },
  );

  test('a result that shares only the stored prefix is filtered out', () => {
    expect(matchesProductSearch(product, 'medium dip')).toBe(false);
  });

  test.each(['', 'j', '?!'])('%j is too short to query', (searchText) => {
    expect(getProductSearchPrefix(searchText)).toBeNull();
  });
});
