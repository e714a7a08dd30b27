import { z } from 'zod';
import { defineContract, emptySchema } from '../contracts';

const aiFeatureSchema = z.enum(['workout', 'plan', 'photo']);
export type AiFeature = z.infer<typeof aiFeatureSchema>;

/** The limit for one model request, with its retries. */
export const MODEL_TIMEOUT_SECONDS = 25;

/** For a function that calls a model: long enough to fall back after MODEL_TIMEOUT_SECONDS. */
export const AI_FUNCTION_TIMEOUT_SECONDS = MODEL_TIMEOUT_SECONDS + 15;

/** Tells for each feature whether the operator has configured a language model. */
export const getModelAvailabilityContract = defineContract({
  name: 'getModelAvailability',
  request: emptySchema,
  response: z.record(aiFeatureSchema, z.boolean()),
});
