import type { Product, TierEvidence } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '../../../components/products/ProductPicker';
import { ProductRow } from '../../../components/products/ProductRow';
import { EmptyState, FixedScreen, Header, PagedList, Section } from '../../../components/ui';
import { useProductsWithEvidenceQuery } from '../../../hooks/admin/useScoringTools';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

function formatEvidence(evidence: TierEvidence | null): string {
  return evidence ? `${evidence.issuer}\n${formatDate(evidence.date, 'fullDate')}` : '';
}

export function EvidenceScreen({ navigation }: ScreenProps<'AdminEvidence'>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'evidence' });
  const productsQuery = useProductsWithEvidenceQuery();
  const openEditor = ({ id }: Product): void =>
    navigation.navigate('AdminEvidenceEditor', { productId: id });
  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <ProductPicker onSelect={openEditor}>
        <PagedList
          query={productsQuery}
          header={<Section title={t('onFile')} />}
          empty={
            <EmptyState
              icon="ribbon"
              color="gold"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          }
          renderItem={(product) => (
            <ProductRow
              product={product}
              subtitle={formatEvidence(product.tierEvidence)}
              onPress={() => openEditor(product)}
            />
          )}
        />
      </ProductPicker>
    </FixedScreen>
  );
}
