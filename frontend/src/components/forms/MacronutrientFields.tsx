import { type Macronutrient, MACRONUTRIENTS } from '@fuelmark/domain/nutrition';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, FormTextField, type FormTextFieldProps } from '../ui';

const ROWS = [MACRONUTRIENTS.slice(0, 2), MACRONUTRIENTS.slice(2)];

export function MacronutrientFields<Values extends Record<Macronutrient, string>, Output>(
  props: Pick<FormTextFieldProps<Values, Output>, 'control' | 'selectTextOnFocus'>,
): ReactElement[] {
  const { t } = useTranslation();
  return ROWS.map((row) => (
    <Columns key={row.join()}>
      {row.map((name) => (
        <FormTextField
          key={name}
          name={name as FieldPath<Values>}
          label={t(`macros.${name}`)}
          unit={t('units.grams')}
          keyboardType="decimal-pad"
          {...props}
        />
      ))}
    </Columns>
  ));
}
