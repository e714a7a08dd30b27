import { z } from 'zod';
import { localDateSchema } from '../dates';

/** In sort order. */
export const TIERS = ['gold', 'silver', 'bronze', 'unverified'] as const;
export type Tier = (typeof TIERS)[number];

export const EVIDENCE_TYPES = ['labReport', 'certification'] as const;

export const tierEvidenceSchema = z.object({
  type: z.enum(EVIDENCE_TYPES),
  issuer: z.string().trim().min(1).max(80),
  date: localDateSchema,
});
export type TierEvidence = z.infer<typeof tierEvidenceSchema>;

/** Ascending ranks put Gold first and Unverified last. */
export function getTierRank(tier: Tier): number {
  return TIERS.indexOf(tier);
}

/** A flag takes precedence over any `evidence`. */
export function getTier(flagCount: number, evidence: TierEvidence | null): Tier {
  if (flagCount > 0) return 'unverified';
  if (!evidence) return 'bronze';
  return evidence.type === 'labReport' ? 'gold' : 'silver';
}
