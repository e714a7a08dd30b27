import fc from 'fast-check';
import { z } from 'zod';
import { createDecimalTextSchema, parseDecimal } from './parseDecimal';

test.each([
  ['1,5', 1.5],
  ['62.5', 62.5],
  ['62.', 62],
  [',5', 0.5],
  ['0,250', 0.25],
  ['2,000', 2000],
  ['2 000', 2000],
  ['½', 0.5],
  ['1/2', 0.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  [' 3 ', 3],
])('%j parses as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-3', '1,5,2', '1/0', '1e3', 'two'])('%j is rejected', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('a decimal comma and a decimal point give the same value', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (hundredths) => {
      const expected = hundredths / 100;
      expect(parseDecimal(String(expected).replace('.', ','))).toBe(expected);
    }),
  );
});

test('an empty optional field is null, not 0', () => {
  expect(createDecimalTextSchema(z.number().nullable()).parse(' ')).toBeNull();
});

test('an optional field rejects text that is not a number', () => {
  expect(createDecimalTextSchema(z.number().nullable()).safeParse('abc').success).toBe(false);
});
