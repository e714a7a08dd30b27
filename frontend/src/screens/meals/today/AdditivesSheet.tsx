import { findAdditive } from '@fuelmark/domain/additives';
import {
  type AdditiveOccurrence,
  listAdditiveOccurrences,
  type MealEntry,
} from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, ListRow, Section, Sheet, Stack, Text } from '../../../components/ui';
import { useFlaggedListQuery } from '../../../hooks/products/useProducts';
import { joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

interface AdditivesSheetProps {
  entries: readonly MealEntry[];
  onClose: () => void;
}

export function AdditivesSheet({ entries, onClose }: AdditivesSheetProps): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const flaggedAdditives = useFlaggedListQuery().data?.additives ?? [];
  const occurrences = listAdditiveOccurrences(entries);
  const sections = [
    { title: t('additives.flagged'), items: occurrences.filter(({ isFlagged }) => isFlagged) },
    { title: t('additives.other'), items: occurrences.filter(({ isFlagged }) => !isFlagged) },
  ].filter(({ items }) => items.length > 0);

  function openProduct(productId: string): void {
    onClose();
    navigation.navigate('ProductDetail', { productId });
  }

  function renderRow({
    additiveId,
    isFlagged,
    entries: sources,
  }: AdditiveOccurrence): ReactElement {
    const additive =
      flaggedAdditives.find(({ id }) => id === additiveId) ?? findAdditive(additiveId);
    const productId = sources[0]?.productId;
    return (
      <ListRow
        key={additiveId}
        title={additive?.name ?? t('additives.unlisted', { id: additiveId })}
        subtitle={t('additives.source', {
          names: joinDetails(...new Set(sources.map(({ name }) => name))),
        })}
        leading={
          <IconTile
            icon={isFlagged ? 'flag' : 'beaker'}
            color={isFlagged ? 'danger' : 'info'}
            size={38}
          />
        }
        detail={
          sources.length > 1 && (
            <Text variant="bodyStrong">
              {t('additives.occurrences', { count: sources.length })}
            </Text>
          )
        }
        hasChevron
        onPress={productId ? () => openProduct(productId) : undefined}
      />
    );
  }

  return (
    <Sheet title={t('additives.title')} onClose={onClose}>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <Stack gap="none">{items.map(renderRow)}</Stack>
        </Section>
      ))}
      {sections.length === 0 ? (
        <EmptyState
          icon="beaker-outline"
          color="info"
          title={t('additives.emptyTitle')}
          message={t('additives.scope')}
        />
      ) : (
        <Text variant="caption">{t('additives.scope')}</Text>
      )}
    </Sheet>
  );
}
