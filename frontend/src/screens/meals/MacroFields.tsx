import type { MacroKey } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MacronutrientFields } from '../../components/forms/MacronutrientFields';
import { FormTextField, type TextFieldProps } from '../../components/ui';

interface MacroFieldsProps<Values extends Record<MacroKey, string>, Output> {
  control: Control<Values, unknown, Output>;
  kcalFieldProps?: Pick<TextFieldProps, 'hint' | 'autoFocus'>;
}

/** Calories and the four macronutrients. */
export function MacroFields<Values extends Record<MacroKey, string>, Output>({
  control,
  kcalFieldProps,
}: MacroFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={'kcal' as FieldPath<Values>}
        label={t('macros.kcal')}
        unit={t('units.kcal')}
        keyboardType="decimal-pad"
        selectTextOnFocus
        {...kcalFieldProps}
      />
      <MacronutrientFields control={control} selectTextOnFocus />
    </>
  );
}
