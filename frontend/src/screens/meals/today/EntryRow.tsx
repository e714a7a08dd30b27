import { getPortionMacros, mealEntriesCollection, type MealEntry } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TierBadge } from '../../../components/products/TierBadge';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { SyncMark } from '../../../components/SyncMark';
import { ListRow, SwipeToDelete, Text } from '../../../components/ui';
import { durations, heights } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { formatNumber, joinDetails } from '../../../i18n/format';
import { formatKcal, formatPortion } from '../../../i18n/formatMeals';

interface EntryRowProps {
  entry: MealEntry;
  onPress: () => void;
  onDelete: () => unknown;
}

export function EntryRow({ entry, onPress, onDelete }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const isCompact = useIsCompact();
  const { kcal, protein } = getPortionMacros(entry);
  const flagCount = entry.flaggedIngredientIds.length;
  const subtitle = joinDetails(
    formatPortion(entry),
    flagCount > 0
      ? t('entry.flagged', { count: flagCount })
      : protein !== null && t('entry.protein', { value: formatNumber(protein) }),
  );
  return (
    <Animated.View entering={FadeIn.duration(durations.short)}>
      <SwipeToDelete onDelete={onDelete}>
        {(actionProps) => (
          <ListRow
            title={entry.name}
            subtitle={subtitle}
            accessibilityHint={joinDetails(
              formatKcal(kcal),
              subtitle,
              entry.tier && t(`common:tiers.${entry.tier}`),
            )}
            leading={
              entry.photoKey !== null && (
                <StoredPhoto
                  mediaKey={entry.photoKey}
                  label={t('common:photo.attached')}
                  style={styles.photo}
                />
              )
            }
            isDetailWide
            detail={
              <>
                <SyncMark collectionName={mealEntriesCollection.name} recordId={entry.id} />
                {entry.tier && <TierBadge tier={entry.tier} />}
                <Text variant="bodyStrong">
                  {isCompact ? formatKcal(kcal) : formatNumber(kcal)}
                </Text>
              </>
            }
            onPress={onPress}
            {...actionProps}
          />
        )}
      </SwipeToDelete>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { width: heights.touchTarget, height: heights.touchTarget },
});
