import type { ProductKind } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { IconTile } from '../ui';

export const PRODUCT_KIND_ICONS = {
  food: { icon: 'nutrition', color: 'success' },
  supplement: { icon: 'flask', color: 'info' },
} as const;

export function ProductIcon({ kind }: { kind: ProductKind }): ReactElement {
  return <IconTile {...PRODUCT_KIND_ICONS[kind]} />;
}
