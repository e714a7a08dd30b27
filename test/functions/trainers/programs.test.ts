import { addLocalDays } from '@fuelmark/domain/dates';
import { MAX_PROGRAM_COUNT } from '@fuelmark/domain/programs';
import { deleteProgramContract } from '@fuelmark/domain/trainers';
import {
  createUser,
  expectRefusal,
  readCollection,
  TRAINER,
  writeDocument,
} from '../../support/functions';
import { buildWeek } from '../../support/trainers';
import { logWorkout } from '../../support/userDocuments';
import { buildTestBlock, buildTestSet, PUSH_UP, SQUAT } from '../../support/workouts';
import {
  assignProgram,
  createInvitation,
  createLink,
  invokeCallable,
  readActivity,
  readLink,
  saveProgram,
  TODAY,
} from './trainerSupport';

const deleteProgram = (trainer, { id }) =>
  invokeCallable(deleteProgramContract, trainer, { programId: id });

async function createAssignment() {
  const parties = await createLink();
  const program = await saveProgram(parties.trainer);
  await assignProgram(parties.trainer, program, [parties.client]);
  return { ...parties, program };
}

test('saving a program again replaces it', async () => {
  const trainer = await createUser(TRAINER);
  const { id } = await saveProgram(trainer);
  await saveProgram(trainer, { id, name: 'Renamed' });
  expect(await readCollection('programs')).toMatchObject([
    { id, name: 'Renamed', trainerId: trainer.id },
  ]);
});

test('a new program is refused at the program limit', async () => {
  const trainer = await createUser(TRAINER);
  await Promise.all(
    Array.from({ length: MAX_PROGRAM_COUNT }, (_, index) =>
      writeDocument(`programs/${index}`, { trainerId: trainer.id }),
    ),
  );
  await expectRefusal(saveProgram(trainer), 'programLimitReached');
});

test.each([
  ['overwrite', ({ trainer }, { id }) => saveProgram(trainer, { id })],
  ['delete', ({ trainer }, program) => deleteProgram(trainer, program)],
  ['assign', ({ trainer, client }, program) => assignProgram(trainer, program, [client])],
])('a trainer cannot %s another trainer’s program', async (_, sendRequest) => {
  const program = await saveProgram(await createUser(TRAINER));
  await expectRefusal(sendRequest(await createLink(), program), 'permissionDenied');
});

test('one request assigns a program to several clients', async () => {
  const { trainer, client } = await createLink();
  const { client: otherClient } = await createLink({ trainer });
  const program = await saveProgram(trainer);
  const startDate = addLocalDays(TODAY, 3);
  await assignProgram(trainer, program, [client, otherClient], startDate);
  const expected = { assignment: { programId: program.id, startDate } };
  expect(await readCollection('clientLinks')).toMatchObject([expected, expected]);
});

test('nobody is assigned if one of the clients has not accepted', async () => {
  const { trainer, client } = await createLink();
  const { client: invitee } = await createInvitation(trainer);
  await expectRefusal(
    assignProgram(trainer, await saveProgram(trainer), [client, invitee]),
    'clientLinkInactive',
  );
  expect(await readLink({ trainer, client })).toMatchObject({ assignment: null });
});

test.each([-3, 40])('a start date %i days from today is refused', async (dayCount) => {
  const { trainer, client, program } = await createAssignment();
  await expectRefusal(
    assignProgram(trainer, program, [client], addLocalDays(TODAY, dayCount)),
    'startDateOutOfRange',
  );
});

test('a null assignment removes a client’s program', async () => {
  const parties = await createAssignment();
  await assignProgram(parties.trainer, null, [parties.client]);
  expect(await readLink(parties)).toMatchObject({ state: 'active', assignment: null });
});

test('deleting a program removes it from its clients', async () => {
  const { program, ...parties } = await createAssignment();
  await deleteProgram(parties.trainer, program);
  expect(await readLink(parties)).toMatchObject({ state: 'active', assignment: null });
});

const EDITED_CONTENT = {
  workouts: [{ id: 'a', title: 'Push-ups', blocks: [buildTestBlock(PUSH_UP)] }],
  weeks: [buildWeek('-a-----')],
};

test.each([
  ['editing', (trainer, { id }) => saveProgram(trainer, { id, ...EDITED_CONTENT })],
  ['deleting', deleteProgram],
])('%s a program never changes a completed log', async (_, changeProgram) => {
  const { program, ...parties } = await createAssignment();
  const log = await logWorkout(parties.client, {
    title: 'Squat day',
    workoutId: 'a',
    exercises: [{ ...SQUAT, sets: [buildTestSet(135, 5)] }],
  });
  await changeProgram(parties.trainer, program);
  expect((await readActivity(parties)).logs).toEqual([log]);
});
