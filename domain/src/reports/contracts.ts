import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { REASONS_BY_TARGET_TYPE, REPORT_REASONS, reportTargetSchema } from './report';

/** A member's second report about the same target changes nothing. */
export const submitReportContract = defineContract({
  name: 'submitReport',
  request: reportTargetSchema
    .extend({ reason: z.enum(REPORT_REASONS) })
    .refine(({ targetType, reason }) => REASONS_BY_TARGET_TYPE[targetType].includes(reason), {
      path: ['reason'],
    }),
  response: emptySchema,
});
export type ReportRequest = z.infer<typeof submitReportContract.request>;

/** `keep` closes the report and restores a hidden post. `remove` deletes the target. */
export const resolveReportContract = defineContract({
  name: 'resolveReport',
  request: reportTargetSchema.extend({ decision: z.enum(['keep', 'remove']) }),
  response: emptySchema,
});
export type ReportResolution = z.infer<typeof resolveReportContract.request>;

export const setSuspensionContract = defineContract({
  name: 'setSuspension',
  request: z.object({ userId: idSchema, isSuspended: z.boolean() }),
  response: emptySchema,
});
