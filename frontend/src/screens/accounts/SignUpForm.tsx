import { signUpSchema } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmailField, PasswordField, UsernameField } from '../../components/forms/CredentialFields';
import { PendingInviteField } from '../../components/invites/PendingInviteField';
import { Button, ErrorNotice, Stack, Text } from '../../components/ui';
import { useSignUpMutation } from '../../hooks/accounts/useAuthentication';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useAppNavigation } from '../../navigation/routes';

export function SignUpForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError, setFocus } = useZodForm(signUpSchema, {
    username: '',
    email: '',
    password: '',
  });
  const signUp = useSignUpMutation();
  const formError = useServerFieldErrors(setError, signUp.error, {
    usernameTaken: 'username',
    emailInUse: 'email',
    emailInvalid: 'email',
    passwordWeak: 'password',
  });
  const submitForm = handleSubmit((credentials) => signUp.mutate(credentials));
  const renderLink = (route: 'Terms' | 'Privacy'): ReactElement => (
    <Text
      variant="caption"
      role="link"
      style={styles.link}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <Stack gap="lg">
      <UsernameField
        control={control}
        name="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        placeholder={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      <PendingInviteField />
      <ErrorNotice error={formError} onRetry={submitForm} />
      <Button label={t('signUp')} isLoading={signUp.isPending} onPress={submitForm} />
      <Text variant="caption" align="center">
        <Trans
          t={t}
          i18nKey="consent"
          components={{ terms: renderLink('Terms'), privacy: renderLink('Privacy') }}
        />
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
