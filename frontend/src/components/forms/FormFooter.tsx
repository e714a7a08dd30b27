import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, FieldError } from '../ui';

interface FormFooterProps {
  label: string;
  fieldErrors: FieldErrors;
  submission: { isPending: boolean; error: Error | null };
  onSubmit: () => unknown;
}

/** The submit button of a long form, whose invalid fields may be scrolled out of view. */
export function FormFooter({
  label,
  fieldErrors,
  submission,
  onSubmit,
}: FormFooterProps): ReactElement {
  const { t } = useTranslation('validation');
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  return (
    <>
      {hasFieldErrors ? (
        <FieldError message={t('fieldsInvalid')} />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
      <Button label={label} isLoading={submission.isPending} onPress={onSubmit} />
    </>
  );
}
