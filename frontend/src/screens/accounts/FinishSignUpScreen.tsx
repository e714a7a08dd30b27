import { createAccountContract } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UsernameField } from '../../components/forms/CredentialFields';
import { Button, ErrorNotice, Screen, TabHeader, Text } from '../../components/ui';
import {
  useFinishSignUpMutation,
  useSignOutMutation,
} from '../../hooks/accounts/useAuthentication';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';

/** Shown when a sign-in has no user document, because its sign-up was interrupted or lost a race. */
export function FinishSignUpScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { control, handleSubmit, setError } = useZodForm(createAccountContract.request, {
    username: '',
  });
  const finishSignUp = useFinishSignUpMutation();
  const signOut = useSignOutMutation();
  const formError = useServerFieldErrors(setError, finishSignUp.error, {
    usernameTaken: 'username',
  });
  const submitForm = handleSubmit((request) => finishSignUp.mutate(request));
  return (
    <Screen
      header={
        <TabHeader
          title={t('finishSignUp.title')}
          trailing={<Button variant="link" label={t('signOut.action')} onPress={signOut.mutate} />}
        />
      }
      footer={
        <Button
          label={t('finishSignUp.submit')}
          isLoading={finishSignUp.isPending || finishSignUp.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <Text color="secondaryText">{t('finishSignUp.message')}</Text>
      <UsernameField
        control={control}
        name="username"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={formError} onRetry={submitForm} />
    </Screen>
  );
}
