import { BENCH_PRESS, buildTestBlock, PLANK } from '../../../test/support/workouts';
import {
  adjustTimer,
  advanceTimer,
  completeSet,
  countSets,
  createActiveWorkout,
  createDraftFromBlock,
  finishWorkout,
  getRemainingSeconds,
  reopenSet,
  startCountdown,
} from '.';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../dates';

const DEFAULTS = { unit: 'lb', isEachSide: false, restSeconds: null, lastSets: [] };
const FIRST_SET = { exerciseKey: 0, setKey: 0 };

function startWorkout(...blocks) {
  const exercises = blocks.map((block) => createDraftFromBlock(buildTestBlock(block), DEFAULTS));
  return createActiveWorkout({ id: 'log', title: 'Legs', workoutId: null, exercises }, 0);
}

describe('a rest of 90 s', () => {
  const resting = completeSet(startWorkout({ restSeconds: 90 }), FIRST_SET, 0);

  test('has 30 s left after the phone was locked for 60 s', () => {
    const now = 60 * SECOND_MS;
    expect(getRemainingSeconds(advanceTimer(resting, now).timer, now)).toBe(30);
  });

  test('is over after 120 s', () => {
    expect(advanceTimer(resting, 120 * SECOND_MS).timer).toBeNull();
  });

  test('can be extended', () => {
    expect(getRemainingSeconds(adjustTimer(resting, 15, 0).timer, 0)).toBe(105);
  });

  test('ends when it is shortened by more than what is left', () => {
    expect(adjustTimer(resting, -15, 80 * SECOND_MS).timer).toBeNull();
  });

  test('ends when its set is unchecked', () => {
    expect(reopenSet(resting, FIRST_SET).timer).toBeNull();
  });
});

test('a countdown completes its set, and the rest starts when it ended', () => {
  const counting = startCountdown(startWorkout(PLANK), FIRST_SET, 30, 0);
  const workout = advanceTimer(counting, 50 * SECOND_MS);
  expect(countSets(workout.exercises).completedCount).toBe(1);
  expect(workout.timer).toMatchObject({ kind: 'rest', endsAt: 120 * SECOND_MS });
});

test('a countdown runs again for the second side', () => {
  const counting = startCountdown(startWorkout({ ...PLANK, isEachSide: true }), FIRST_SET, 30, 0);
  expect(advanceTimer(counting, 31 * SECOND_MS).timer).toMatchObject({
    kind: 'secondSide',
    endsAt: 60 * SECOND_MS,
  });
});

test('the last set of an exercise opens the next exercise', () => {
  const workout = completeSet(startWorkout({ sets: 1 }, BENCH_PRESS), FIRST_SET, 0);
  expect(workout.exercises.map(({ isExpanded }) => isExpanded)).toEqual([false, true]);
});

test('finishing logs only the completed sets', () => {
  const workout = completeSet(startWorkout({}, BENCH_PRESS), FIRST_SET, 0);
  expect(finishWorkout(workout, MINUTE_MS)).toMatchObject({
    completedSets: 1,
    exerciseIds: ['barbell-back-squat'],
  });
});

test('a workout that is finished the next day ends at its last set', () => {
  const workout = completeSet(startWorkout({}), FIRST_SET, 40 * MINUTE_MS);
  expect(finishWorkout(workout, DAY_MS).endedAt).toBe(40 * MINUTE_MS);
});
