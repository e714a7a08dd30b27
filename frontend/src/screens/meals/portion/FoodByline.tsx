import type { Food } from '@fuelmark/domain/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TierBadge } from '../../../components/products/TierBadge';
import { Button, Row, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

/** A product's tier and brand, and a link to its label. Renders nothing for another food. */
export function FoodByline({ food, onLeave }: { food: Food; onLeave: () => void }): ReactNode {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const { productId, tier, brand, flaggedIngredientIds } = food;
  if (productId === null || tier === null) return null;
  const flagCount = flaggedIngredientIds.length;
  return (
    <Row gap="sm" isWrapping style={styles.byline}>
      <TierBadge tier={tier} />
      <Text variant="caption" style={styles.brand}>
        {joinDetails(flagCount > 0 && t('entry.flagged', { count: flagCount }), brand)}
      </Text>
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
  brand: { flexGrow: 1 },
});
