import { toLocalDate } from '@fuelmark/domain/dates';
import { waitFor } from '@testing-library/react-native';
import { openFromProfile } from '../../support/app';
import { createUser, readDocument, TRAINER, writeDocument } from '../../support/server';
import { buildActiveLink, buildTestProgram, buildWeek } from '../../support/trainers';

export const TODAY = toLocalDate(Date.now());

export async function addClient(trainer, linkOverrides = {}) {
  const client = await createUser();
  const link = buildActiveLink(trainer, client, linkOverrides);
  await writeDocument(`clientLinks/${link.id}`, link);
  return client;
}

/** The program's only training day is its first, with the workout "Squat day". */
export async function createTrainerWithProgram() {
  const trainer = await createUser(TRAINER);
  const program = buildTestProgram(trainer.id, { weeks: [buildWeek('a------')] });
  await writeDocument(`programs/${program.id}`, program);
  return { trainer, program, assignment: { programId: program.id, startDate: TODAY } };
}

export const openDashboard = (user, device = undefined) =>
  openFromProfile(user, 'Trainer dashboard', device);

export function expectLink(trainer, client, expected) {
  return waitFor(
    async () =>
      expect(await readDocument(`clientLinks/${trainer.id}:${client.id}`)).toMatchObject(expected),
    { interval: 250 },
  );
}
