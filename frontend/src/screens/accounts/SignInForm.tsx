import { signInSchema } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/forms/CredentialFields';
import { Button, ErrorNotice, Stack } from '../../components/ui';
import { useSignInMutation } from '../../hooks/accounts/useAuthentication';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useAppNavigation } from '../../navigation/routes';

export function SignInForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { control, handleSubmit, getValues, setError, setFocus } = useZodForm(signInSchema, {
    email: '',
    password: '',
  });
  const signIn = useSignInMutation();
  const formError = useServerFieldErrors(setError, signIn.error, {
    credentialsInvalid: 'password',
    emailInvalid: 'email',
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));
  return (
    <Stack gap="lg">
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      <ErrorNotice error={formError} onRetry={submitForm} />
      <Button label={t('signIn')} isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        variant="link"
        label={t('passwordReset.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </Stack>
  );
}
