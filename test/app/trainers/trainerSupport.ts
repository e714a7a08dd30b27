import { toLocalDate } from '@fuelmark/domain/dates';
import { expectDocument, openFromProfile } from '../../support/app';
import { createUser, TRAINER, writeDocument } from '../../support/server';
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
  return expectDocument(`clientLinks/${trainer.id}:${client.id}`, expected);
}
