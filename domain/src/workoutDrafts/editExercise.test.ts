import {
  BENCH_PRESS,
  buildTestBlock,
  buildTestSet,
  PLANK,
  SQUAT,
} from '../../../test/support/workouts';
import {
  addSet,
  changeExerciseUnit,
  createBlockFromLog,
  createDraftExercise,
  createDraftFromBlock,
  createDraftFromLog,
  enterSetText,
  findSetError,
  getSetText,
  listPreviousSets,
  resolveExercise,
  swapDraftExercise,
} from '.';

const buildDefaults = (lastSets = [], unit = 'lb') => ({
  unit,
  isEachSide: false,
  restSeconds: null,
  lastSets,
});
const listLoads = (draft) => resolveExercise(draft).sets.map(({ load }) => load?.value);

function typeKeys(draft, field, keys) {
  return [...keys].reduce(
    (current, key) =>
      enterSetText(current, 0, field, getSetText(current.sets[0], field, current.unit) + key),
    enterSetText(draft, 0, field, ''),
  );
}

test.each(['62.5', '62,5'])('a load typed key by key as %s is 62.5', (keys) => {
  const draft = typeKeys(createDraftExercise(SQUAT, buildDefaults([], 'kg')), 'load', keys);
  expect(resolveExercise(draft).sets[0].load).toEqual({ value: 62.5, unit: 'kg' });
});

test.each([
  ['45', 45],
  ['90', 90],
  ['130', 90],
  ['10500', 3900],
])('a time typed as %s is %d seconds', (keys, expected) => {
  const draft = typeKeys(createDraftExercise(PLANK, buildDefaults()), 'seconds', keys);
  expect(resolveExercise(draft).sets[0].seconds).toBe(expected);
});

test.each([
  ['load', '6.2.5', 'numberInvalid'],
  ['load', '5001', 'loadRange'],
  ['reps', '2.5', 'repsRange'],
])('%s typed as %s has the error %s', (field, keys, message) => {
  const draft = typeKeys(createDraftExercise(SQUAT, buildDefaults()), field, keys);
  expect(findSetError(draft.sets[0])).toEqual({ field, message });
});

test('135 lb stays exactly 135 lb after a switch to kg and back', () => {
  const inKilograms = changeExerciseUnit(
    typeKeys(createDraftExercise(SQUAT, buildDefaults()), 'load', '135'),
    'kg',
  );
  expect(getSetText(inKilograms.sets[0], 'load', 'kg')).toBe('61.2');
  expect(resolveExercise(changeExerciseUnit(inKilograms, 'lb')).sets[0].load).toEqual({
    value: 135,
    unit: 'lb',
  });
});

test('a typed load is carried to the later sets that had the same prefill', () => {
  const lastSets = [135, 135, 95].map((pounds) => buildTestSet(pounds, 5));
  const draft = typeKeys(createDraftExercise(SQUAT, buildDefaults(lastSets)), 'load', '140');
  expect(listLoads(draft)).toEqual([140, 140, 95]);
});

test('editing one set of a stored log leaves the others alone', () => {
  const exercise = { ...SQUAT, sets: [buildTestSet(135, 5), buildTestSet(135, 5)] };
  const draft = typeKeys(createDraftFromLog(exercise, buildDefaults()), 'load', '140');
  expect(listLoads(draft)).toEqual([140, 135]);
});

test('an added set repeats the last one', () => {
  const draft = createDraftExercise(SQUAT, buildDefaults([buildTestSet(135, 5)]));
  expect(listLoads(addSet(draft))).toEqual([135, 135]);
});

test('a block without a load takes the loads of last time’s working sets', () => {
  const lastSets = [
    buildTestSet(45, 8, { type: 'warmUp' }),
    buildTestSet(135, 5),
    buildTestSet(145, 5),
  ];
  expect(listLoads(createDraftFromBlock(buildTestBlock(), buildDefaults(lastSets)))).toEqual([
    135, 145, 145,
  ]);
});

test('a prescribed load wins over last time’s, and its warm-up sets come first', () => {
  const block = buildTestBlock({ sets: 1, warmUpSets: 2, load: { value: 200, unit: 'lb' } });
  expect(listLoads(createDraftFromBlock(block, buildDefaults([buildTestSet(135, 5)])))).toEqual([
    100, 150, 200,
  ]);
});

test('a warm-up set does not shift the previous column of the working sets', () => {
  const lastSets = [buildTestSet(135, 5)];
  const draft = createDraftFromBlock(buildTestBlock({ sets: 1, warmUpSets: 1 }), buildDefaults());
  expect(listPreviousSets(draft, lastSets)).toEqual([null, lastSets[0]]);
});

test('a swap keeps the completed sets under the original exercise', () => {
  const started = addSet(
    createDraftFromLog({ ...SQUAT, sets: [buildTestSet(135, 5)] }, buildDefaults()),
  );
  const swapped = swapDraftExercise(
    [started],
    started.key,
    createDraftExercise(BENCH_PRESS, buildDefaults()),
  );
  expect(swapped.map(({ name, sets }) => [name, sets.length])).toEqual([
    [SQUAT.name, 1],
    [BENCH_PRESS.name, 3],
  ]);
});

test('a log saved as a workout keeps sets and reps, but no load', () => {
  const sets = [
    buildTestSet(45, 8, { type: 'warmUp' }),
    buildTestSet(135, 5),
    buildTestSet(135, 4),
  ];
  expect(createBlockFromLog({ ...SQUAT, sets }, buildDefaults())).toMatchObject({
    warmUpSets: 1,
    sets: 2,
    reps: 5,
    load: null,
  });
});
