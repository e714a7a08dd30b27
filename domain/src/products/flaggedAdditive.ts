import { z } from 'zod';
import { idSchema } from '../contracts';

export const REGULATORS = ['EU', 'CFIA', 'FDA'] as const;
export const MAX_SOURCE_COUNT = 6;

const regulatorySourceSchema = z.object({
  body: z.enum(REGULATORS),
  status: z.string().trim().min(1).max(200),
  citation: z.string().trim().min(1).max(300),
});
export type RegulatorySource = z.infer<typeof regulatorySourceSchema>;

/** Labels are split at brackets, colons and commas (except in `1,3-`), so a name holds none. */
const ingredientNameSchema = z
  .string()
  .trim()
  .max(80, { abort: true })
  .regex(/^(?=.*\p{L})(?:[^()[\]{}:;,]|(?<=\d),(?=\d)){2,}$/u, 'aliasInvalid');

export const flaggedAdditiveSchema = z.object({
  id: idSchema,
  /** Matches like an alias, without its part in parentheses. */
  name: z.string().trim().min(2).max(80),
  /** E or INS numbers without the prefix, such as `924a`. */
  codes: z.array(z.string().regex(/^\d{3,4}[a-z]?$/, 'additiveCodeInvalid')).max(10),
  aliases: z.array(ingredientNameSchema).max(100),
  /** Longer names that contain an alias but mean another substance, such as `citrus red 2`. */
  exclusions: z.array(ingredientNameSchema).max(30),
  sources: z.array(regulatorySourceSchema).min(1).max(MAX_SOURCE_COUNT),
  note: z.string().trim().min(1).max(200),
});
export type FlaggedAdditive = z.infer<typeof flaggedAdditiveSchema>;

export const FLAGGED_LIST_PATH = 'flaggedAdditives/current';

/** The whole list is one document: a refresh is one read, and a transaction locks one version. */
export interface FlaggedList {
  version: number;
  additives: FlaggedAdditive[];
  /** The ids that an admin saved or removed. Publishing the default list skips them. */
  editedIds: string[];
  /** The newest analyzer version for which a re-scoring of all products has started. */
  analyzerVersion: number;
  updatedAt: number;
}

/** The document `rescoringJobs/{id}`, one for each change that can affect scores. */
export interface RescoringJob {
  id: string;
  status: 'running' | 'done';
  /** The match keys whose products remain to be checked; null checks every product. */
  pendingKeys: string[] | null;
  /** The id of the last product checked by the current query. */
  cursor: string | null;
  /** Null until the first page. Products created later can take `checkedCount` past it. */
  candidateCount: number | null;
  checkedCount: number;
  changedCount: number;
  createdAt: number;
  updatedAt: number;
}
