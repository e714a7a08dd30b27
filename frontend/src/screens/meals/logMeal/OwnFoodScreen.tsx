import { type OwnFood, ownFoodSchema, ownFoodsCollection } from '@fuelmark/domain/meals';
import {
  type NutritionFacts,
  nutritionFormSchema,
  toNutritionForm,
} from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NutritionFields } from '../../../components/forms/NutritionFields';
import { Button, FormTextField, Header, IconButton, Screen, Text } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useClientId } from '../../../hooks/app/useClientId';
import { useNow } from '../../../hooks/app/useClock';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import type { ScreenProps } from '../../../navigation/routes';

const nameFormSchema = ownFoodSchema.pick({ name: true });

export function OwnFoodScreen({ navigation, route }: ScreenProps<'OwnFood'>): ReactElement {
  const { t } = useTranslation('meals');
  const { food = null, name: initialName = '' } = route.params;
  const { saveRecord, deleteWithUndo } = useSyncedWriter(ownFoodsCollection);
  const playHaptic = useHaptics();
  const newFood = { id: useClientId(), createdAt: useNow() };
  const { id, createdAt } = food ?? newFood;
  const nameForm = useZodForm(nameFormSchema, { name: food?.name ?? initialName });
  const nutritionForm = useZodForm(nutritionFormSchema, toNutritionForm(food));
  const { discardSheet, allowExit } = useDiscardGuard(
    [nameForm, nutritionForm].map(({ formState }) => formState.isDirty).includes(true),
  );

  async function saveFood(name: string, nutrition: NutritionFacts): Promise<void> {
    if (!(await saveRecord({ id, createdAt, name, ...nutrition }))) return;
    playHaptic('success');
    allowExit();
    navigation.popTo('LogMeal', { ownFoodId: id }, { merge: true });
  }

  const submitForms = nameForm.handleSubmit(({ name }) =>
    nutritionForm.handleSubmit((nutrition) => saveFood(name, nutrition))(),
  );

  async function deleteFood(storedFood: OwnFood): Promise<void> {
    if (!(await deleteWithUndo(storedFood, t('entry.deleted', { name: storedFood.name })))) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={t(food ? 'ownFood.edit' : 'ownFood.create')}
          trailing={
            food && (
              <IconButton
                icon="trash-outline"
                variant="muted"
                label={t('ownFood.delete')}
                onPress={() => deleteFood(food)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('ownFood.save')}
          isLoading={nameForm.formState.isSubmitting}
          onPress={submitForms}
        />
      }
    >
      <FormTextField
        control={nameForm.control}
        name="name"
        label={t('quickAdd.name')}
        placeholder={t('ownFood.nameExample')}
        autoFocus={!food}
      />
      <NutritionFields control={nutritionForm.control} />
      <Text variant="caption">{t('ownFood.hint')}</Text>
      {discardSheet}
    </Screen>
  );
}
