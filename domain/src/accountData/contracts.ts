import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';

const exportPositionSchema = z.object({
  section: idSchema,
  /** The path of the last document exported from `section`. */
  afterPath: z
    .string()
    .max(1000, { abort: true })
    .regex(/^[^/]+\/[^/]+(\/[^/]+\/[^/]+)*$/)
    .nullable(),
});
export type ExportPosition = z.infer<typeof exportPositionSchema>;

/** Returns one page of one section. Follow `next` from the section `profile` to get everything. */
export const exportAccountDataContract = defineContract({
  name: 'exportAccountData',
  request: exportPositionSchema,
  response: z.object({
    documents: z.array(z.record(z.string(), z.unknown())),
    next: exportPositionSchema.nullable(),
  }),
  timeoutSeconds: 60,
});
export type ExportPage = z.infer<typeof exportAccountDataContract.response>;

/** Deactivates the account and starts its deletion. The caller must have just entered the password. */
export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  request: emptySchema,
  response: emptySchema,
});
