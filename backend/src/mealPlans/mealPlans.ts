import { isMinor, type User } from '@fuelmark/domain/accounts';
import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import {
  listRecipeCandidates,
  type MealPlanFailure,
  type MealPlanInput,
  type MealPlanResult,
  planMeals,
  swapMeal,
} from '@fuelmark/domain/mealPlanning';
import {
  generateMealPlanContract,
  type MealPlan,
  type MealPlanContent,
  swapMealContract,
} from '@fuelmark/domain/mealPlans';
import { randomInt } from 'node:crypto';
import { type AiDependencies, requestSelection, type SelectionPrompt } from '../ai';
import { type Callable, defineCallable } from '../platform/callable';
import { getUserCollection, requireData } from '../platform/firestore';
import { runWithAiUsage } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';

const REASON_BY_CAUSE: Record<MealPlanFailure['cause'], ErrorReason> = {
  kcalOutOfRange: 'planKcalOutOfRange',
  tooFewRecipes: 'planTooFewRecipes',
  proteinTooHigh: 'planProteinTooHigh',
  proteinTooLow: 'planProteinTooLow',
  noAlternative: 'planNoAlternative',
};

const INSTRUCTIONS = [
  'You plan meals. For each of "dayCount" days, choose one of "recipes" for each of "daySlots".',
  'Return the ids in one list, in day order. Portions are scaled afterwards.',
  'Come close to the daily "targets", suit the goals and preferences, and vary the dinners.',
].join(' ');

function requirePlan({ plan, failure }: MealPlanResult): MealPlanContent {
  if (plan) return plan;
  const { cause, ...parameters } = failure;
  throw new AppError(REASON_BY_CAUSE[cause], `Planning failed with cause=${cause}.`, parameters);
}

function buildPlannerInput(user: User, now: number): Omit<MealPlanInput, 'request'> {
  return {
    profile: { goals: user.goals, isMinor: isMinor(user.birthYear, now) },
    seed: randomInt(2 ** 31),
  };
}

/** The consent sheet and docs/ai.md list what this prompt contains. It holds no free text. */
function buildPlanPrompt({ request, profile }: MealPlanInput): SelectionPrompt {
  const { dayCount, targets, preferences } = request;
  return {
    name: 'meal_plan_recipes',
    instructions: INSTRUCTIONS,
    text: JSON.stringify({
      dayCount,
      targets,
      preferences,
      goals: profile.goals,
      ...listRecipeCandidates(request, profile),
    }),
    maxTokens: 900,
  };
}

export function createGenerateMealPlan({ languageModels, modelSecrets }: AiDependencies): Callable {
  return defineCallable(
    generateMealPlanContract,
    { access: 'pro', secrets: modelSecrets },
    ({ input: { request, startDate }, user, now }) =>
      runWithAiUsage(user.id, 'plan', async () => {
        const input = { ...buildPlannerInput(user, now), request };
        // Runs first, so that an impossible request costs no model call.
        const builtInPlan = requirePlan(planMeals(input));
        const modelIds = await requestSelection(languageModels.plan, user, () =>
          buildPlanPrompt(input),
        );
        const modelPlan = modelIds.length > 0 ? planMeals(input, modelIds).plan : null;
        const reference = getUserCollection<MealPlan>(user.id, 'mealPlans').doc();
        const plan = {
          ...(modelPlan ?? builtInPlan),
          id: reference.id,
          userId: user.id,
          startDate,
          createdAt: now,
        };
        await reference.create(plan);
        return plan;
      }),
  );
}

export const swapPlannedMeal = defineCallable(
  swapMealContract,
  { access: 'pro' },
  ({ input: { planId, dayIndex, mealIndex }, user, now }) => {
    const reference = getUserCollection<MealPlan>(user.id, 'mealPlans').doc(planId);
    return runWithAiUsage(user.id, 'plan', () =>
      runSerializedTransaction(reference, async (transaction) => {
        const plan = requireData(await transaction.get(reference));
        if (!plan.days[dayIndex]?.meals[mealIndex]) {
          throw new AppError(
            'invalidInput',
            `No meal at dayIndex=${dayIndex}, mealIndex=${mealIndex}.`,
          );
        }
        const swapped = {
          ...plan,
          ...requirePlan(swapMeal({ ...buildPlannerInput(user, now), plan, dayIndex, mealIndex })),
        };
        transaction.set(reference, swapped);
        return swapped;
      }),
    );
  },
);
