import { BODY_AREAS } from '@fuelmark/domain/accounts';
import { EXERCISES } from '@fuelmark/domain/exercises';
import { getModelAvailabilityContract } from '@fuelmark/domain/pro';
import {
  createFailingLanguageModel,
  createFakeLanguageModel,
} from '../../support/fakeLanguageModel';
import { createUser, expectRefusal, PRO } from '../../support/functions';
import { listExerciseIds, listViolations } from '../../support/workoutGeneration';
import { createProInvoker, generateDraft, REQUEST } from './proSupport';

const FORBIDDEN_IDS = EXERCISES.filter(
  ({ loadedAreas, equipment }) =>
    loadedAreas.includes('shoulders') || equipment.includes('barbell'),
).map(({ id }) => id);

function getFirstCandidateId(request) {
  return JSON.parse(request.text).candidates[0].id;
}

let user;
let model;
beforeEach(async () => {
  user = await createUser({ ...PRO, hasAiConsent: true });
  model = createFakeLanguageModel((request) => ({ ids: [getFirstCandidateId(request)] }));
});

test('builds the workout on the choice of the model', async () => {
  const draft = await generateDraft(user, { model });
  expect(draft.inputs.selector).toBe('model');
  expect(listExerciseIds(draft)).toContain(getFirstCandidateId(model.requests[0]));
});

test('drops forbidden and invented exercises from the reply', async () => {
  model = createFakeLanguageModel((request) => ({
    ids: [...FORBIDDEN_IDS, 'invented-exercise', getFirstCandidateId(request)],
  }));
  expect(listViolations(await generateDraft(user, { model }), REQUEST)).toEqual([]);
});

test('regenerates a different workout although the model repeats its reply', async () => {
  const first = await generateDraft(user, { model });
  const second = await generateDraft(user, { model, previousDraftId: first.id });
  expect(listExerciseIds(second)).not.toEqual(listExerciseIds(first));
});

test.each([
  ['fails', createFailingLanguageModel()],
  ['breaks the schema', createFakeLanguageModel(() => ({ text: 'Do some squats.' }))],
  ['names only forbidden exercises', createFakeLanguageModel(() => ({ ids: FORBIDDEN_IDS }))],
])('uses the built-in selector when the model %s', async (_description, faultyModel) => {
  expect((await generateDraft(user, { model: faultyModel })).inputs.selector).toBe('builtIn');
});

test('sends nothing to the model without consent', async () => {
  await generateDraft(await createUser(PRO), { model });
  expect(model.requests).toEqual([]);
});

test('sends nothing to the model for an impossible request', async () => {
  const generation = generateDraft(user, { model, soreAreas: BODY_AREAS });
  await expectRefusal(generation, 'workoutTooFewExercises');
  expect(model.requests).toEqual([]);
});

test('sends no user id, username or email to the model', async () => {
  await generateDraft(user, { model });
  const identifiers = new RegExp([user.id, user.username, user.email].join('|'));
  expect(JSON.stringify(model.requests[0])).not.toMatch(identifiers);
});

test.each([true, false])('reports that a model is configured: %s', async (hasModel) => {
  const invokeCallable = createProInvoker({ model: hasModel ? model : null });
  expect(await invokeCallable(getModelAvailabilityContract, user, {})).toEqual({
    workout: hasModel,
    plan: hasModel,
    photo: hasModel,
  });
});
