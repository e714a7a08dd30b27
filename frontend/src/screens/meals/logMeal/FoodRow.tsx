import type { LocalDate } from '@fuelmark/domain/dates';
import type { FoodResult } from '@fuelmark/domain/foodSearch';
import { getPortionMacros } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TierBadge } from '../../../components/products/TierBadge';
import { Badge, IconButton, ListRow } from '../../../components/ui';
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
  const { portion, lastLoggedDate } = result;
  const { kcal } = getPortionMacros(portion);
  return (
    <ListRow
      title={portion.name}
      subtitle={joinDetails(
        portion.brand,
        formatPortion(portion),
        kcal !== null && formatKcal(kcal),
        portion.tier === null && lastLoggedDate && formatRelativeDate(lastLoggedDate, today),
      )}
      detail={
        addedCount > 0 ? (
          <Badge
            icon="checkmark"
            color="success"
            label={t('search.addedCount', { count: addedCount })}
          />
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
