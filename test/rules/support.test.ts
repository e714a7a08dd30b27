import { ADMIN, createClient, expectAllowed, expectDenied } from '../support/rules';

test('only an admin reads support tickets', async () => {
  await expectAllowed((await createClient(ADMIN)).firestore.collection('supportTickets').get());
  await expectDenied((await createClient()).firestore.collection('supportTickets').get());
});

test('no client writes a support ticket', async () => {
  await expectDenied(
    (await createClient(ADMIN)).firestore.doc('supportTickets/ticket').set({ status: 'closed' }),
  );
});
