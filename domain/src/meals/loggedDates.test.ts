import fc from 'fast-check';
import { addDate, countStreakDays, includesDate, overlayLoggedDates, removeDate } from '.';
import { setTimeZone } from '../../../test/support/timeZone';
import { listLocalDates } from '../dates';

const RANGES = [{ start: '2027-03-10', end: '2027-03-15' }];

test('after any additions and removals, the ranges hold exactly the logged dates', () => {
  const dates = listLocalDates('2026-12-27', 10);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...dates), fc.boolean()), { maxLength: 40, size: 'max' }),
      (changes) => {
        const ranges = changes.reduce(
          (current, [date, isLogged]) => (isLogged ? addDate : removeDate)(current, date),
          [],
        );
        const isLoggedByDate = new Map(changes);
        expect(dates.filter((date) => includesDate(ranges, date))).toEqual(
          dates.filter((date) => isLoggedByDate.get(date)),
        );
      },
    ),
  );
});

test('filling a gap joins two ranges', () => {
  expect(addDate(removeDate(RANGES, '2027-03-12'), '2027-03-12')).toEqual(RANGES);
});

test.each([
  ['2027-03-15', 6],
  ['2027-03-16', 6],
  ['2027-03-17', 0],
  ['2027-03-14', 5],
])('on %s the streak is %d days', (today, expected) => {
  expect(countStreakDays(RANGES, today)).toBe(expected);
});

test('a 23-hour day counts as one day of the streak', () => {
  setTimeZone('America/Los_Angeles');
  expect(countStreakDays(RANGES, '2027-03-15')).toBe(6);
});

test('an unsent entry extends the streak', () => {
  const ranges = overlayLoggedDates(RANGES, new Set(['2027-03-16']), new Set());
  expect(countStreakDays(ranges, '2027-03-16')).toBe(7);
});

test('a loaded date without entries breaks the streak', () => {
  const ranges = overlayLoggedDates(RANGES, new Set(), new Set(['2027-03-13']));
  expect(countStreakDays(ranges, '2027-03-15')).toBe(2);
});
