import type { Food } from '@fuelmark/domain/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TierBadge } from '../../../components/products/TierBadge';
import { Button, Row, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/app/useHasLargeText';
import { joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

/** A product's tier and brand, and a link to its label. Renders nothing for another food. */
export function FoodByline({ food, onLeave }: { food: Food; onLeave: () => void }): ReactNode {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { productId, tier, brand, flaggedIngredientIds } = food;
  if (productId === null || tier === null) return null;
  const flagCount = flaggedIngredientIds.length;
  return (
    <Row gap="sm" isWrapping={hasLargeText} style={styles.byline}>
      <Row gap="sm" isWrapping isFlexible={!hasLargeText} style={styles.details}>
        <TierBadge tier={tier} />
        <Text variant="caption">
          {joinDetails(flagCount > 0 && t('entry.flagged', { count: flagCount }), brand)}
        </Text>
      </Row>
      <Button
        variant="link"
        label={t('portion.viewProduct')}
        onPress={() => {
          onLeave();
          navigation.navigate('ProductDetail', { productId });
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  byline: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  details: { maxWidth: '100%', rowGap: spacing.xs, paddingVertical: spacing.xs },
});
