import { getPortionMacros } from '@fuelmark/domain/meals';
import { sumMacros, UNKNOWN_MACROS } from '@fuelmark/domain/nutrition';
import { plateFormSchema, type PlateItem, plateItemFormSchema } from '@fuelmark/domain/plates';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MacroStrip } from '../../components/MacroStrip';
import {
  Button,
  Card,
  Columns,
  FormTextField,
  Header,
  IconButton,
  Notice,
  Row,
  Screen,
  Stack,
} from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useClientId } from '../../hooks/app/useClientId';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useLogMeal } from '../../hooks/meals/useLogMeal';
import type { Photo } from '../../hooks/media/usePhotos';
import { formatMealTarget } from '../../i18n/formatMeals';
import type { MealTarget } from '../../navigation/params/meals';
import { useAppNavigation } from '../../navigation/routes';
import { MacroLine } from './MacroLine';
import { PlateImage } from './PlateImage';

interface PlateEstimateFormProps {
  items: PlateItem[];
  photo: Photo;
  mealTarget: MealTarget;
  onEnterManually: () => void;
}

export function PlateEstimateForm({
  items,
  photo,
  mealTarget,
  onEnterManually,
}: PlateEstimateFormProps): ReactElement {
  const { t } = useTranslation(['mealPlans', 'common']);
  const navigation = useAppNavigation();
  const clientId = useClientId();
  const logMeal = useLogMeal();
  const { control, handleSubmit } = useZodForm(plateFormSchema, {
    items: items.map((estimate) => ({
      estimate,
      name: estimate.name,
      grams: String(estimate.grams),
    })),
  });
  const { fields, remove: removeItem } = useFieldArray({ control, name: 'items' });
  const { discardSheet, allowExit } = useDiscardGuard(fields.length > 0);
  const itemMacros = useWatch({ control, name: 'items' }).map((item) => {
    const portion = plateItemFormSchema.safeParse(item).data;
    return portion ? getPortionMacros(portion) : UNKNOWN_MACROS;
  });

  const submitForm = handleSubmit(async ({ items: portions }) => {
    if (!(await logMeal(portions, { ...mealTarget, photo, clientId }))) return;
    allowExit();
    navigation.popTo('Tabs');
  });

  return (
    <Screen
      header={<Header title={t('plate.title')} />}
      footer={
        fields.length > 0 ? (
          <Button
            label={t('plate.add', { meal: formatMealTarget(mealTarget) })}
            onPress={submitForm}
          />
        ) : (
          <Button label={t('plate.enterManually')} onPress={onEnterManually} />
        )
      }
    >
      <PlateImage photo={photo} />
      <Notice icon="sparkles" color="accentText" message={t('plate.estimate')} />
      <Card>
        <MacroStrip macros={sumMacros(itemMacros)} />
      </Card>
      {fields.map(({ id, estimate: { name } }, index) => (
        <Stack key={id} gap="xs">
          <Row gap="none" align="flex-start">
            <Columns isWide weights={[7, 3]} isFlexible>
              <FormTextField
                control={control}
                name={`items.${index}.name`}
                label={t('plate.itemName', { name })}
                isLabelHidden
              />
              <FormTextField
                control={control}
                name={`items.${index}.grams`}
                label={t('plate.itemWeight', { name })}
                isLabelHidden
                unit={t('common:units.grams')}
                keyboardType="decimal-pad"
                selectTextOnFocus
              />
            </Columns>
            <IconButton
              icon="close"
              variant="muted"
              label={t('plate.removeItem', { name })}
              onPress={() => removeItem(index)}
            />
          </Row>
          <MacroLine macros={itemMacros[index] ?? UNKNOWN_MACROS} />
        </Stack>
      ))}
      {discardSheet}
    </Screen>
  );
}
