import { createClient, expectAllowed, expectDenied, PRO } from '../support/rules';

test('only the owner reads meal plans, on any plan', async () => {
  const owner = await createClient();
  await expectAllowed(owner.firestore.collection(`users/${owner.id}/mealPlans`).get());
  await expectDenied(
    (await createClient(PRO)).firestore.collection(`users/${owner.id}/mealPlans`).get(),
  );
});

test('a Pro member cannot write a meal plan', async () => {
  const owner = await createClient(PRO);
  await expectDenied(owner.firestore.doc(`users/${owner.id}/mealPlans/plan`).set({ days: [] }));
});
