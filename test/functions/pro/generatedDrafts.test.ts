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

function swapExercise({ id }, blockIndex = mainIndex, caller = user) {
  return invokeCallable(swapExerciseContract, caller, { draftId: id, blockIndex });
}

function saveDraft({ id }, caller = user) {
  return invokeCallable(saveGeneratedWorkoutContract, caller, { draftId: id });
}

const readWorkouts = () => readCollection(`users/${user.id}/workouts`);

describe('a swap', () => {
  it('changes only the chosen block', async () => {
    const { blocks } = await swapExercise(draft);
    expect(blocks[mainIndex].exerciseId).not.toBe(draft.blocks[mainIndex].exerciseId);
    expect(blocks.toSpliced(mainIndex, 1)).toEqual(draft.blocks.toSpliced(mainIndex, 1));
  });

  it('keeps every constraint of the request', async () => {
    expect(listViolations(await swapExercise(draft), REQUEST)).toEqual([]);
  });

  it('does not bring back the exercise that the last swap removed', async () => {
    const { blocks } = await swapExercise(await swapExercise(draft));
    expect(blocks[mainIndex].exerciseId).not.toBe(draft.blocks[mainIndex].exerciseId);
  });

  it('refuses a blockIndex past the last block', async () => {
    await expectRefusal(swapExercise(draft, draft.blocks.length), 'invalidInput');
  });

  it('is refused to a free user', async () => {
    await expectRefusal(swapExercise(draft, mainIndex, await createUser()), 'proPlanRequired');
  });
});

describe('saving', () => {
  it('does not happen unasked', async () => {
    expect(await readWorkouts()).toEqual([]);
  });

  it('stores the draft with its swaps as a workout of origin ai', async () => {
    const swappedDraft = await swapExercise(draft);
    await saveDraft(swappedDraft);
    const [workout] = await readWorkouts();
    expect(workoutSchema.parse(workout)).toMatchObject({ ...swappedDraft, origin: 'ai' });
  });

  it('ignores workout content in the request', async () => {
    const input = { draftId: draft.id, title: 'Edited', blocks: draft.blocks.slice(0, 1) };
    await invokeCallable(saveGeneratedWorkoutContract, user, input);
    expect(await readWorkouts()).toMatchObject([{ title: draft.title, blocks: draft.blocks }]);
  });

  it('stores one workout when it is requested twice', async () => {
    await Promise.all([saveDraft(draft), saveDraft(draft)]);
    expect(await readWorkouts()).toHaveLength(1);
  });

  it('wins over a deletion from a device whose clock is ahead', async () => {
    const tombstone = { id: draft.id, editedAt: Date.now() + DAY_MS, isDeleted: true };
    await writeDocument(`users/${user.id}/workouts/${draft.id}`, tombstone);
    await saveDraft(draft);
    expect((await readWorkouts())[0].editedAt).toBeGreaterThan(tombstone.editedAt);
  });

  it('works for the draft on screen after the response to Regenerate was lost', async () => {
    await generateDraft(user, { previousDraftId: draft.id });
    await saveDraft(draft);
    expect(await readWorkouts()).toMatchObject([{ blocks: draft.blocks }]);
  });

  it('refuses a draft that five newer ones have replaced', async () => {
    await Promise.all(Array.from({ length: 5 }, () => generateDraft(user)));
    await expectRefusal(saveDraft(draft), 'workoutDraftExpired');
  });

  it('refuses the draft of another user', async () => {
    await expectRefusal(saveDraft(draft, await createUser(PRO)), 'workoutDraftExpired');
  });

  it('is refused to a free user', async () => {
    await expectRefusal(saveDraft(draft, await createUser()), 'proPlanRequired');
  });
});
