import type { Listing } from '@fuelmark/domain/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../../components/products/TierBadge';
import {
  Badge,
  Card,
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
        <Card key={rowIndex} gap="sm" style={styles.skeletonCard}>
          <SkeletonBlock height={120} />
          <SkeletonBlock height={10} width="45%" />
          <SkeletonBlock height={14} width="80%" />
          <SkeletonBlock height={14} width="35%" />
        </Card>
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
  skeletonCard: { height: 224, padding: spacing.md },
  soldOutBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
