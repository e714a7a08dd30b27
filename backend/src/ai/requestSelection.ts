import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { z } from 'zod';
import type { LanguageModel, ModelRequest } from './languageModel';

const selectionSchema = z.object({ ids: z.array(z.string()) });

export type SelectionPrompt = Omit<ModelRequest<unknown>, 'schema' | 'jpegBase64'>;

/**
 * Asks `model` for catalog ids, which the caller must check against its candidates.
 * Returns none without a model, without consent or after a model failure.
 */
export async function requestSelection(
  model: LanguageModel | null,
  user: Pick<User, 'hasAiConsent'>,
  buildPrompt: () => SelectionPrompt,
): Promise<string[]> {
  if (!model || !user.hasAiConsent) return [];
  try {
    return (await model.generateJson({ ...buildPrompt(), schema: selectionSchema })).ids;
  } catch (error) {
    if (error instanceof AppError && error.reason === 'modelFailed') return [];
    throw error;
  }
}
