import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import {
  generateWorkoutContract,
  saveGeneratedWorkoutContract,
  swapExerciseContract,
} from '@fuelmark/domain/pro';
import { getNextEditedAt } from '@fuelmark/domain/sync';
import {
  generateWorkout,
  type GenerationFailure,
  type GenerationResult,
  swapExercise,
} from '@fuelmark/domain/workoutGeneration';
import type { GeneratedWorkout, Workout } from '@fuelmark/domain/workouts';
import { type AiDependencies, requestSelection } from '../ai';
import { type Callable, defineCallable } from '../platform/callable';
import { getUserCollection } from '../platform/firestore';
import { runWithAiUsage } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { buildWorkoutPrompt } from './buildWorkoutPrompt';
import { readGenerationInput } from './readGenerationInput';
import { addDraft, findDraft, requireDraft } from './generatedDrafts';

const REASON_BY_CAUSE: Record<GenerationFailure['cause'], ErrorReason> = {
  tooFewExercises: 'workoutTooFewExercises',
  finishUnavailable: 'workoutFinishUnavailable',
  durationTooLong: 'workoutDurationTooLong',
  noAlternative: 'workoutNoAlternative',
};

function requireWorkout({ workout, failure }: GenerationResult): GeneratedWorkout {
  if (workout) return workout;
  const { cause, ...parameters } = failure;
  throw new AppError(REASON_BY_CAUSE[cause], `Generation failed with cause=${cause}.`, parameters);
}

export function createGenerateWorkout({ languageModels, modelSecrets }: AiDependencies): Callable {
  return defineCallable(
    generateWorkoutContract,
    { access: 'pro', secrets: modelSecrets },
    ({ input: { request, previousDraftId }, user, now }) =>
      runWithAiUsage(user.id, 'workout', async () => {
        const previousDraft = previousDraftId ? await findDraft(user.id, previousDraftId) : null;
        const previousBlocks = previousDraft?.workout.blocks ?? [];
        const input = {
          ...(await readGenerationInput(user, now)),
          request,
          previousExerciseIds: previousBlocks.map(({ exerciseId }) => exerciseId),
        };
        // Runs first, so that an impossible request costs no model call.
        const builtInWorkout = requireWorkout(generateWorkout(input));
        const modelIds = await requestSelection(languageModels.workout, user, () =>
          buildWorkoutPrompt(input),
        );
        const workout =
          modelIds.length > 0 ? requireWorkout(generateWorkout(input, modelIds)) : builtInWorkout;
        return addDraft(user.id, { workout, swappedOutExerciseIds: [] });
      }),
  );
}

export const swapDraftExercise = defineCallable(
  swapExerciseContract,
  { access: 'pro' },
  ({ input: { draftId, blockIndex }, user, now }) =>
    runWithAiUsage(user.id, 'workout', async () => {
      const draft = await requireDraft(user.id, draftId);
      const block = draft.workout.blocks[blockIndex];
      if (!block) throw new AppError('invalidInput', `blockIndex=${blockIndex} is out of range.`);
      const swappedOutExerciseIds = [
        ...new Set([...draft.swappedOutExerciseIds, block.exerciseId]),
      ];
      const input = {
        ...(await readGenerationInput(user, now)),
        previousExerciseIds: swappedOutExerciseIds,
      };
      const workout = requireWorkout(swapExercise(input, draft.workout, blockIndex));
      return addDraft(user.id, { workout, swappedOutExerciseIds });
    }),
);

export const saveGeneratedWorkout = defineCallable(
  saveGeneratedWorkoutContract,
  { access: 'pro' },
  async ({ input, user, now }) => {
    const { id, workout } = await requireDraft(user.id, input.draftId);
    const reference = getUserCollection<Workout>(user.id, 'workouts').doc(id);
    await runSerializedTransaction(reference, async (transaction) => {
      const editedAt = getNextEditedAt(now, (await transaction.get(reference)).data()?.editedAt);
      transaction.set(reference, { ...workout, id, origin: 'ai', createdAt: now, editedAt });
    });
    return { workoutId: id };
  },
);
