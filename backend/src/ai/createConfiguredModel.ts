import { SECOND_MS } from '@fuelmark/domain/dates';
import { MODEL_TIMEOUT_SECONDS } from '@fuelmark/domain/pro';
import { z } from 'zod';
import { createChatCompletionsModel } from './chatCompletionsModel';
import type { LanguageModel } from './languageModel';

const environmentSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_MODEL: z.string().min(1),
  AI_API_KEY: z.string().trim().optional(),
});

/** Returns the operator's model, or null if `environment` has no AI_BASE_URL. */
export function createConfiguredModel(
  environment: Record<string, string | undefined>,
): LanguageModel | null {
  if (!environment.AI_BASE_URL) return null;
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  return createChatCompletionsModel({
    baseUrl: data.AI_BASE_URL,
    modelName: data.AI_MODEL,
    apiKey: data.AI_API_KEY ?? null,
    timeoutMs: MODEL_TIMEOUT_SECONDS * SECOND_MS,
  });
}
