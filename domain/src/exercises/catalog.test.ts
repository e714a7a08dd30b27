import type { BodyArea, Equipment } from '../accounts';
import { exerciseReferenceSchema, toExerciseReference, type Muscle } from '../workouts';
import { EXERCISES } from './catalog';
import type { Exercise } from './exercise';

const ARMS: BodyArea[] = ['shoulders', 'elbows', 'wrists'];
const TRUNK: BodyArea[] = ['back', 'abdomen'];
const LEGS: BodyArea[] = ['hips', 'knees', 'ankles'];

function usesAny(exercise: Exercise, equipment: Equipment[]): boolean {
  return exercise.equipment.some((item) => equipment.includes(item));
}

function expectLoadedAreas(isMatch: (exercise: Exercise) => boolean, areas: BodyArea[]): void {
  const matches = EXERCISES.filter(isMatch);
  const missingTags = matches.flatMap(({ id, loadedAreas }) =>
    areas.filter((area) => !loadedAreas.includes(area)).map((area) => `${id}: ${area}`),
  );
  expect(matches).not.toEqual([]);
  expect(missingTags).toEqual([]);
}

describe('contents', () => {
  test('the catalog has 220 or more exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(220);
  });

  test('ids are unique', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(EXERCISES.length);
  });

  test('every exercise can be stored in a log', () => {
    const references = EXERCISES.map(toExerciseReference);
    expect(exerciseReferenceSchema.array().parse(references)).toEqual(references);
  });

  test.each(['warmUp', 'strength', 'core', 'cardio', 'stretch'])(
    'the %s category has gentle seated exercises that need no equipment',
    (category) => {
      const matches = EXERCISES.filter(
        (exercise) =>
          exercise.category === category &&
          exercise.difficulty === 'gentle' &&
          exercise.position === 'seated' &&
          exercise.equipment.length === 0,
      );
      expect(matches.length).toBeGreaterThanOrEqual(3);
    },
  );

  test.each<[RegExp, Equipment]>([
    [/dumbbell/, 'dumbbells'],
    [/barbell/, 'barbell'],
    [/kettlebell/, 'kettlebell'],
    [/\bband\b/, 'bands'],
    [/bench/, 'bench'],
    [/cable|^machine|^smith/, 'machines'],
  ])('an exercise named %s requires %s', (pattern, item) => {
    const violations = EXERCISES.filter(
      ({ id, equipment }) => pattern.test(id) && !equipment.includes(item),
    );
    expect(violations).toEqual([]);
  });
});

describe('loaded areas', () => {
  test.each(['plank', 'goblet-squat', 'farmers-carry'])('%s loads the shoulders', (exerciseId) => {
    expectLoadedAreas(({ id }) => id === exerciseId, ['shoulders']);
  });

  test('a weight or a bar held in the hands loads the wrists, elbows and shoulders', () => {
    // In this exercise the hips carry the dumbbell.
    const isHeld = ({ id }: Exercise): boolean => id !== 'dumbbell-glute-bridge';
    expectLoadedAreas(
      (exercise) =>
        usesAny(exercise, ['dumbbells', 'barbell', 'kettlebell', 'pullUpBar']) && isHeld(exercise),
      ARMS,
    );
  });

  test('every push, pull and carry loads the wrists, elbows and shoulders', () => {
    expectLoadedAreas(({ pattern }) => /Push$|Pull$|^carry$/.test(pattern), ARMS);
  });

  test('standing against resistance loads the trunk and legs', () => {
    expectLoadedAreas(
      (exercise) =>
        exercise.position === 'standing' &&
        usesAny(exercise, ['dumbbells', 'barbell', 'kettlebell', 'bands', 'machines']),
      [...TRUNK, ...LEGS],
    );
  });

  test('every squat, lunge, hinge and bridge loads the legs', () => {
    expectLoadedAreas(({ pattern }) => /^(squat|lunge|hinge|bridge)$/.test(pattern), LEGS);
  });

  test('every hinge loads the trunk and neck', () => {
    expectLoadedAreas(({ pattern }) => pattern === 'hinge', [...TRUNK, 'neck']);
  });

  test('overhead work loads the neck, chest and trunk', () => {
    expectLoadedAreas(({ pattern }) => pattern.startsWith('vertical'), ['neck', 'chest', ...TRUNK]);
  });

  test('high impact loads the legs, trunk, chest and neck', () => {
    expectLoadedAreas(({ impact }) => impact === 'high', [...LEGS, ...TRUNK, 'chest', 'neck']);
  });

  test('kneeling loads the legs', () => {
    expectLoadedAreas(({ position }) => position === 'kneeling', LEGS);
  });

  test('suspending the body loads the arms and trunk', () => {
    expectLoadedAreas(({ position }) => position === 'suspended', [...ARMS, ...TRUNK]);
  });

  test('every core exercise loads the abdomen', () => {
    expectLoadedAreas(({ category }) => category === 'core', ['abdomen']);
  });

  test.each<[Muscle, BodyArea[]]>([
    ['chest', ['chest', 'shoulders']],
    ['shoulders', ['shoulders']],
    ['triceps', ['elbows']],
    ['lats', ['shoulders']],
    ['upperBack', ['shoulders']],
    ['biceps', ['elbows']],
    ['forearms', ['wrists', 'elbows']],
    ['neck', ['neck']],
    ['abs', ['abdomen']],
    ['obliques', TRUNK],
    ['lowerBack', ['back']],
    ['glutes', ['hips']],
    ['quads', ['knees']],
    ['hamstrings', ['knees']],
    ['adductors', ['hips']],
    ['hipFlexors', ['hips']],
    ['calves', ['ankles']],
  ])('an exercise for the %s loads %j', (muscle, areas) => {
    expectLoadedAreas(({ primaryMuscles }) => primaryMuscles.includes(muscle), areas);
  });

  test('strength work for the lats or upper back loads the back', () => {
    expectLoadedAreas(
      ({ category, primaryMuscles }) =>
        category === 'strength' &&
        primaryMuscles.some((muscle) => muscle === 'lats' || muscle === 'upperBack'),
      ['back'],
    );
  });
});
