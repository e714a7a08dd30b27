import { createAccountDataFunctions } from './accountData';
import { createSupportFunctions } from './support';
import { createAccountFunctions } from './accounts';
import { createProductFunctions } from './products';
import { createLabelFunctions, type LabelDependencies } from './labels';
import { createMealFunctions } from './meals';
import { createWorkoutFunctions } from './workouts';
import { createProFunctions, type ProDependencies } from './pro';
import { createMealPlanFunctions } from './mealPlans';
import { createCommunityFunctions } from './community';
import { createDirectoryFunctions } from './directory';
import { createMarketFunctions, createWebsiteWebhook, type WebhookSecret } from './market';
import { createTrainerFunctions } from './trainers';
import { createJobFunctions } from './jobs';
import type { FunctionMap } from './platform/callable';

export function createFunctions(
  dependencies: LabelDependencies & ProDependencies & { webhookSecret: WebhookSecret },
): FunctionMap {
  return {
    ...createAccountFunctions(),
    ...createAccountDataFunctions(),
    ...createSupportFunctions(),
    ...createProductFunctions(),
    ...createLabelFunctions(dependencies),
    ...createMealFunctions(),
    ...createWorkoutFunctions(),
    ...createProFunctions(dependencies),
    ...createMealPlanFunctions(dependencies),
    ...createCommunityFunctions(),
    ...createDirectoryFunctions(),
    ...createMarketFunctions(),
    websiteWebhook: createWebsiteWebhook(dependencies.webhookSecret),
    ...createTrainerFunctions(),
    ...createJobFunctions(),
  };
}
