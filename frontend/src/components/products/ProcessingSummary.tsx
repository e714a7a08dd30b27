import { PROCESSING_LEVELS, type Product } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, Columns, Row, Text } from '../ui';

export function ProcessingSummary({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('scan');
  const { processingLevel, additiveCount } = product;
  return (
    <Columns weights={[5, 3]}>
      <Card accessible gap="sm" style={styles.tile}>
        <Row justify="space-between" gap="xs" isWrapping>
          <Text variant="caption">{t('detail.processing')}</Text>
          <Text variant="captionStrong">
            {t('detail.processingLevel', { level: processingLevel })}
          </Text>
        </Row>
        <Row gap="xs">
          {PROCESSING_LEVELS.map((level) => (
            <View key={level} style={[styles.segment, level <= processingLevel && styles.filled]} />
          ))}
        </Row>
      </Card>
      <Card accessible style={styles.tile}>
        <Row gap="sm" isWrapping style={styles.count}>
          <Text variant="figure">{additiveCount}</Text>
          <Text variant="caption">{t('detail.additiveUnit', { count: additiveCount })}</Text>
        </Row>
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  count: { rowGap: spacing.none },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.track },
  filled: { backgroundColor: colors.info },
});
