import type { Listing } from '@fuelmark/domain/listings';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { PRODUCT_KIND_ICONS } from '../../components/products/ProductIcon';
import { StoredPhoto } from '../../components/StoredPhoto';
import { Icon } from '../../components/ui';
import { getTint, radii } from '../../constants/theme';

const VARIANTS = {
  thumbnail: { iconSize: 24, frame: { width: 56, height: 56, borderRadius: radii.input } },
  card: { iconSize: 48, frame: { aspectRatio: 4 / 3, borderRadius: 0 } },
  hero: { iconSize: 72, frame: { aspectRatio: 3 / 2, borderRadius: radii.card } },
} satisfies Record<string, { iconSize: number; frame: ViewStyle }>;

interface ListingImageProps {
  listing: Listing;
  variant: keyof typeof VARIANTS;
}

/** The listing's photo or, without one, the icon of its kind. */
export function ListingImage({ listing, variant }: ListingImageProps): ReactElement {
  const { t } = useTranslation('market');
  const { iconSize, frame } = VARIANTS[variant];
  const style = [frame, listing.stock === 0 && styles.soldOut];
  if (listing.photoKey) {
    const label = t('item.photo', { name: listing.name });
    return <StoredPhoto mediaKey={listing.photoKey} label={label} style={style} />;
  }
  const { icon, color } = PRODUCT_KIND_ICONS[listing.kind];
  return (
    <LinearGradient
      colors={[getTint(color, 0.26), getTint(color, 0.08)]}
      style={[styles.iconFrame, style]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  iconFrame: { alignItems: 'center', justifyContent: 'center' },
  soldOut: { opacity: 0.45 },
});
