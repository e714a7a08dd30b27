import { type Portion, toServing } from '@fuelmark/domain/meals';
import {
  type NutritionFacts,
  nutritionFormSchema,
  toNutritionForm,
} from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NutritionFields } from '../../../components/forms/NutritionFields';
import { NutritionPanelReader } from '../../../components/products/NutritionPanelReader';
import { Button, Sheet } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useQueueNutrition } from '../../../hooks/products/usePendingNutrition';

interface MissingNutritionSheetProps {
  portion: Portion;
  onContinue: (portion: Portion) => void;
  onClose: () => void;
}

export function MissingNutritionSheet({
  portion,
  onContinue,
  onClose,
}: MissingNutritionSheetProps): ReactElement {
  const { t } = useTranslation('meals');
  const isOnline = useIsOnline();
  const queueNutrition = useQueueNutrition();
  const { control, formState, handleSubmit, reset } = useZodForm(
    nutritionFormSchema,
    toNutritionForm(null),
  );

  /** The entry keeps the values itself, so logging does not wait for the shared product's update. */
  function submitNutrition(nutrition: NutritionFacts): void {
    if (portion.productId) queueNutrition({ productId: portion.productId, nutrition });
    onContinue({ ...portion, ...toServing(nutrition) });
  }

  return (
    <Sheet
      title={portion.name}
      hasUnsavedInput={formState.isDirty}
      message={t('missingNutrition.message')}
      onClose={onClose}
    >
      {isOnline && (
        <NutritionPanelReader
          onRead={(facts) => reset(toNutritionForm(facts), { keepDefaultValues: true })}
        />
      )}
      <NutritionFields control={control} />
      <Button label={t('missingNutrition.submit')} onPress={handleSubmit(submitNutrition)} />
      <Button
        variant="link"
        label={t('missingNutrition.skip')}
        onPress={() => onContinue(portion)}
      />
    </Sheet>
  );
}
