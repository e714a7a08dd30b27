import type { ProductChanges, ProductCorrection } from '@fuelmark/domain/products';
import { useTranslation } from 'react-i18next';
import {
  useApproveCorrectionMutation,
  useRejectCorrectionMutation,
  useRemoveProductMutation,
} from '../../../hooks/admin/useCorrections';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { showToast } from '../../../store/toast';

interface CorrectionActions {
  /** Null `changes` approve the reporter's proposal. */
  approveCorrection: (changes: ProductChanges | null) => void;
  rejectCorrection: () => void;
  removeProduct: () => void;
  isApproving: boolean;
  isRejecting: boolean;
  isRemoving: boolean;
}

export function useCorrectionActions(
  { id: correctionId, productId }: ProductCorrection,
  onResolve: () => void,
): CorrectionActions {
  const { t } = useTranslation(['admin', 'common']);
  const playHaptic = useHaptics();
  const approval = useApproveCorrectionMutation();
  const rejection = useRejectCorrectionMutation();
  const removal = useRemoveProductMutation();

  function finishReview(message: string): void {
    onResolve();
    showToast({ message });
  }

  return {
    approveCorrection: (changes) =>
      approval.mutate(
        { correctionId, changes },
        {
          onSuccess: ({ product: { name, tier } }) => {
            playHaptic('success');
            finishReview(t('corrections.approved', { name, tier: t(`common:tiers.${tier}`) }));
          },
        },
      ),
    rejectCorrection: () =>
      rejection.mutate(
        { correctionId },
        { onSuccess: () => finishReview(t('corrections.rejected')) },
      ),
    removeProduct: () =>
      removal.mutate({ productId }, { onSuccess: () => finishReview(t('corrections.removed')) }),
    isApproving: approval.isPending,
    isRejecting: rejection.isPending,
    isRemoving: removal.isPending,
  };
}
