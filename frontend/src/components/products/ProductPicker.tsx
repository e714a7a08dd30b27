import { getProductSearchPrefix, type Product } from '@fuelmark/domain/products';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductLookup } from '../../hooks/products/useProductLookup';
import { EmptyState, List, QueryView, SearchField, Toolbar } from '../ui';
import { ProductRow } from './ProductRow';

interface ProductPickerProps {
  autoFocus?: boolean;
  onSelect: (product: Product) => void;
  /** Shown until there is enough text to search for. */
  children: ReactNode;
}

/** A search by name or barcode, with its results. Put it in a FixedScreen. */
export function ProductPicker({ autoFocus, onSelect, children }: ProductPickerProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'productPicker' });
  const [searchText, setSearchText] = useState('');
  const results = useProductLookup(searchText);
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('label')}
          placeholder={t('placeholder')}
          autoFocus={autoFocus}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      {getProductSearchPrefix(searchText) === null ? (
        children
      ) : (
        <List
          items={results.data ?? []}
          renderItem={(product) => (
            <ProductRow product={product} onPress={() => onSelect(product)} />
          )}
          empty={
            <QueryView query={results}>
              {() => (
                <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} />
              )}
            </QueryView>
          }
        />
      )}
    </>
  );
}
