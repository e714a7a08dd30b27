import { addLocalDays, countDaysBetween, getWeekStart, isCurrentLocalDate } from '.';

test('adding days crosses a year boundary', () => {
  expect(addLocalDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('the day count is negative when endDate is earlier', () => {
  expect(countDaysBetween('2027-01-10', '2027-01-07')).toBe(-3);
});

test('a Sunday belongs to the week of the previous Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['2027-01-08', false],
  ['2027-01-09', true],
  ['2027-01-10', true],
  ['2027-01-11', false],
])('at 02:00 UTC on 2027-01-10, %s is a current local date: %s', (date, expected) => {
  expect(isCurrentLocalDate(date, Date.parse('2027-01-10T02:00:00Z'))).toBe(expected);
});
