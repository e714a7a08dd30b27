import { normalizeSearchText } from '.';

test.each([
  ['  São  Paulo ', 'sao paulo'],
  ['Baker’s JALAPEÑO-dip', 'bakers jalapeno dip'],
])('%j normalizes to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
