import { type FoodResult, shouldAskForNutrition } from '@fuelmark/domain/foodSearch';
import type { OwnFood, Portion } from '@fuelmark/domain/meals';
import type { MealSlot } from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/ui';
import { useClientId } from '../../../hooks/app/useClientId';
import { useLogMeal } from '../../../hooks/meals/useLogMeal';
import { formatMealTarget } from '../../../i18n/formatMeals';
import type { MealTarget } from '../../../navigation/params/meals';
import { useAppNavigation } from '../../../navigation/routes';
import { FoodByline } from '../portion/FoodByline';
import { PortionForm } from '../portion/PortionForm';
import { MissingNutritionSheet } from './MissingNutritionSheet';

export interface AddSheetProps {
  target: MealTarget;
  onAdded: () => void;
  onClose: () => void;
}

interface AddFoodSheetProps extends AddSheetProps {
  result: FoodResult;
  source?: Portion['source'];
  /** Adds a link that edits it. */
  ownFood?: OwnFood;
}

export function AddFoodSheet({
  result,
  source = 'search',
  ownFood,
  target,
  onAdded,
  onClose,
}: AddFoodSheetProps): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useAppNavigation();
  const logMeal = useLogMeal();
  const clientId = useClientId();
  const [completedPortion, setCompletedPortion] = useState<Portion | null>(null);
  const initialPortion = completedPortion ?? result.portion;

  async function addPortion(portion: Portion, slot: MealSlot): Promise<void> {
    if (await logMeal([{ ...portion, source }], { ...target, slot, clientId })) onAdded();
  }

  if (!completedPortion && shouldAskForNutrition(result)) {
    return (
      <MissingNutritionSheet
        portion={result.portion}
        onContinue={setCompletedPortion}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={initialPortion.name} onClose={onClose}>
      <FoodByline food={initialPortion} onLeave={onClose} />
      <PortionForm
        initialPortion={initialPortion}
        initialSlot={target.slot}
        getSubmitLabel={(slot) => t('addTo', { meal: formatMealTarget({ ...target, slot }) })}
        onSubmit={addPortion}
        renderActions={() =>
          ownFood && (
            <Button
              variant="link"
              icon="create-outline"
              label={t('ownFood.edit')}
              onPress={() => {
                onClose();
                navigation.navigate('OwnFood', { food: ownFood });
              }}
            />
          )
        }
      />
    </Sheet>
  );
}
