import type { PlannedMeal } from '@fuelmark/domain/mealPlans';
import { buildFood, buildPortion } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, Text, Touchable } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useToday } from '../../hooks/app/useClock';
import { useLogMeal } from '../../hooks/meals/useLogMeal';
import { joinDetails } from '../../i18n/format';
import { formatKcal } from '../../i18n/formatMeals';
import { MacroLine } from './MacroLine';
import { RecipeSheet } from './RecipeSheet';

interface PlannedMealCardProps {
  meal: PlannedMeal;
  canSwap: boolean;
  isSwapping: boolean;
  onSwap: () => void;
}

export function PlannedMealCard({
  meal,
  canSwap,
  isSwapping,
  onSwap,
}: PlannedMealCardProps): ReactElement {
  const { t } = useTranslation(['mealPlans', 'common']);
  const today = useToday();
  const logMeal = useLogMeal();
  const [isShowingRecipe, setIsShowingRecipe] = useState(false);
  const { name, slot, macros } = meal;
  const slotName = t(`common:mealSlots.${slot}`);

  async function addToLog(): Promise<void> {
    setIsShowingRecipe(false);
    await logMeal([buildPortion(buildFood({ name, macros }), 'plan')], { date: today, slot });
  }

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Touchable
          label={name}
          accessibilityHint={joinDetails(slotName, formatKcal(macros.kcal))}
          onPress={() => setIsShowingRecipe(true)}
          style={styles.summary}
        >
          <Text variant="label">{slotName}</Text>
          <Text variant="row">{name}</Text>
          <MacroLine macros={macros} />
        </Touchable>
        <IconButton
          icon="swap-horizontal"
          variant="muted"
          label={t('swap', { name })}
          isLoading={isSwapping}
          isDisabled={!canSwap}
          onPress={onSwap}
        />
        <IconButton icon="add" variant="tinted" label={t('log', { name })} onPress={addToLog} />
      </Row>
      {isShowingRecipe && (
        <RecipeSheet meal={meal} onAdd={addToLog} onClose={() => setIsShowingRecipe(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2, paddingRight: spacing.md },
  summary: { flex: 1, gap: spacing.xxs },
});
