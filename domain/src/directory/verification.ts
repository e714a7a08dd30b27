import { z } from 'zod';
import { defineContract, emptySchema, idSchema, timestampSchema } from '../contracts';
import { mediaKeySchema } from '../media';
import {
  PROFILE_TYPES,
  profileDetailsSchema,
  type ProfileType,
  type VerificationState,
} from './profile';

/** The document `verificationRequests/{userId}`. Only the applicant and admins read it. */
export interface VerificationRequest {
  id: string;
  username: string;
  type: ProfileType;
  name: string;
  credentials: string;
  evidencePhotoKey: string;
  state: VerificationState;
  /** Set while `state` is rejected. */
  rejection: { reason: string; isRevocation: boolean } | null;
  submittedAt: number;
}

export const applicationSchema = profileDetailsSchema.extend({
  type: z.enum(PROFILE_TYPES),
  name: z.string().trim().min(2).max(60),
  credentials: z.string().trim().min(1).max(1000),
});
export type Application = z.infer<typeof applicationSchema>;

/** Replaces the caller's pending or rejected application, if there is one. */
export const applyForVerificationContract = defineContract({
  name: 'applyForVerification',
  request: applicationSchema.extend({ evidencePhotoKey: mediaKeySchema }),
  response: emptySchema,
});
export type ApplicationRequest = z.infer<typeof applyForVerificationContract.request>;

export const rejectionReasonSchema = z.string().trim().min(1).max(300);

/** `submittedAt` names the version that the admin saw. A newer application refuses the review. */
const reviewedVersionSchema = z.object({ userId: idSchema, submittedAt: timestampSchema });

export const reviewVerificationContract = defineContract({
  name: 'reviewVerification',
  request: z.discriminatedUnion('decision', [
    reviewedVersionSchema.extend({ decision: z.literal('approve') }),
    reviewedVersionSchema.extend({
      decision: z.enum(['reject', 'revoke']),
      reason: rejectionReasonSchema,
    }),
  ]),
  response: emptySchema,
});
export type VerificationReview = z.infer<typeof reviewVerificationContract.request>;
