import { formatAmount, type PlannedMeal } from '@fuelmark/domain/mealPlans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MacroStrip } from '../../components/MacroStrip';
import { Button, Inset, Row, Section, Sheet, Text } from '../../components/ui';

interface RecipeSheetProps {
  meal: PlannedMeal;
  onAdd: () => unknown;
  onClose: () => void;
}

export function RecipeSheet({ meal, onAdd, onClose }: RecipeSheetProps): ReactElement {
  const { t } = useTranslation('mealPlans', { keyPrefix: 'recipe' });
  return (
    <Sheet title={meal.name} onClose={onClose}>
      <Inset>
        <MacroStrip macros={meal.macros} />
      </Inset>
      <Section title={t('ingredients')}>
        {meal.ingredients.map((ingredient) => (
          <Row key={ingredient.id} accessible gap="sm">
            <Text isFlexible>
              {ingredient.name}{' '}
              <Text variant="caption">{t('grams', { value: Math.ceil(ingredient.grams) })}</Text>
            </Text>
            <Text variant="bodyStrong">{formatAmount(ingredient)}</Text>
          </Row>
        ))}
      </Section>
      <Section title={t('steps', { minutes: meal.minutes })}>
        {meal.steps.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <Text variant="bodyStrong" color="accentText">
              {index + 1}
            </Text>
            <Text isFlexible>{step}</Text>
          </Row>
        ))}
      </Section>
      <Button icon="add" label={t('add')} onPress={onAdd} />
    </Sheet>
  );
}
