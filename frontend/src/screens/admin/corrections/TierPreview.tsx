import { applyProductChanges } from '@fuelmark/domain/ingredients';
import type { Product, ProductChanges } from '@fuelmark/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TierBadge } from '../../../components/products/TierBadge';
import { ListCard, ListRow, Notice } from '../../../components/ui';
import { useCurrentFlaggedListQuery } from '../../../hooks/admin/useScoringTools';

interface TierPreviewProps {
  product: Product;
  changes: ProductChanges;
}

/** The tier that `product` gets if `changes` are approved. */
export function TierPreview({ product, changes }: TierPreviewProps): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'corrections' });
  const flaggedList = useCurrentFlaggedListQuery().data;
  if (!flaggedList) return null;
  const corrected = applyProductChanges(product, changes, { flaggedList, now: product.updatedAt });
  const flagNames = flaggedList.additives
    .filter(({ id }) => corrected.flaggedIngredientIds.includes(id))
    .map(({ name }) => name);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('tierAfter')}
          subtitle={flagNames.join(', ')}
          isDetailWide
          detail={<TierBadge tier={corrected.tier} />}
        />
      </ListCard>
      {product.tierEvidence && !corrected.tierEvidence && (
        <Notice
          icon="warning"
          color="warning"
          message={t('evidenceVoided', { issuer: product.tierEvidence.issuer })}
        />
      )}
    </>
  );
}
