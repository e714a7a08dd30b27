import { createClient, expectAllowed, expectDenied, PRO, seedDocument } from '../support/rules';

test('a Pro user cannot write the drafts that Save copies from', async () => {
  const { id, firestore } = await createClient(PRO);
  await expectDenied(firestore.doc(`users/${id}/generatedDrafts/recent`).set({ drafts: [] }));
});

test('a client cannot claim a purchase', async () => {
  const { id, firestore } = await createClient();
  await expectDenied(firestore.doc('purchaseClaims/claim').set({ id: 'claim', userId: id }));
});

test('a client cannot release its purchase for a second account', async () => {
  const { id, firestore } = await createClient(PRO);
  await seedDocument('purchaseClaims/claim', { id: 'claim', userId: id });
  await expectDenied(firestore.doc('purchaseClaims/claim').delete());
});

test('a saved workout stays readable after the plan expires', async () => {
  const entitlements = { pro: { expiresAt: 1 }, trainer: null };
  const { id, firestore } = await createClient({ entitlements });
  await seedDocument(`users/${id}/workouts/saved`, { id: 'saved', origin: 'ai' });
  await expectAllowed(firestore.doc(`users/${id}/workouts/saved`).get());
});
