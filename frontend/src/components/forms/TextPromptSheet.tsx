import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { useZodForm } from '../../hooks/app/useZodForm';
import { Button, ErrorNotice, FormTextField, Sheet, type TextFieldProps } from '../ui';

interface TextPromptSheetProps {
  title: string;
  field: Pick<TextFieldProps, 'label' | 'placeholder' | 'hint'>;
  schema: z.ZodString;
  submitLabel: string;
  variant?: 'primary' | 'danger';
  submission: { isPending: boolean; error: Error | null };
  onSubmit: (text: string) => void;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one paragraph of text. A failed `submission` shows its error and keeps the text. */
export function TextPromptSheet({
  title,
  field,
  schema,
  submitLabel,
  variant,
  submission,
  onSubmit,
  onClose,
  children,
}: TextPromptSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useZodForm(z.object({ text: schema }), { text: '' });
  return (
    <Sheet title={title} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      {children}
      <FormTextField control={control} name="text" multiline {...field} />
      <ErrorNotice error={submission.error} />
      <Button
        variant={variant}
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={handleSubmit(({ text }) => onSubmit(text))}
      />
    </Sheet>
  );
}
