import type { Listing } from '@fuelmark/domain/listings';
import type { ReactElement } from 'react';
import { TierBadge } from '../../components/products/TierBadge';
import { ListRow } from '../../components/ui';
import { joinDetails } from '../../i18n/format';
import { formatMoney } from '../../i18n/formatMoney';
import { formatStock } from './formatStock';
import { ListingImage } from './ListingImage';

interface ListingRowProps {
  listing: Listing;
  onPress: () => void;
}

export function ListingRow({ listing, onPress }: ListingRowProps): ReactElement {
  const { name, price, currency, stock, tier } = listing;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatMoney(price, currency), formatStock(stock))}
      leading={<ListingImage listing={listing} variant="thumbnail" />}
      isDetailWide
      detail={<TierBadge tier={tier} />}
      onPress={onPress}
    />
  );
}
