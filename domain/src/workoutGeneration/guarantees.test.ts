import fc from 'fast-check';
import {
  generationInputArbitrary,
  listExerciseIds,
  listViolations,
  modelExerciseIdsArbitrary,
} from '../../../test/support/workoutGeneration';
import type { GeneratedWorkout } from '../workouts';
import { generateWorkout } from './generateWorkout';
import { swapExercise } from './swapExercise';
import type { GenerationResult } from './types';

const inputWithoutSorenessArbitrary = generationInputArbitrary.map((input) => ({
  ...input,
  request: { ...input.request, soreAreas: [] },
}));

/** Skips the current run when `result` is a failure. */
function assumeWorkout({ workout }: GenerationResult): GeneratedWorkout {
  fc.pre(workout !== null);
  return workout;
}

test('a workout keeps to the time, sore areas, equipment and finish of its request', () => {
  fc.assert(
    fc.property(generationInputArbitrary, (input) => {
      const workout = assumeWorkout(generateWorkout(input));
      expect(listViolations(workout, input.request)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('a model that returns forbidden or invented ids breaks no constraint', () => {
  fc.assert(
    fc.property(generationInputArbitrary, modelExerciseIdsArbitrary, (input, exerciseIds) => {
      const workout = assumeWorkout(generateWorkout(input, exerciseIds));
      expect(listViolations(workout, input.request)).toEqual([]);
    }),
  );
});

test('every request without sore areas is feasible', () => {
  fc.assert(
    fc.property(inputWithoutSorenessArbitrary, (input) => {
      expect(generateWorkout(input).failure).toBeNull();
    }),
  );
});

test('the duration that a failure suggests is feasible with another seed', () => {
  fc.assert(
    fc.property(generationInputArbitrary, fc.integer(), (input, seed) => {
      const { failure } = generateWorkout({
        ...input,
        request: { ...input.request, minutes: 120 },
      });
      fc.pre(failure?.cause === 'durationTooLong');
      const request = { ...input.request, minutes: failure.maxMinutes };
      expect(generateWorkout({ ...input, request, seed }).failure).toBeNull();
    }),
    { numRuns: 40 },
  );
});

test('the same input gives the same result', () => {
  fc.assert(
    fc.property(generationInputArbitrary, (input) => {
      expect(generateWorkout(input)).toEqual(generateWorkout(input));
    }),
    { numRuns: 20 },
  );
});

test('Regenerate gives different exercises, even with the same seed', () => {
  fc.assert(
    fc.property(generationInputArbitrary, (input) => {
      const previousExerciseIds = listExerciseIds(assumeWorkout(generateWorkout(input)));
      const workout = assumeWorkout(generateWorkout({ ...input, previousExerciseIds }));
      expect(listExerciseIds(workout)).not.toEqual(previousExerciseIds);
    }),
  );
});

test('Regenerate succeeds for every request without sore areas', () => {
  fc.assert(
    fc.property(inputWithoutSorenessArbitrary, (input) => {
      const previousExerciseIds = listExerciseIds(assumeWorkout(generateWorkout(input)));
      expect(generateWorkout({ ...input, previousExerciseIds }).failure).toBeNull();
    }),
  );
});

test('a swap keeps every constraint', () => {
  fc.assert(
    fc.property(generationInputArbitrary, fc.nat(), (input, offset) => {
      const workout = assumeWorkout(generateWorkout(input));
      const swapped = assumeWorkout(swapExercise(input, workout, offset % workout.blocks.length));
      expect(listViolations(swapped, input.request)).toEqual([]);
    }),
  );
});
