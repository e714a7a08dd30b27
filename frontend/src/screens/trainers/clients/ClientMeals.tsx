import { MEAL_SLOTS } from '@fuelmark/domain/nutrition';
import { type MealDay, RECENT_DAY_COUNT } from '@fuelmark/domain/trainers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MacroStrip } from '../../../components/MacroStrip';
import { Card, EmptyState, Stack, Text } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';

export function ClientMeals({ days }: { days: readonly MealDay[] }): ReactNode {
  const { t } = useTranslation(['trainers', 'common']);
  const today = useToday();
  if (days.length === 0) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={t('client.noMeals', { count: RECENT_DAY_COUNT })}
      />
    );
  }
  return days.map(({ date, macros, foods }) => (
    <Card key={date}>
      <Text variant="cardTitle" role="heading">
        {formatRelativeDate(date, today)}
      </Text>
      <MacroStrip macros={macros} />
      {MEAL_SLOTS.map((slot) => {
        const names = foods.filter((food) => food.slot === slot).map(({ name }) => name);
        return (
          names.length > 0 && (
            <Stack key={slot} gap="none">
              <Text variant="label">{t(`common:mealSlots.${slot}`)}</Text>
              <Text>{joinDetails(...names)}</Text>
            </Stack>
          )
        );
      })}
    </Card>
  ));
}
