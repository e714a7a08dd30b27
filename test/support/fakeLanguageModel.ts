import type { AiDependencies, LanguageModel, ModelRequest } from '@fuelmark/backend/src/ai';
import { AppError } from '@fuelmark/domain/errors';

interface FakeLanguageModel extends LanguageModel {
  requests: ModelRequest<unknown>[];
}

/** Answers with `getReply`. Like the real adapter, it fails on a reply that breaks the schema. */
export function createFakeLanguageModel(
  getReply: (request: ModelRequest<unknown>) => unknown,
): FakeLanguageModel {
  const requests: ModelRequest<unknown>[] = [];
  return {
    requests,
    async generateJson(request) {
      requests.push(request);
      const result = request.schema.safeParse(await getReply(request));
      if (!result.success) throw new AppError('modelFailed', 'The reply breaks the schema.');
      return result.data;
    },
  };
}

export function createFailingLanguageModel(): FakeLanguageModel {
  return createFakeLanguageModel(() => {
    throw new AppError('modelFailed', 'The model server returned status=500.');
  });
}

/** Uses `model` for every feature. */
export function buildAiDependencies(model: LanguageModel | null = null): AiDependencies {
  return { languageModels: { workout: model, plan: model, photo: model }, modelSecrets: [] };
}
