import { getProductSearchPrefix } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '../../../components/products/ProductIcon';
import { TierBadge } from '../../../components/products/TierBadge';
import {
  Button,
  EmptyState,
  FixedScreen,
  Header,
  List,
  ListRow,
  QueryView,
  SearchField,
  SkeletonRows,
  Toolbar,
} from '../../../components/ui';
import { useProductSearch } from '../../../hooks/products/useProducts';
import type { ScreenProps } from '../../../navigation/routes';

export function ChooseProductScreen({
  navigation,
}: ScreenProps<'AdminListingProduct'>): ReactElement {
  const { t } = useTranslation('market');
  const [searchText, setSearchText] = useState('');
  const search = useProductSearch(searchText);
  const emptyTextKey = getProductSearchPrefix(searchText) === null ? 'search' : 'noMatch';
  return (
    <FixedScreen
      header={<Header title={t('adminListings.chooseProduct')} />}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('adminListings.createProduct')}
          onPress={() => navigation.replace('AdminListingNewProduct')}
        />
      }
    >
      <Toolbar>
        <SearchField
          label={t('adminListings.searchProducts')}
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <List
        items={search.data ?? []}
        renderItem={(product) => (
          <ListRow
            title={product.name}
            subtitle={product.brand}
            leading={<ProductIcon kind={product.kind} />}
            detail={<TierBadge tier={product.tier} />}
            onPress={() => navigation.replace('AdminListingEditor', { productId: product.id })}
          />
        )}
        empty={
          <QueryView query={search}>
            {() =>
              search.isSearching ? (
                <SkeletonRows />
              ) : (
                <EmptyState
                  icon="search"
                  title={t(`adminListings.${emptyTextKey}Title`)}
                  message={t(`adminListings.${emptyTextKey}Message`)}
                />
              )
            }
          </QueryView>
        }
      />
    </FixedScreen>
  );
}
