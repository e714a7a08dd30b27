import type { NutritionFacts, NutritionForm } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, Columns, FormTextField, SegmentedControl, Stack } from '../ui';
import { MacronutrientFields } from './MacronutrientFields';

const BASES = ['serving', 'per100Grams'] as const;

/** The fields of nutritionFormSchema. */
export function NutritionFields({
  control,
}: {
  control: Control<NutritionForm, unknown, NutritionFacts>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: basis } = useController({ control, name: 'basis' });
  const { field: energyUnit } = useController({ control, name: 'energyUnit' });
  const otherEnergyUnit = energyUnit.value === 'kcal' ? 'kJ' : 'kcal';
  return (
    <Stack>
      <Columns>
        <FormTextField
          control={control}
          name="servingSize"
          label={t('nutrition.servingSize')}
          placeholder={t('nutrition.servingSizeExample')}
        />
        <FormTextField
          control={control}
          name="servingGrams"
          label={t('nutrition.servingWeight')}
          unit={t('units.grams')}
          keyboardType="decimal-pad"
        />
      </Columns>
      <SegmentedControl
        options={BASES}
        getLabel={(option) => t(`nutrition.basis.${option}`)}
        value={basis.value}
        onChange={basis.onChange}
      />
      <FormTextField
        control={control}
        name="energy"
        label={t('nutrition.energy')}
        keyboardType="decimal-pad"
        trailing={
          <Button
            variant="link"
            icon="swap-horizontal"
            label={t(`units.${energyUnit.value}`)}
            accessibilityLabel={t('nutrition.switchUnit', { unit: t(`units.${otherEnergyUnit}`) })}
            onPress={() => energyUnit.onChange(otherEnergyUnit)}
            style={styles.unitButton}
          />
        }
      />
      <MacronutrientFields control={control} />
    </Stack>
  );
}

const styles = StyleSheet.create({ unitButton: { marginRight: spacing.sm } });
