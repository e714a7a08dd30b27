import { type Product, TIERS } from '@fuelmark/domain/products';
import { LinearGradient } from 'expo-linear-gradient';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, durations, getTint, radii, spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { formatDate } from '../../i18n/format';
import { Icon, IconTile, ListRow, Sheet, Stack, Text, Touchable } from '../ui';
import { TIER_ICONS } from './TierBadge';

function describeTierReason(
  { flaggedIngredientIds, tierEvidence }: Product,
  t: TFunction<['scan', 'common']>,
): string {
  if (flaggedIngredientIds.length > 0)
    return t('tier.flagged', { count: flaggedIngredientIds.length });
  if (!tierEvidence) return t('tier.noFlags');
  return t(`tier.${tierEvidence.type}`, {
    issuer: tierEvidence.issuer,
    date: formatDate(tierEvidence.date, 'fullDate'),
  });
}

export function TierCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const [isExplaining, setIsExplaining] = useState(false);
  const hasLargeText = useHasLargeText();
  const { tier } = product;
  const tierName = t(`common:tiers.${tier}`);
  const reason = describeTierReason(product, t);
  return (
    <Animated.View entering={FadeIn.duration(durations.fill)}>
      <Touchable
        label={`${tierName}. ${reason}`}
        accessibilityHint={t('tier.explanationTitle')}
        onPress={() => setIsExplaining(true)}
      >
        <LinearGradient
          colors={[getTint(tier, 0.22), getTint(tier, 0.08)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.card, { borderColor: getTint(tier, 0.4) }]}
        >
          <Stack
            align="center"
            justify="center"
            style={[styles.icon, { backgroundColor: colors[tier] }]}
          >
            <Icon name={TIER_ICONS[tier]} size={26} color="onAccent" />
          </Stack>
          <Stack gap="none" isFlexible>
            <Text variant="heading" color={tier}>
              {tierName}
            </Text>
            <Text>{reason}</Text>
          </Stack>
          {!hasLargeText && (
            <Icon name="information-circle-outline" size={22} color="secondaryText" />
          )}
        </LinearGradient>
      </Touchable>
      {isExplaining && (
        <Sheet title={t('tier.explanationTitle')} onClose={() => setIsExplaining(false)}>
          <Stack gap="none">
            {TIERS.map((listedTier) => (
              <ListRow
                key={listedTier}
                title={t(`common:tiers.${listedTier}`)}
                titleColor={listedTier}
                subtitle={t(`tier.explanations.${listedTier}`)}
                leading={<IconTile icon={TIER_ICONS[listedTier]} color={listedTier} isRound />}
              />
            ))}
          </Stack>
          <Text variant="caption">{t('tier.listScope')}</Text>
        </Sheet>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  icon: { width: 52, height: 52, borderRadius: radii.full },
});
