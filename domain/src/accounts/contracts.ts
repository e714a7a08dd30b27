import { z } from 'zod';
import { defineContract, emptySchema } from '../contracts';
import { usernameSchema } from './credentials';

export const checkUsernameContract = defineContract({
  name: 'checkUsername',
  request: z.object({ username: usernameSchema }),
  response: z.object({ isAvailable: z.boolean() }),
});

/** Creates the signed-in user's document. Idempotent, so an interrupted sign-up can repeat it. */
export const createAccountContract = defineContract({
  name: 'createAccount',
  request: z.object({ username: usernameSchema }),
  response: emptySchema,
});
