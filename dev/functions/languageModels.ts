import { type AiDependencies, createConfiguredModel } from '@fuelmark/backend/src/ai';
import { createFakeLanguageModel } from '../../test/support/fakeLanguageModel';
import { SAMPLE_PLATE_REPLY } from '../../test/support/samplePlate';

/** Only plate photos get the fake, because the other features have a built-in selector. */
export function getDevelopmentModels(): AiDependencies['languageModels'] {
  const model = createConfiguredModel(process.env);
  return {
    workout: model,
    plan: model,
    photo: model ?? createFakeLanguageModel(() => SAMPLE_PLATE_REPLY),
  };
}
