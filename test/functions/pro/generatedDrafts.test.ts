import { DAY_MS } from '@fuelmark/domain/dates';
import { saveGeneratedWorkoutContract, swapExerciseContract } from '@fuelmark/domain/pro';
import { workoutSchema } from '@fuelmark/domain/workouts';
import {
  createUser,
  expectRefusal,
  PRO,
  readCollection,
  writeDocument,
} from '../../support/functions';
import { listViolations } from '../../support/workoutGeneration';
import { generateDraft, invokeCallable, REQUEST } from './proSupport';

let user;
let draft;
let mainIndex;
beforeEach(async () => {
  user = await createUser(PRO);
  draft = await generateDraft(user);
  mainIndex = draft.blocks.findIndex(({ section }) => section === 'main');
});

function swapExercise({ id }, blockIndex = mainIndex) {
  return invokeCallable(swapExerciseContract, user, { draftId: id, blockIndex });
}

function saveDraft({ id }, caller = user) {
  return invokeCallable(saveGeneratedWorkoutContract, caller, { draftId: id });
}

const readWorkouts = () => readCollection(`users/${user.id}/workouts`);

describe('a swap', () => {
  test('changes only the chosen block', async () => {
    const { blocks } = await swapExercise(draft);
    expect(blocks[mainIndex].exerciseId).not.toBe(draft.blocks[mainIndex].exerciseId);
    expect(blocks.toSpliced(mainIndex, 1)).toEqual(draft.blocks.toSpliced(mainIndex, 1));
  });

  test('keeps every constraint of the request', async () => {
    expect(listViolations(await swapExercise(draft), REQUEST)).toEqual([]);
  });

  test('does not bring back the exercise that the last swap removed', async () => {
    const { blocks } = await swapExercise(await swapExercise(draft));
    expect(blocks[mainIndex].exerciseId).not.toBe(draft.blocks[mainIndex].exerciseId);
  });

  test('refuses a blockIndex past the last block', async () => {
    await expectRefusal(swapExercise(draft, draft.blocks.length), 'invalidInput');
  });
});

describe('saving', () => {
  test('does not happen unasked', async () => {
    expect(await readWorkouts()).toEqual([]);
  });

  test('stores the draft with its swaps as a workout of origin ai', async () => {
    const swappedDraft = await swapExercise(draft);
    await saveDraft(swappedDraft);
    const [workout] = await readWorkouts();
    expect(workoutSchema.parse(workout)).toMatchObject({ ...swappedDraft, origin: 'ai' });
  });

  test('ignores workout content in the request', async () => {
    const input = { draftId: draft.id, title: 'Edited', blocks: draft.blocks.slice(0, 1) };
    await invokeCallable(saveGeneratedWorkoutContract, user, input);
    expect(await readWorkouts()).toMatchObject([{ title: draft.title, blocks: draft.blocks }]);
  });

  test('stores one workout when it is requested twice', async () => {
    await Promise.all([saveDraft(draft), saveDraft(draft)]);
    expect(await readWorkouts()).toHaveLength(1);
  });

  test('wins over a deletion from a device whose clock is ahead', async () => {
    const tombstone = { id: draft.id, editedAt: Date.now() + DAY_MS, isDeleted: true };
    await writeDocument(`users/${user.id}/workouts/${draft.id}`, tombstone);
    await saveDraft(draft);
    expect((await readWorkouts())[0].editedAt).toBeGreaterThan(tombstone.editedAt);
  });

  test('works for the draft on screen after the response to Regenerate was lost', async () => {
    await generateDraft(user, { previousDraftId: draft.id });
    await saveDraft(draft);
    expect(await readWorkouts()).toMatchObject([{ blocks: draft.blocks }]);
  });

  test('refuses a draft that five newer ones have replaced', async () => {
    await Promise.all(Array.from({ length: 5 }, () => generateDraft(user)));
    await expectRefusal(saveDraft(draft), 'workoutDraftExpired');
  });

  test('refuses the draft of another user', async () => {
    await expectRefusal(saveDraft(draft, await createUser(PRO)), 'workoutDraftExpired');
  });
});
