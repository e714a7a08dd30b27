import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { getValidationMessage } from '../../i18n/messages';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Output>;
  /** A string field. For a number, use createDecimalTextSchema and `keyboardType="decimal-pad"`. */
  name: FieldPath<Values>;
  /** Reformats the text on each keystroke. */
  maskText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  maskText = (text) => text,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(maskText(text))}
          onBlur={field.onBlur}
          error={getValidationMessage(fieldState.error?.message)}
        />
      )}
    />
  );
}
