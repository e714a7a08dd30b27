import type { ErrorReason } from '@fuelmark/domain/errors';
import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { getErrorMessage, getErrorReason } from '../../i18n/messages';

/** Shows a submit's `error` at the field of its reason. Returns it if it belongs to no field. */
export function useServerFieldErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: Error | null,
  fieldByReason: Partial<Record<ErrorReason, FieldPath<Values>>>,
): Error | null {
  const fieldName = error && fieldByReason[getErrorReason(error)];
  useEffect(() => {
    if (fieldName) setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
  }, [error, fieldName, setError]);
  return fieldName ? null : error;
}
