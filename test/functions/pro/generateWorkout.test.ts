import { BODY_AREAS } from '@fuelmark/domain/accounts';
import { DAY_MS } from '@fuelmark/domain/dates';
import { EXERCISES } from '@fuelmark/domain/exercises';
import { createUser, expectRefusal, PRO, TRAINER, writeDocument } from '../../support/functions';
import {
  buildSummary,
  getBlockExercise,
  listExerciseIds,
  listViolations,
} from '../../support/workoutGeneration';
import { generateDraft, REQUEST } from './proSupport';

let user;
beforeEach(async () => {
  user = await createUser(PRO);
});

function logYesterday(exerciseIds) {
  const log = { id: 'log', startedAt: Date.now() - DAY_MS, exerciseIds };
  return writeDocument(`users/${user.id}/workoutLogs/log`, log);
}

describe('the workout', () => {
  test('meets every constraint of the request', async () => {
    expect(listViolations(await generateDraft(user), REQUEST)).toEqual([]);
  });

  test('differs from the draft that it replaces', async () => {
    const first = await generateDraft(user);
    const second = await generateDraft(user, { previousDraftId: first.id });
    expect(listExerciseIds(second)).not.toEqual(listExerciseIds(first));
  });

  test('takes its loads from the history', async () => {
    const lifts = EXERCISES.filter(({ equipment }) => equipment.join() === 'dumbbells');
    await Promise.all(
      lifts.map(({ id }) =>
        writeDocument(
          `users/${user.id}/exerciseSummaries/${id}`,
          buildSummary(id, 10, { value: 40, unit: 'lb' }),
        ),
      ),
    );
    const { blocks } = await generateDraft(user, { minutes: 60, soreAreas: [] });
    expect(blocks.map(({ load }) => load?.unit)).toContain('lb');
  });

  test('spares the muscles of a custom exercise from yesterday', async () => {
    await logYesterday(['custom']);
    await writeDocument(`users/${user.id}/customExercises/custom`, {
      id: 'custom',
      primaryMuscles: ['quads'],
    });
    const { blocks } = await generateDraft(user, { soreAreas: [] });
    const lifts = blocks.map(getBlockExercise).filter(({ category }) => category === 'strength');
    expect(lifts.flatMap(({ primaryMuscles }) => primaryMuscles)).not.toContain('quads');
  });

  test('is generated although a logged custom exercise was deleted', async () => {
    await logYesterday(['custom']);
    const tombstone = { id: 'custom', editedAt: 1, isDeleted: true };
    await writeDocument(`users/${user.id}/customExercises/custom`, tombstone);
    expect(listViolations(await generateDraft(user), REQUEST)).toEqual([]);
  });
});

describe('an impossible request', () => {
  test('says that too few exercises remain when every area is sore', async () => {
    await expectRefusal(generateDraft(user, { soreAreas: BODY_AREAS }), 'workoutTooFewExercises');
  });

  test('names a duration that is possible', async () => {
    const request = { equipment: [], soreAreas: ['shoulders', 'hips', 'knees'], finish: 'none' };
    const { details } = await generateDraft(user, { ...request, minutes: 120 }).catch(
      (error) => error,
    );
    expect(details.reason).toBe('workoutDurationTooLong');
    const { maxMinutes } = details.parameters;
    const draft = await generateDraft(user, { ...request, minutes: maxMinutes });
    expect(draft.minutes).toBeLessThanOrEqual(maxMinutes);
  });
});

describe('access', () => {
  test('is part of the Trainer plan', async () => {
    await expect(generateDraft(await createUser(TRAINER))).resolves.toHaveProperty('blocks');
  });

  test('is given to 60 of 100 concurrent requests', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 100 }, () => generateDraft(user)),
    );
    const refusalReasons = results.flatMap(({ reason }) => reason?.details.reason ?? []);
    expect(refusalReasons).toEqual(Array(40).fill('rateLimited'));
  });
});
