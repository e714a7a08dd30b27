import type { Listing } from '@fuelmark/domain/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../../components/products/TierBadge';
import {
  Badge,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
  TouchableCard,
} from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/format';
import { formatMoney } from '../../i18n/formatMoney';
import { ListingImage } from './ListingImage';

const SKELETON_CARD_HEIGHT = 224;

interface ListingCardProps {
  listing: Listing;
  onPress: () => void;
}

export function ListingCard({ listing, onPress }: ListingCardProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const price = formatMoney(listing.price, listing.currency);
  const isSoldOut = listing.stock === 0;
  return (
    <TouchableCard
      label={joinDetails(
        listing.name,
        listing.brand,
        price,
        t(`common:tiers.${listing.tier}`),
        isSoldOut && t('stock.soldOut'),
      )}
      onPress={onPress}
      style={styles.card}
    >
      <ListingImage listing={listing} variant="card" />
      {isSoldOut && (
        <View style={styles.soldOutBadge}>
          <Badge label={t('stock.soldOut')} />
        </View>
      )}
      <Stack gap="sm" justify="space-between" style={styles.details}>
        <Stack gap="xxs">
          <Text variant="caption" numberOfLines={1}>
            {listing.brand}
          </Text>
          <Text variant="row" numberOfLines={2}>
            {listing.name}
          </Text>
        </Stack>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="cardTitle">{price}</Text>
          <TierBadge tier={listing.tier} />
        </Row>
      </Stack>
    </TouchableCard>
  );
}

export function ListingGridSkeleton(): ReactElement {
  const column = (
    <Stack isFlexible>
      {[0, 1, 2].map((rowIndex) => (
        <SkeletonBlock key={rowIndex} height={SKELETON_CARD_HEIGHT} />
      ))}
    </Stack>
  );
  return (
    <Skeleton>
      <Row>
        {column}
        {column}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.none, padding: spacing.none, overflow: 'hidden' },
  details: { flexGrow: 1, padding: spacing.md },
  soldOutBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
