import { findPurchaseRestriction, optionalBarcodeFormSchema } from '.';

const NOW = Date.UTC(2027, 5, 1);

test.each([
  ['supplement', 5, 2012, 'adultsOnly'],
  ['supplement', 5, 2010, 'adultsOnly'],
  ['supplement', 5, 2009, null],
  ['food', 5, 2012, null],
  ['supplement', 5, 1990, null],
  ['supplement', 5, null, null],
  ['food', 0, 1990, 'soldOut'],
] as const)(
  'kind=%s with stock=%d and birthYear=%s has the restriction %s',
  (kind, stock, birthYear, expected) => {
    expect(findPurchaseRestriction({ kind, stock }, { birthYear }, NOW)).toBe(expected);
  },
);

test.each([
  ['', null],
  ['036000291452', '00036000291452'],
])('the optional barcode "%s" becomes %s', (barcode, expected) => {
  expect(optionalBarcodeFormSchema.parse({ barcode })).toEqual({ barcode: expected });
});
