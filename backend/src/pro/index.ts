import type { AiDependencies } from '../ai';
import type { FunctionMap } from '../platform/callable';
import {
  createGenerateWorkout,
  saveGeneratedWorkout,
  swapDraftExercise,
} from './generatedWorkouts';
import { createGetModelAvailability } from './modelAvailability';
import { createVerifyPurchase } from './purchases';
import type { PurchaseVerifier } from './purchaseVerifier';

export interface ProDependencies extends AiDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function createProFunctions(dependencies: ProDependencies): FunctionMap {
  return {
    verifyPurchase: createVerifyPurchase(dependencies.purchaseVerifier),
    getModelAvailability: createGetModelAvailability(dependencies),
    generateWorkout: createGenerateWorkout(dependencies),
    swapExercise: swapDraftExercise,
    saveGeneratedWorkout,
  };
}
