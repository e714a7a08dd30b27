import { countByProcessingLevel, type MealEntry } from '@fuelmark/domain/meals';
import { PROCESSING_LEVELS } from '@fuelmark/domain/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatStrip, Text } from '../../../components/ui';
import { formatNumber } from '../../../i18n/format';

/** Renders nothing when no entry has a label. */
export function ProcessingCard({ entries }: { entries: readonly MealEntry[] }): ReactNode {
  const { t } = useTranslation('meals');
  const unratedCount = countByProcessingLevel(entries, null);
  if (unratedCount === entries.length) return null;
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {t('processing.title')}
      </Text>
      <StatStrip
        stats={PROCESSING_LEVELS.map((level) => {
          const entryCount = countByProcessingLevel(entries, level);
          return {
            value: formatNumber(entryCount),
            label: t('processing.level', { level }),
            color: entryCount > 0 ? 'info' : 'secondaryText',
          };
        })}
      />
      <Text variant="caption">
        {t('processing.scale')}{' '}
        {unratedCount > 0 && t('processing.unrated', { count: unratedCount })}
      </Text>
    </Card>
  );
}
