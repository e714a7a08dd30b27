import { getAdherencePercent, needsCheckIn } from '.';

const TODAY = '2027-03-10';
const buildWorkouts = (...statuses) =>
  statuses.map((status) => ({ date: TODAY, workoutId: 'a', status }));

test.each([
  ['6 days without a workout', { lastWorkoutDate: '2027-03-04' }, false],
  ['7 days without a workout', { lastWorkoutDate: '2027-03-03' }, true],
  ['a new link and no workout', { lastWorkoutDate: null, sharedFromDate: '2027-03-09' }, false],
  ['an old link and no workout', { lastWorkoutDate: null }, true],
  ['one missed workout', { weekWorkouts: buildWorkouts('missed', 'due') }, false],
  ['two missed workouts', { weekWorkouts: buildWorkouts('missed', 'missed') }, true],
])('the check-in rule decides a client with %s', (_, changes, expected) => {
  const client = { sharedFromDate: '2027-01-01', lastWorkoutDate: TODAY, weekWorkouts: [] };
  expect(needsCheckIn({ ...client, ...changes }, TODAY)).toBe(expected);
});

test('adherence counts only the workouts that are done or past', () => {
  const clients = [
    { weekWorkouts: buildWorkouts('done', 'done', 'due') },
    { weekWorkouts: buildWorkouts('missed', 'upcoming') },
  ];
  expect(getAdherencePercent(clients)).toBe(67);
});

test('adherence is unknown before the week’s first workout', () => {
  expect(getAdherencePercent([{ weekWorkouts: buildWorkouts('due') }])).toBeNull();
});
