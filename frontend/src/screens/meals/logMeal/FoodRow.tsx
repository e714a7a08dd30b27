import type { LocalDate } from '@fuelmark/domain/dates';
import type { FoodResult } from '@fuelmark/domain/foodSearch';
import { getPortionMacros } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TierBadge } from '../../../components/products/TierBadge';
import { Badge, IconButton, ListRow } from '../../../components/ui';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';
import { formatKcal, formatPortion } from '../../../i18n/formatMeals';

interface FoodRowProps {
  result: FoodResult;
  today: LocalDate;
  /** How often the food was logged since the screen opened. */
  addedCount: number;
  onOpen: (result: FoodResult) => void;
  onAdd: (result: FoodResult) => void;
}

export function FoodRow({ result, today, addedCount, onOpen, onAdd }: FoodRowProps): ReactElement {
  const { t } = useTranslation('meals');
  const isCompact = useIsCompact();
  const { portion, lastLoggedDate } = result;
  const { kcal } = getPortionMacros(portion);
  const addedLabel = addedCount > 0 && t('search.addedCount', { count: addedCount });
  const description = joinDetails(
    portion.brand,
    formatPortion(portion),
    kcal !== null && formatKcal(kcal),
    portion.tier === null && lastLoggedDate && formatRelativeDate(lastLoggedDate, today),
  );
  // A compact row would grow by a badge and move the rows below it, so it changes its subtitle.
  return (
    <ListRow
      title={portion.name}
      titleColor={addedLabel && isCompact ? 'success' : 'text'}
      subtitle={addedLabel && isCompact ? addedLabel : description}
      isDetailWide
      detail={
        addedLabel && !isCompact ? (
          <Badge icon="checkmark" color="success" label={addedLabel} />
        ) : (
          portion.tier && <TierBadge tier={portion.tier} />
        )
      }
      trailing={
        <IconButton
          icon="add"
          variant="tinted"
          label={t('search.add', { name: portion.name })}
          onPress={() => onAdd(result)}
        />
      }
      onPress={() => onOpen(result)}
    />
  );
}
