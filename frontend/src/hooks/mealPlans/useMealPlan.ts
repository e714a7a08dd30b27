import {
  generateMealPlanContract,
  type MealPlan,
  type MealPlanRequest,
  swapMealContract,
} from '@fuelmark/domain/mealPlans';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { fetchLatestMealPlan } from '../../services/mealPlans/mealPlanQueries';
import { PERSISTED } from '../../services/storage/persistQueries';
import { useToday } from '../app/useClock';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { useAiConsent } from '../pro/useAiConsent';

const LATEST_PLAN_KEY = [PERSISTED, 'latestMealPlan'];

export function useLatestMealPlanQuery(): UseQueryResult<MealPlan | null> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: LATEST_PLAN_KEY,
    queryFn: () => fetchLatestMealPlan(firestore, userId),
  });
}

export function useGenerateMealPlanMutation(): UseMutationResult<MealPlan, Error, MealPlanRequest> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  const startDate = useToday();
  const requestConsent = useAiConsent('plan');
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (request) => {
      await requestConsent();
      return callFunction(functions, generateMealPlanContract, { request, startDate });
    },
    onSuccess: (plan) => queryClient.setQueryData(LATEST_PLAN_KEY, plan),
  });
}

export function useSwapMealMutation(): CallableMutation<typeof swapMealContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(swapMealContract, {
    onSuccess: (plan) => queryClient.setQueryData(LATEST_PLAN_KEY, plan),
  });
}
