import type { User } from '@fuelmark/domain/accounts';
import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { extendsProPlan, verifyPurchaseContract } from '@fuelmark/domain/pro';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Billing, StoreEntitlement } from '../../services/billing/billing';
import { callFunction } from '../../services/firebase/callFunction';
import { showToast } from '../../store/toast';
import { useUser } from '../accounts/useUser';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';

const TRANSIENT_REASONS: ErrorReason[] = ['offline', 'timeout', 'rateLimited', 'internal'];

/** Finds a purchase or renewal that the store has charged to `user` and the server lacks. */
async function findUnverifiedPurchase(
  billing: Billing,
  user: User,
): Promise<StoreEntitlement | null> {
  const entitlement = await billing.getEntitlement();
  if (entitlement?.userId !== user.id) return null;
  return extendsProPlan(entitlement, user, Date.now()) ? entitlement : null;
}

/** The store has charged by now, so a transient failure must not read as a failed purchase. */
function throwVerificationError(error: AppError): never {
  if (!TRANSIENT_REASONS.includes(error.reason)) throw error;
  throw new AppError('purchaseUnverified', `verifyPurchase failed with reason=${error.reason}.`);
}

function useVerifyPurchase(): (entitlement: StoreEntitlement) => Promise<unknown> {
  const { functions } = useSession();
  return ({ receipt }) => callFunction(functions, verifyPurchaseContract, { receipt });
}

export function useProPriceQuery(): UseQueryResult<string> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['proPrice'], queryFn: () => billing.getMonthlyPrice('pro') });
}

/** A cancelled purchase succeeds without a change. A retry never charges a second time. */
export function usePurchaseProMutation(): UseMutationResult<void, Error, void> {
  const { billing } = useServices();
  const user = useUser();
  const verifyPurchase = useVerifyPurchase();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async () => {
      const entitlement =
        (await findUnverifiedPurchase(billing, user)) ??
        (await billing.purchasePlan('pro', user.id));
      if (entitlement) await verifyPurchase(entitlement).catch(throwVerificationError);
    },
  });
}

export function useRestorePurchasesMutation(
  options: Pick<UseMutationOptions, 'meta'> = {},
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('pro');
  const { billing } = useServices();
  const verifyPurchase = useVerifyPurchase();
  return useMutation({
    ...options,
    mutationFn: async () => {
      const entitlement = await billing.restorePurchases();
      if (!entitlement) throw new AppError('purchaseNotFound', 'restorePurchases returned null.');
      await verifyPurchase(entitlement);
    },
    onSuccess: () => showToast({ message: t('upgrade.activated') }),
  });
}

/**
 * Completes an interrupted purchase and reports renewals. It is a query, so that it runs at the
 * start, on a reconnection and on a return to the foreground.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const user = useUser();
  const verifyPurchase = useVerifyPurchase();
  useQuery({
    queryKey: ['purchaseSync'],
    staleTime: 0,
    queryFn: async () => {
      const entitlement = await findUnverifiedPurchase(billing, user);
      return entitlement && verifyPurchase(entitlement);
    },
  });
}
