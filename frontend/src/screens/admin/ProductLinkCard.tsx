import type { Product } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { ProductRow } from '../../components/products/ProductRow';
import { ListCard } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

export function ProductLinkCard({ product }: { product: Product }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ProductRow
        product={product}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      />
    </ListCard>
  );
}
