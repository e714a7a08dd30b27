import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '../../../components/products/ProductPicker';
import { Button, EmptyState, FixedScreen, Header } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';

export function ChooseProductScreen({
  navigation,
}: ScreenProps<'AdminListingProduct'>): ReactElement {
  const { t } = useTranslation('market', { keyPrefix: 'adminListings' });
  return (
    <FixedScreen
      header={<Header title={t('chooseProduct')} />}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('createProduct')}
          onPress={() => navigation.replace('AdminListingNewProduct')}
        />
      }
    >
      <ProductPicker
        autoFocus
        onSelect={({ id }) => navigation.replace('AdminListingEditor', { productId: id })}
      >
        <EmptyState icon="search" title={t('searchTitle')} message={t('searchMessage')} />
      </ProductPicker>
    </FixedScreen>
  );
}
