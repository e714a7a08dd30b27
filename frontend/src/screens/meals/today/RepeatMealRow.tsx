import { addLocalDays } from '@fuelmark/domain/dates';
import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../../components/ui';
import { useClientId } from '../../../hooks/app/useClientId';
import { useToday } from '../../../hooks/app/useClock';
import { useLogMeal } from '../../../hooks/meals/useLogMeal';
import { formatDate, joinDetails } from '../../../i18n/format';
import { formatKcal } from '../../../i18n/formatMeals';
import type { MealTarget } from '../../../navigation/params/meals';

interface RepeatMealRowProps {
  target: MealTarget;
  previousDayEntries: readonly MealEntry[];
}

export function RepeatMealRow({ target, previousDayEntries }: RepeatMealRowProps): ReactElement {
  const { t } = useTranslation('meals');
  const logMeal = useLogMeal();
  const clientId = useClientId();
  const isToday = target.date === useToday();
  const slot = t(`slotNames.${target.slot}`);
  return (
    <ListRow
      title={
        isToday
          ? t('today.repeatYesterday', { slot })
          : t('today.repeatWeekday', {
              slot,
              weekday: formatDate(addLocalDays(target.date, -1), 'weekday'),
            })
      }
      titleColor="accentText"
      subtitle={joinDetails(
        formatKcal(getDayTotals(previousDayEntries).macros.kcal),
        ...previousDayEntries.map(({ name }) => name),
      )}
      leading={<Icon name="repeat" color="accentText" size={22} />}
      onPress={() => logMeal(previousDayEntries, { ...target, clientId })}
    />
  );
}
