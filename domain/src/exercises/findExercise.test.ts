import { EXERCISES } from './catalog';
import { findExerciseById, findExerciseByName } from './findExercise';

test.each([
  ['Bench Press (Barbell)', 'barbell-bench-press'],
  ['Incline Bench Press (Dumbbell)', 'dumbbell-incline-bench-press'],
  ['Lat Pulldown (Cable)', 'cable-lat-pulldown'],
  ['Lat Pulldown (Machine)', 'machine-lat-pulldown'],
  ['Lat Pulldown - Close Grip (Cable)', 'close-grip-lat-pulldown'],
  ['Seated Cable Row - V Grip (Cable)', 'seated-cable-row'],
  ['Squat (Barbell)', 'barbell-back-squat'],
  ['Bicep Curl (Dumbbell)', 'dumbbell-biceps-curl'],
  ['Skullcrusher (Barbell)', 'barbell-skull-crusher'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['PULLUPS', 'pull-up'],
  ['Crunches', 'crunch'],
  ['Dumbbell Flyes', 'dumbbell-chest-fly'],
  ['Farmers Walk', 'farmers-carry'],
])('%s resolves to %s', (name, expectedId) => {
  expect(findExerciseByName(name)?.id).toBe(expectedId);
});

test.each(['Zercher Squat (Barbell)', 'Press', ''])('%j matches no exercise', (name) => {
  expect(findExerciseByName(name)).toBeNull();
});

test('no two exercises share a name or an alias', () => {
  const ambiguousNames = EXERCISES.flatMap((exercise) =>
    [exercise.name, ...exercise.aliases].filter((name) => findExerciseByName(name) !== exercise),
  );
  expect(ambiguousNames).toEqual([]);
});

test('a catalog id finds its exercise', () => {
  expect(findExerciseById('plank')?.name).toBe('Plank');
});

test('an id outside the catalog finds nothing', () => {
  expect(findExerciseById('constructor')).toBeNull();
});
