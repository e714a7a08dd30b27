import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import type { AiFeature } from '@fuelmark/domain/pro';
import type { z } from 'zod';

export interface ModelRequest<Output> {
  /** Names `schema` for the server: letters, digits and underscores. */
  name: string;
  instructions: string;
  text: string;
  jpegBase64?: string;
  schema: z.ZodType<Output>;
  maxTokens: number;
}

export interface LanguageModel {
  /** Resolves to a reply that satisfies `request.schema`, or throws `modelFailed`. */
  generateJson<Output>(request: ModelRequest<Output>): Promise<Output>;
}

export interface AiDependencies {
  languageModels: Record<AiFeature, LanguageModel | null>;
  /** The `secrets` option of each function that calls a model. */
  modelSecrets: string[];
}

/** Returns `model` if the user's data may go to it. For a feature that has no built-in selector. */
export function requireModel(
  model: LanguageModel | null,
  user: Pick<User, 'hasAiConsent'>,
): LanguageModel {
  if (!model) throw new AppError('modelNotConfigured', 'AI_BASE_URL is not set.');
  if (!user.hasAiConsent) throw new AppError('aiConsentRequired', 'hasAiConsent is false.');
  return model;
}
