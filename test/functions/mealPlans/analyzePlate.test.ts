import { createMealPlanFunctions } from '@fuelmark/backend/src/mealPlans';
import { analyzePlateContract } from '@fuelmark/domain/plates';
import {
  buildAiDependencies,
  createFailingLanguageModel,
  createFakeLanguageModel,
} from '../../support/fakeLanguageModel';
import { createInvoker, createUser, expectRefusal, PRO } from '../../support/functions';
import { SAMPLE_PLATE_REPLY } from '../../support/samplePlate';

const [CHICKEN] = SAMPLE_PLATE_REPLY.items;
const createModel = (items) => createFakeLanguageModel(() => ({ items }));

async function analyzePlate(model, hasAiConsent = true) {
  const invokeCallable = createInvoker(createMealPlanFunctions(buildAiDependencies(model)));
  return invokeCallable(analyzePlateContract, await createUser({ ...PRO, hasAiConsent }), {
    jpegBase64: '/9j/',
  });
}

test("the model's items are returned", async () => {
  expect(await analyzePlate(createModel([CHICKEN]))).toEqual({ items: [CHICKEN] });
});

test.each([
  ['plateWithoutFood', createModel([])],
  ['plateImplausible', createModel([{ ...CHICKEN, grams: 5 }])],
  ['modelFailed', createFailingLanguageModel()],
  ['modelNotConfigured', null],
])('the failure %s is reported by its reason', async (reason, model) => {
  await expectRefusal(analyzePlate(model), reason);
});

test('without consent the photo does not reach the model', async () => {
  const model = createModel([CHICKEN]);
  await expectRefusal(analyzePlate(model, false), 'aiConsentRequired');
  expect(model.requests).toEqual([]);
});
