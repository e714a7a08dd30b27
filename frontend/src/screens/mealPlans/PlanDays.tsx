import { addLocalDays, countDaysBetween } from '@fuelmark/domain/dates';
import { type MealPlan, sumPlannedMacros } from '@fuelmark/domain/mealPlans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MacroStrip } from '../../components/MacroStrip';
import { Badge, Card, Row, SegmentedControl, Stack, Text } from '../../components/ui';
import { useToday } from '../../hooks/app/useClock';
import { useSwapMealMutation } from '../../hooks/mealPlans/useMealPlan';
import { useProGate } from '../../hooks/pro/useProGate';
import { formatDate, formatNumber } from '../../i18n/format';
import { PlannedMealCard } from './PlannedMealCard';

export function PlanDays({ plan }: { plan: MealPlan }): ReactElement {
  const { t } = useTranslation(['mealPlans', 'common']);
  const todayIndex = countDaysBetween(plan.startDate, useToday());
  const [dayIndex, setDayIndex] = useState(plan.days[todayIndex] ? todayIndex : 0);
  const { runWithPro } = useProGate();
  const swap = useSwapMealMutation();
  const meals = plan.days[dayIndex]?.meals ?? [];
  const { restrictions, targets } = plan.request;
  return (
    <Stack>
      {plan.days.length > 1 && (
        <SegmentedControl
          options={[...plan.days.keys()]}
          getLabel={(index) => formatDate(addLocalDays(plan.startDate, index), 'weekdayShort')}
          value={dayIndex}
          onChange={setDayIndex}
        />
      )}
      <Card>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="label" role="heading">
            {t('dayTotal')}
          </Text>
          <Row gap="xs" isWrapping style={styles.restrictions}>
            {restrictions.map((restriction) => (
              <Badge
                key={restriction}
                color="success"
                label={t(`common:restrictions.${restriction}`)}
              />
            ))}
          </Row>
        </Row>
        <MacroStrip macros={sumPlannedMacros(meals)} />
      </Card>
      {meals.map((meal, mealIndex) => (
        <PlannedMealCard
          key={meal.recipeId}
          meal={meal}
          canSwap={!swap.isPending}
          isSwapping={
            swap.isPending &&
            swap.variables.dayIndex === dayIndex &&
            swap.variables.mealIndex === mealIndex
          }
          onSwap={() => runWithPro(() => swap.mutate({ planId: plan.id, dayIndex, mealIndex }))}
        />
      ))}
      <Text variant="caption" align="center">
        {t('footnote', {
          kcal: formatNumber(targets.kcal),
          protein: formatNumber(targets.protein),
        })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ restrictions: { maxWidth: '100%' } });
