import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps, IconButton } from '../ui';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
>;

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function UsernameField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return <FormTextField label={t('username')} {...VERBATIM_INPUT} {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      label={t('email')}
      keyboardType="email-address"
      autoComplete="email"
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          variant="muted"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}
