import { createClient, expectAllowed, expectDenied, seedDocument, TRAINER } from '../support/rules';
import { buildActiveLink, buildTestProgram } from '../support/trainers';

const PROGRAM_PATH = 'programs/program';

async function createAssignment(linkOverrides = {}) {
  const [trainer, client] = [await createClient(TRAINER), await createClient()];
  const link = buildActiveLink(trainer, client, {
    sharing: { includesMeals: true, includesSteps: true },
    assignment: { programId: 'program', startDate: '2027-03-01' },
    ...linkOverrides,
  });
  const linkPath = `clientLinks/${link.id}`;
  await seedDocument(linkPath, link);
  await seedDocument(PROGRAM_PATH, buildTestProgram(trainer.id, { id: 'program' }));
  return { trainer, client, linkPath };
}

describe.each(['trainer', 'client'])('the %s', (party) => {
  test('lists their own links', async () => {
    const { id, firestore } = (await createAssignment())[party];
    await expectAllowed(firestore.collection('clientLinks').where(`${party}Id`, '==', id).get());
  });

  test('cannot write the link', async () => {
    const { linkPath, ...parties } = await createAssignment({ state: 'invited' });
    await expectDenied(parties[party].firestore.doc(linkPath).update({ state: 'active' }));
  });

  test('reads the assigned program', async () => {
    await expectAllowed((await createAssignment())[party].firestore.doc(PROGRAM_PATH).get());
  });

  test('cannot write the program', async () => {
    await expectDenied(
      (await createAssignment())[party].firestore.doc(PROGRAM_PATH).update({ name: 'Mine' }),
    );
  });
});

test('a third party reads neither the link nor the program', async () => {
  const { linkPath } = await createAssignment();
  const { firestore } = await createClient(TRAINER);
  await expectDenied(firestore.doc(linkPath).get());
  await expectDenied(firestore.doc(PROGRAM_PATH).get());
});

test.each([
  ['without an assignment', { assignment: null }],
  [
    'while another one is assigned',
    { assignment: { programId: 'other', startDate: '2027-03-01' } },
  ],
  ['after the link ends', { state: 'ended' }],
])('a client cannot read the trainer’s program %s', async (_, linkOverrides) => {
  const { client } = await createAssignment(linkOverrides);
  await expectDenied(client.firestore.doc(PROGRAM_PATH).get());
});

test.each(['workoutLogs', 'mealEntries', 'dailySteps'])(
  'a trainer cannot read a client’s %s directly',
  async (name) => {
    const { trainer, client } = await createAssignment();
    await expectDenied(trainer.firestore.collection(`users/${client.id}/${name}`).get());
  },
);
