import type { Product } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { ListRow } from '../ui';
import { ProductIcon } from './ProductIcon';
import { TierBadge } from './TierBadge';

interface ProductRowProps {
  product: Product;
  /** Default: the brand. */
  subtitle?: string;
  onPress?: () => void;
}

export function ProductRow({ product, subtitle, onPress }: ProductRowProps): ReactElement {
  return (
    <ListRow
      title={product.name}
      subtitle={subtitle ?? product.brand}
      leading={<ProductIcon kind={product.kind} />}
      isDetailWide
      detail={<TierBadge tier={product.tier} />}
      onPress={onPress}
    />
  );
}
