import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { formatKcal } from '../../../i18n/formatMeals';

interface DoneButtonProps {
  addedEntries: readonly MealEntry[];
  onPress: () => void;
}

export function DoneButton({ addedEntries, onPress }: DoneButtonProps): ReactElement {
  const { t } = useTranslation('meals');
  const kcal = formatKcal(getDayTotals(addedEntries).macros.kcal);
  return (
    <Button label={t('search.done', { count: addedEntries.length, kcal })} onPress={onPress} />
  );
}
