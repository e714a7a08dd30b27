import { createClient, expectAllowed, expectDenied, seedDocument } from '../support/rules';
import { buildTestLog, buildTestWorkout } from '../support/workouts';

const LOG = buildTestLog({ id: 'record' });
const WORKOUT = buildTestWorkout({ id: 'record' });
const EXERCISE = {
  id: 'record',
  editedAt: 1,
  name: 'Sled push',
  tracking: 'reps',
  primaryMuscles: [],
  equipment: [],
};
const TOMBSTONE = { id: 'record', editedAt: 2, isDeleted: true };

async function createOwnedReference(collectionName, storedRecord = undefined) {
  const owner = await createClient();
  const path = `users/${owner.id}/${collectionName}/record`;
  if (storedRecord) await seedDocument(path, storedRecord);
  return owner.firestore.doc(path);
}

describe.each([
  ['workoutLogs', LOG],
  ['workouts', WORKOUT],
  ['customExercises', EXERCISE],
])('%s', (collectionName, record) => {
  test('the owner creates, reads, deletes and restores a record', async () => {
    const reference = await createOwnedReference(collectionName);
    await expectAllowed(reference.set(record));
    await expectAllowed(reference.get());
    await expectAllowed(reference.set(TOMBSTONE));
    await expectAllowed(reference.set({ ...record, editedAt: 3 }));
  });

  test('another member can neither read nor write it', async () => {
    const { path } = await createOwnedReference(collectionName, record);
    const reference = (await createClient()).firestore.doc(path);
    await expectDenied(reference.get());
    await expectDenied(reference.set(TOMBSTONE));
  });

  test('an unknown field is denied', async () => {
    await expectDenied((await createOwnedReference(collectionName)).set({ ...record, extra: 1 }));
  });
});

test.each([{ endedAt: 0 }, { date: 'today' }, { title: 'x'.repeat(201) }, { exercises: {} }])(
  'an invalid log is denied (case %#)',
  async (changes) => {
    await expectDenied((await createOwnedReference('workoutLogs')).set({ ...LOG, ...changes }));
  },
);

describe.each(['ai', 'program'])('a workout of origin %s', (origin) => {
  test('cannot be created by its owner', async () => {
    await expectDenied((await createOwnedReference('workouts')).set({ ...WORKOUT, origin }));
  });

  test('cannot be overwritten by its owner', async () => {
    const reference = await createOwnedReference('workouts', { ...WORKOUT, origin });
    await expectDenied(reference.set({ ...WORKOUT, editedAt: 2 }));
  });
});

test('the owner deletes a generated workout, but not a program’s', async () => {
  await expectAllowed(
    (await createOwnedReference('workouts', { ...WORKOUT, origin: 'ai' })).set(TOMBSTONE),
  );
  await expectDenied(
    (await createOwnedReference('workouts', { ...WORKOUT, origin: 'program' })).set(TOMBSTONE),
  );
});

test('only the owner reads an exercise summary', async () => {
  const reference = await createOwnedReference('exerciseSummaries');
  await expectAllowed(reference.get());
  await expectDenied((await createClient()).firestore.doc(reference.path).get());
});

test('the owner cannot write an exercise summary', async () => {
  await expectDenied((await createOwnedReference('exerciseSummaries')).set(TOMBSTONE));
});
