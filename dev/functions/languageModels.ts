import { type AiDependencies, createConfiguredModel } from '@fuelmark/backend/src/ai';

export function getDevelopmentModels(): AiDependencies['languageModels'] {
  const model = createConfiguredModel(process.env);
  return { workout: model, plan: model, photo: model };
}
