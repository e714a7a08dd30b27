import { createTrainerFunctions } from '@fuelmark/backend/src/trainers';
import { toLocalDate } from '@fuelmark/domain/dates';
import {
  acceptTrainerContract,
  assignProgramContract,
  DEFAULT_SHARING,
  endClientLinkContract,
  getClientActivityContract,
  getTrainerDashboardContract,
  inviteClientContract,
  saveProgramContract,
} from '@fuelmark/domain/trainers';
import {
  createInvoker,
  createUser,
  readDocument,
  TRAINER,
  writeDocument,
} from '../../support/functions';
import { buildTestProgram } from '../../support/trainers';

export const invokeCallable = createInvoker(createTrainerFunctions());
export const TODAY = toLocalDate(Date.now());
export const FULL_SHARING = { includesMeals: true, includesSteps: true };

export const inviteClient = (trainer, { username }) =>
  invokeCallable(inviteClientContract, trainer, { username });

export const acceptTrainer = (client, trainer, sharing = DEFAULT_SHARING) =>
  invokeCallable(acceptTrainerContract, client, { trainerId: trainer.id, sharing, today: TODAY });

export const endLink = (caller, { trainer, client }) =>
  invokeCallable(endClientLinkContract, caller, { trainerId: trainer.id, clientId: client.id });

export const readLink = ({ trainer, client }) =>
  readDocument(`clientLinks/${trainer.id}:${client.id}`);

export const readDashboard = (trainer, today = TODAY) =>
  invokeCallable(getTrainerDashboardContract, trainer, { today });

export const readActivity = ({ trainer, client }) =>
  invokeCallable(getClientActivityContract, trainer, { clientId: client.id, today: TODAY });

export const assignProgram = (trainer, program, clients, startDate = TODAY) =>
  invokeCallable(assignProgramContract, trainer, {
    clientIds: clients.map(({ id }) => id),
    assignment: program && { programId: program.id, startDate },
  });

export async function createInvitation(existingTrainer = undefined) {
  const trainer = existingTrainer ?? (await createUser(TRAINER));
  const client = await createUser();
  await inviteClient(trainer, client);
  return { trainer, client };
}

export async function createLink({ trainer = undefined, sharing = DEFAULT_SHARING } = {}) {
  const parties = await createInvitation(trainer);
  await acceptTrainer(parties.client, parties.trainer, sharing);
  return parties;
}

export async function saveProgram(trainer, overrides = {}) {
  const program = buildTestProgram(trainer.id, overrides);
  await invokeCallable(saveProgramContract, trainer, program);
  return program;
}

export const updateUser = (user, changes) =>
  writeDocument(`users/${user.id}`, { ...user, ...changes });
