import { passwordResetSchema } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/forms/CredentialFields';
import { Button, EmptyState, ErrorNotice, Header, Screen, Text } from '../../components/ui';
import { usePasswordResetMutation } from '../../hooks/accounts/useAuthentication';
import { useZodForm } from '../../hooks/app/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'passwordReset' });
  const { control, handleSubmit } = useZodForm(passwordResetSchema, { email: route.params.email });
  const passwordReset = usePasswordResetMutation();
  const submitForm = handleSubmit(({ email }) => passwordReset.mutate(email));
  const header = <Header title={t('title')} />;

  if (passwordReset.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('backToSignIn')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="mail"
          color="success"
          title={t('sentTitle')}
          message={t('sentMessage', { email: passwordReset.variables })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('send')} isLoading={passwordReset.isPending} onPress={submitForm} />}
    >
      <Text color="secondaryText">{t('message')}</Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={passwordReset.error} onRetry={submitForm} />
    </Screen>
  );
}
