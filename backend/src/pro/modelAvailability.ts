import { getModelAvailabilityContract } from '@fuelmark/domain/pro';
import type { AiDependencies } from '../ai';
import { type Callable, defineCallable } from '../platform/callable';

export function createGetModelAvailability({ languageModels }: AiDependencies): Callable {
  return defineCallable(getModelAvailabilityContract, { access: 'member' }, async () => ({
    workout: languageModels.workout !== null,
    plan: languageModels.plan !== null,
    photo: languageModels.photo !== null,
  }));
}
