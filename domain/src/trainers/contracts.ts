import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { programContentSchema } from '../programs';
import { clientActivitySchema } from './clientActivity';
import { assignmentSchema, linkPartiesSchema, MAX_CLIENT_COUNT, sharingSchema } from './clientLink';
import { dashboardSchema } from './dashboard';

export const inviteClientContract = defineContract({
  name: 'inviteClient',
  request: z.object({ username: usernameSchema }),
  response: emptySchema,
});

export const acceptTrainerContract = defineContract({
  name: 'acceptTrainer',
  request: z.object({ trainerId: idSchema, sharing: sharingSchema, today: localDateSchema }),
  response: emptySchema,
});

export const setClientSharingContract = defineContract({
  name: 'setClientSharing',
  request: z.object({ trainerId: idSchema, sharing: sharingSchema }),
  response: emptySchema,
});

/** For either party. It also declines or withdraws an invitation. */
export const endClientLinkContract = defineContract({
  name: 'endClientLink',
  request: linkPartiesSchema,
  response: emptySchema,
});

export const getTrainerDashboardContract = defineContract({
  name: 'getTrainerDashboard',
  request: z.object({ today: localDateSchema }),
  response: dashboardSchema,
});

export const getClientActivityContract = defineContract({
  name: 'getClientActivity',
  request: z.object({ clientId: idSchema, today: localDateSchema }),
  response: clientActivitySchema,
});

export const saveProgramContract = defineContract({
  name: 'saveProgram',
  request: programContentSchema,
  response: emptySchema,
});

export const deleteProgramContract = defineContract({
  name: 'deleteProgram',
  request: z.object({ programId: idSchema }),
  response: emptySchema,
});

/** A null `assignment` removes the clients' program. */
export const assignProgramContract = defineContract({
  name: 'assignProgram',
  request: z.object({
    clientIds: z.array(idSchema).min(1).max(MAX_CLIENT_COUNT),
    assignment: assignmentSchema.nullable(),
  }),
  response: emptySchema,
});
