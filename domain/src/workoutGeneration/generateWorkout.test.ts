import {
  buildGenerationInput,
  buildSummary,
  getBlockExercise,
  listExerciseIds,
  NOW,
  requireWorkout,
  type InputOverrides,
} from '../../../test/support/workoutGeneration';
import { BODY_AREAS, EQUIPMENT } from '../accounts';
import { HOUR_MS } from '../dates';
import { isCompound, isResistanceExercise, type Exercise } from '../exercises';
import { listMainCandidates } from './candidates';
import { generateWorkout } from './generateWorkout';

const FULL_GYM = { equipment: [...EQUIPMENT] };

function listResistanceExercises(overrides: InputOverrides): Exercise[] {
  return requireWorkout(overrides).blocks.map(getBlockExercise).filter(isResistanceExercise);
}

function listMuscles(overrides: InputOverrides): string[] {
  return listResistanceExercises(overrides).flatMap(({ primaryMuscles }) => primaryMuscles);
}

function listCandidateIds(overrides: InputOverrides): string[] {
  return listMainCandidates(buildGenerationInput(overrides)).map(({ id }) => id);
}

describe('selection', () => {
  test.each([10, 30, 60, 120])('%d minutes include a squat, a push and a pull', (minutes) => {
    const exercises = listResistanceExercises({ minutes, finish: 'cardio' });
    expect(exercises.map(({ pattern }) => pattern).join()).toMatch(/squat.*Push.*Pull/);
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

  test('a teen is not offered an unlogged barbell squat', () => {
    expect(listCandidateIds({ ...FULL_GYM, age: 15 })).not.toContain('barbell-back-squat');
  });

  test('a 75-year-old with sore knees neither jumps nor gets down to the floor', () => {
    const { blocks } = requireWorkout({ age: 75, soreAreas: ['knees'], finish: 'cardio' });
    const unsuitable = blocks
      .map(getBlockExercise)
      .filter(({ impact, position }) => impact === 'high' || /floor|kneeling/.test(position));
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
