import fc from 'fast-check';
import { priceTextSchema, toPriceText } from '.';

test.each([
  ['19.99', 1999],
  ['19,99', 1999],
  ['40', 4000],
  ['1.1', 110],
  ['1,200.50', 120_050],
])('the typed price %s is %d minor units', (text, expected) => {
  expect(priceTextSchema.parse(text)).toBe(expected);
});

test.each(['', '0', '-5', '4.999', '1/3', 'free', '100001'])(
  'the price "%s" is refused',
  (text) => {
    expect(priceTextSchema.safeParse(text).success).toBe(false);
  },
);

test('a price survives being shown in the form and saved again', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (amount) => {
      expect(priceTextSchema.parse(toPriceText(amount))).toBe(amount);
    }),
  );
});
