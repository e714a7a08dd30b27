import { type MacroKey, MACRONUTRIENTS } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, FormTextField, type TextFieldProps } from '../../components/ui';

const MACRONUTRIENT_ROWS = [MACRONUTRIENTS.slice(0, 2), MACRONUTRIENTS.slice(2)];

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
  const renderField = (key: MacroKey): ReactElement => (
    <FormTextField
      key={key}
      control={control}
      name={key as FieldPath<Values>}
      label={t(`macros.${key}`)}
      unit={t(key === 'kcal' ? 'units.kcal' : 'units.grams')}
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...(key === 'kcal' && kcalFieldProps)}
    />
  );
  return (
    <>
      {renderField('kcal')}
      {MACRONUTRIENT_ROWS.map((row) => (
        <Columns key={row.join()}>{row.map(renderField)}</Columns>
      ))}
    </>
  );
}
