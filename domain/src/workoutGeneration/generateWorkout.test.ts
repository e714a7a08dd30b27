import {
  buildGenerationInput,
  buildSummary,
  getBlockExercise,
  listExerciseIds,
  NOW,
  requireWorkout,
  type InputOverrides,
} from '../../../test/support/workoutGeneration';
import { BODY_AREAS, EQUIPMENT, type Equipment } from '../accounts';
import { HOUR_MS } from '../dates';
import { isCompound, isFloorExercise, isResistanceExercise, type Exercise } from '../exercises';
import type { WorkoutSection } from '../workouts';
import { listMainCandidates } from './candidates';
import { generateWorkout } from './generateWorkout';

const FULL_GYM = { equipment: [...EQUIPMENT] };
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function listSectionExercises(section: WorkoutSection, overrides: InputOverrides): Exercise[] {
  const { blocks } = requireWorkout(overrides);
  return blocks.filter((block) => block.section === section).map(getBlockExercise);
}

function listResistanceExercises(overrides: InputOverrides): Exercise[] {
  return requireWorkout(overrides).blocks.map(getBlockExercise).filter(isResistanceExercise);
}

function listPatterns(overrides: InputOverrides): string[] {
  return listResistanceExercises(overrides).map(({ pattern }) => pattern);
}

function listMuscles(overrides: InputOverrides): string[] {
  return listResistanceExercises(overrides).flatMap(({ primaryMuscles }) => primaryMuscles);
}

function listCandidateIds(overrides: InputOverrides): string[] {
  return listMainCandidates(buildGenerationInput(overrides)).map(({ id }) => id);
}

describe('selection', () => {
  test.each([10, 30, 60, 120])('%d minutes include a squat, a push and a pull', (minutes) => {
    expect(listPatterns({ minutes, finish: 'cardio' }).join()).toMatch(/squat.*Push.*Pull/);
  });

  test.each<[Equipment[]]>([[[]], [['dumbbells']], [['bands']], [[...EQUIPMENT]]])(
    'a sore neck leaves a push and a pull with the equipment %j',
    (equipment) => {
      const patterns = listPatterns({ minutes: 20, equipment, soreAreas: ['neck'] });
      expect(patterns.join()).toMatch(/Push.*Pull/);
    },
  );

  test('with a sore back, shoulder rotation stands in for the pull', () => {
    const patterns = listPatterns({ ...FULL_GYM, minutes: 15, soreAreas: ['back'] });
    expect(patterns).toContain('shoulderRotation');
  });

  test('with sore knees, hip work stands in for the squat', () => {
    expect(listMuscles({ ...FULL_GYM, soreAreas: ['knees'] })).toContain('glutes');
  });

  test.each(SEEDS)('a long workout has at most one hinge (seed %d)', (seed) => {
    const patterns = listPatterns({ minutes: 120, equipment: ['kettlebell'], seed });
    expect(patterns.filter((pattern) => pattern === 'hinge').length).toBeLessThanOrEqual(1);
  });

  test('a heavy deadlift comes before the rows', () => {
    const workout = requireWorkout({ ...FULL_GYM, minutes: 60, goals: ['strength'] }, [
      'barbell-bent-over-row',
      'barbell-deadlift',
    ]);
    expect(listExerciseIds(workout).join()).toMatch(/barbell-deadlift.*barbell-bent-over-row/);
  });

  test.each(SEEDS)('a gym user who builds muscle squats with a heavy load (seed %d)', (seed) => {
    const [squat] = listResistanceExercises({ ...FULL_GYM, goals: ['muscle'], seed });
    expect(squat?.equipment.join()).toMatch(/barbell|machines/);
  });

  test('compound lifts come first', () => {
    const compoundFlags = listResistanceExercises({ ...FULL_GYM, minutes: 120 }).map(isCompound);
    expect(compoundFlags.indexOf(false)).toBe(compoundFlags.lastIndexOf(true) + 1);
  });

  test('a user with dumbbells gets dumbbell lifts', () => {
    const exercises = listResistanceExercises({ equipment: ['dumbbells'] }).slice(0, 3);
    expect(exercises.flatMap(({ equipment }) => equipment)).toEqual(Array(3).fill('dumbbells'));
  });

  test('Regenerate replaces most main exercises', () => {
    const previousExerciseIds = listExerciseIds(requireWorkout(FULL_GYM));
    const exercises = listResistanceExercises({ ...FULL_GYM, previousExerciseIds });
    const repeated = exercises.filter(({ id }) => previousExerciseIds.includes(id));
    expect(repeated.length).toBeLessThan(exercises.length / 2);
  });

  test('an advanced exercise is offered only after it has been logged', () => {
    const summaries = [buildSummary('pistol-squat', 5, null)];
    expect(listCandidateIds({ intensity: 'hard' })).not.toContain('pistol-squat');
    expect(listCandidateIds({ summaries })).toContain('pistol-squat');
  });

  test.each(['barbell-back-squat', 'smith-machine-squat'])(
    'a teen is not offered an unlogged %s',
    (exerciseId) => {
      expect(listCandidateIds({ ...FULL_GYM, age: 15 })).not.toContain(exerciseId);
    },
  );

  test('a 75-year-old with sore knees neither jumps nor gets down to the floor', () => {
    const { blocks } = requireWorkout({ age: 75, soreAreas: ['knees'], finish: 'cardio' });
    const unsuitable = blocks
      .map(getBlockExercise)
      .filter((exercise) => exercise.impact === 'high' || isFloorExercise(exercise));
    expect(unsuitable).toEqual([]);
  });

  test('any two sore areas leave a 30-minute workout with a cardio finish', () => {
    const infeasiblePairs = BODY_AREAS.flatMap((first, index) =>
      BODY_AREAS.slice(index + 1).map((second) => [first, second]),
    ).filter(
      (soreAreas) =>
        generateWorkout(buildGenerationInput({ minutes: 30, finish: 'cardio', soreAreas })).failure,
    );
    expect(infeasiblePairs).toEqual([]);
  });

  test.each<[InputOverrides, string]>([
    [{}, 'Full body'],
    [{ soreAreas: ['shoulders'] }, 'Legs and core'],
    [{ soreAreas: ['knees'] }, 'Upper body and core'],
    [{ soreAreas: ['shoulders', 'abdomen'] }, 'Legs'],
  ])('the workout for %j is titled %s', (overrides, expectedTitle) => {
    expect(requireWorkout(overrides).title).toBe(expectedTitle);
  });
});

describe('warm-up and stretches', () => {
  const LONG_STRETCH: InputOverrides = { minutes: 60, finish: 'stretch' };

  test.each(SEEDS)('15 minutes include a drill for the upper body (seed %d)', (seed) => {
    const warmUp = listSectionExercises('warmUp', { minutes: 15, seed });
    expect(warmUp.flatMap(({ loadedAreas }) => loadedAreas)).toContain('shoulders');
  });

  test('no two stretches lead with the same muscle', () => {
    const stretches = listSectionExercises('finish', { ...LONG_STRETCH, soreAreas: ['shoulders'] });
    const muscles = stretches.map(({ primaryMuscles }) => primaryMuscles[0]);
    expect(muscles).toEqual([...new Set(muscles)]);
  });

  test('floor stretches come last', () => {
    const floorFlags = listSectionExercises('finish', LONG_STRETCH).map(isFloorExercise);
    expect(floorFlags.indexOf(true)).toBe(floorFlags.lastIndexOf(false) + 1);
  });

  test('an 82-year-old does not get down to the floor to stretch', () => {
    const stretches = listSectionExercises('finish', { ...LONG_STRETCH, age: 82 });
    expect(stretches.filter(isFloorExercise)).toEqual([]);
  });
});

describe('recovery', () => {
  function buildLogs(exerciseId: string, hoursAgo: number): InputOverrides {
    return { recentLogs: [{ startedAt: NOW - hoursAgo * HOUR_MS, exerciseIds: [exerciseId] }] };
  }

  test('muscles trained 47 hours ago are spared', () => {
    expect(listMuscles(buildLogs('barbell-back-squat', 47))).not.toContain('quads');
  });

  test('muscles trained 49 hours ago are trained again', () => {
    expect(listMuscles(buildLogs('barbell-back-squat', 49))).toContain('quads');
  });

  test('a walk does not count as leg training', () => {
    expect(listMuscles(buildLogs('brisk-walk', 12))).toContain('quads');
  });

  test('the muscles of a custom exercise are spared', () => {
    const muscles = listMuscles({
      ...buildLogs('custom', 12),
      customExercises: [{ id: 'custom', primaryMuscles: ['chest'] }],
    });
    expect(muscles).not.toContain('chest');
  });
});

describe('model selection', () => {
  const modelExerciseIds = ['step-up', 'incline-push-up', 'glute-bridge'];

  test('the workout contains the choices of the model', () => {
    const workout = requireWorkout({}, modelExerciseIds);
    expect(listExerciseIds(workout)).toEqual(expect.arrayContaining(modelExerciseIds));
  });

  test.each<[string, InputOverrides, string[], string]>([
    ['allowed choices', {}, modelExerciseIds, 'model'],
    ['no choices', {}, [], 'builtIn'],
    ['only forbidden choices', { soreAreas: ['shoulders'] }, ['plank', 'invented'], 'builtIn'],
    [
      'the previous choices',
      { previousExerciseIds: modelExerciseIds },
      modelExerciseIds,
      'builtIn',
    ],
  ])('the selector is recorded for %s', (_description, overrides, exerciseIds, expected) => {
    expect(requireWorkout(overrides, exerciseIds).inputs.selector).toBe(expected);
  });

  test('a model cannot fill the workout with one movement pattern', () => {
    const curlIds = listCandidateIds(FULL_GYM).filter((id) => id.includes('biceps-curl'));
    const exerciseIds = listExerciseIds(requireWorkout(FULL_GYM, curlIds));
    expect(exerciseIds.filter((id) => curlIds.includes(id))).toHaveLength(1);
  });
});

test.each<[InputOverrides, string]>([
  [{ soreAreas: [...BODY_AREAS], finish: 'cardio' }, 'tooFewExercises'],
  [{ soreAreas: ['abdomen'], finish: 'core' }, 'finishUnavailable'],
  [{ soreAreas: ['shoulders', 'back', 'knees'], minutes: 120 }, 'durationTooLong'],
])('the impossible request %j fails with %s', (overrides, expectedCause) => {
  expect(generateWorkout(buildGenerationInput(overrides)).failure?.cause).toBe(expectedCause);
});
