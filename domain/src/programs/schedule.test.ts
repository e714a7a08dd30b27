import { findCurrentWorkout, getEndDate, getWeekIndex, listWeekWorkouts } from '.';
import { buildWeek } from '../../../test/support/trainers';

const [MONDAY, TUESDAY, WEDNESDAY, FRIDAY, SUNDAY] = [1, 2, 3, 5, 7].map(
  (day) => `2027-03-0${day}`,
);
const SCHEDULE = { startDate: MONDAY, weeks: [buildWeek('a-b-a--'), buildWeek('-b-----')] };

const listStatuses = (logs, today) =>
  listWeekWorkouts(SCHEDULE, logs, today).map(({ status }) => status);

describe('this week against the plan', () => {
  test('without logs, a workout is missed, due or upcoming by its date', () => {
    expect(listStatuses([], WEDNESDAY)).toEqual(['missed', 'due', 'upcoming']);
  });

  test('a log completes the day of its own date before an earlier one', () => {
    expect(listStatuses([{ date: FRIDAY, workoutId: 'a' }], FRIDAY)).toEqual([
      'missed',
      'missed',
      'done',
    ]);
  });

  test('a workout made up on another day counts once', () => {
    expect(listStatuses([{ date: TUESDAY, workoutId: 'a' }], FRIDAY)).toEqual([
      'done',
      'missed',
      'due',
    ]);
  });

  test.each([
    ['outside the program', { date: MONDAY, workoutId: null }],
    ['of the previous week', { date: '2027-02-28', workoutId: 'a' }],
    ['of the next week', { date: '2027-03-08', workoutId: 'a' }],
  ])('a log %s completes nothing', (_, log) => {
    expect(listStatuses([log], SUNDAY)).not.toContain('done');
  });

  test('day 1 falls on the start date, whatever its weekday', () => {
    expect(listWeekWorkouts({ ...SCHEDULE, startDate: FRIDAY }, [], MONDAY)).toMatchObject([
      { date: FRIDAY, workoutId: 'a' },
      { date: SUNDAY, workoutId: 'b' },
    ]);
  });
});

describe('the current workout', () => {
  test.each([
    ['before the start', '2027-02-10', { date: MONDAY, status: 'upcoming' }],
    ['on a training day', MONDAY, { date: MONDAY, status: 'due' }],
    ['on a rest day', TUESDAY, { date: WEDNESDAY, status: 'upcoming' }],
    ['after the week’s last workout', SUNDAY, { date: '2027-03-09', status: 'upcoming' }],
  ])('%s', (_, today, expected) => {
    expect(findCurrentWorkout(SCHEDULE, [], today)).toMatchObject(expected);
  });

  test('skips a workout that was done early', () => {
    expect(
      findCurrentWorkout(SCHEDULE, [{ date: TUESDAY, workoutId: 'b' }], TUESDAY),
    ).toMatchObject({ date: FRIDAY });
  });

  test('is null after the last one', () => {
    expect(findCurrentWorkout(SCHEDULE, [], '2027-03-10')).toBeNull();
  });
});

test('a program ends on the seventh day of its last week', () => {
  expect(getEndDate(SCHEDULE)).toBe('2027-03-14');
});

test.each([
  ['2027-02-28', -1],
  [SUNDAY, 0],
  ['2027-03-08', 1],
  ['2027-03-15', 2],
])('%s has week index %i', (date, expected) => {
  expect(getWeekIndex(SCHEDULE, date)).toBe(expected);
});
